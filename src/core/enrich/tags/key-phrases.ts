import type { Model } from '../model/read-model';
import { cosine } from '../model/vectors';
import type { Profile } from '../profiles/profile';
import type { TermWeights } from '../profiles/word-statistics';
import { findPhrases, isHan, type Phrase, withoutCapitals } from '../text/phrases';
import type { Reading } from '../text/read-text';

const SHORTLIST = 40;
const PHRASES_MAX = 10;

/** The phrases that best name what a text is about, best first. None is part of another. */
export function rankKeyPhrases(
  reading: Reading,
  profile: Profile,
  weights: TermWeights,
  model: Model | null,
): string[] {
  const scored = findPhrases(reading).map((phrase) => ({ phrase, score: scoreOf(phrase, reading, weights) }));
  const shortlist = scored.sort((a, b) => b.score - a.score).slice(0, SHORTLIST);
  if (model) {
    for (const entry of shortlist) {
      const meaning = model.embed(entry.phrase.words.map(({ form }) => [form.folded, 1]));
      entry.score += 3 * cosine(meaning, profile.vector);
    }
  }
  const chosen: Phrase[] = [];
  for (const { phrase } of shortlist.sort((a, b) => b.score - a.score)) {
    if (addsTo(chosen, phrase)) chosen.push(phrase);
  }
  return chosen.slice(0, PHRASES_MAX).map((phrase) => spell(phrase, reading));
}

/** Common words lose a capital that they had only from a title, or from starting their one sentence. */
function spell({ text, words, count, place }: Phrase, { title }: Reading): string {
  const isCommon = count === 1 && words.every(({ part }) => part === 'noun' || part === 'adjective');
  return isCommon && (place < title.words.length || words[0]?.start === 0) ? withoutCapitals(text) : text;
}

/** A key phrase comes early and often, is made of the text's main words, and is a whole name. */
function scoreOf(phrase: Phrase, reading: Reading, weights: TermWeights): number {
  const { text, words, count, place } = phrase;
  const isParsed = words[0]?.part !== undefined;
  // Without a grammar, a verb beside a word looks like a part of its name, so repetition vouches for it.
  const least = isParsed ? 0 : (count - 1) / 4;
  const [opens, closes] = [Math.max(phrase.opens, least), Math.max(phrase.closes, least)];
  const wordWeights = words.map(({ form }) => weights.get(form.term) ?? 0.01);
  // And words that met once may have met by chance, so the least of them counts too.
  const most = Math.max(...wordWeights);
  const weight = count > 1 || isParsed ? most : Math.sqrt(most * Math.min(...wordWeights));
  const prominence =
    0.5 * Math.log(count) +
    0.5 * Math.log(Math.min(opens, closes) + 0.5) +
    Math.log(weight) -
    0.75 * Math.log(place + 10);
  const wholeness = (0.5 * opens + closes) / count;
  const substance = Math.log(isHan(words[0]) ? text.length : text.length / words.length);
  return prominence + wholeness + substance + shapeOf(phrase, reading);
}

function shapeOf(
  { text, words, count, place, isWholeAtFirst }: Phrase,
  { language, title }: Reading,
): number {
  // German nouns have a capital.
  if (language === 'deu' && !/(?:^| )\p{Lu}\S*$/u.test(text)) return -3;
  const length = words.length > 2 && !isHan(words[0]) ? -0.5 : 0;
  if (language !== 'eng') return words.length > 1 && count === 1 && !isHan(words[0]) ? length - 0.5 : length;
  // An adjective that is used once, as in "small lamp", describes a thing more often than it names one.
  if (count === 1 && words[0]?.part === 'adjective') return 1.75 + length;
  // English writes its compounds as several words, so one word is a subject only when the title says so.
  const isInTitle = count > 2 && isWholeAtFirst && place < title.words.length;
  return words.length > 1 || isInTitle ? 2.5 + length : 0;
}

/** It may share a word with one other phrase, as long as both are names of their own. */
function addsTo(chosen: readonly Phrase[], phrase: Phrase): boolean {
  const stems = phrase.words.map(({ form }) => form.stem);
  const [other, ...more] = chosen.filter(({ words }) => words.some(({ form }) => stems.includes(form.stem)));
  if (!other) return true;
  return more.length === 0 && phrase.opens > 0 && !isPartOf(phrase, other) && !isPartOf(other, phrase);
}

function isPartOf(part: Phrase, whole: Phrase): boolean {
  return ` ${whole.key}`.includes(` ${part.key}`);
}
