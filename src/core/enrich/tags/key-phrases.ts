import type { Model } from '../model/read-model';
import { cosine } from '../model/vectors';
import type { Profile } from '../profiles/profile';
import type { TermWeights } from '../profiles/word-statistics';
import { findPhrases, isHan, type Phrase } from '../text/phrases';
import type { Reading } from '../text/read-text';

const SHORTLIST = 40;
const PHRASES_MAX = 10;
const ENGLISH_ADJECTIVE_OR_VERB = /[a-z]{3}(?:ing|al|ic|ive|ous|ble|ful)$/;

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
    if (!chosen.some((other) => isPartOf(phrase, other) || isPartOf(other, phrase))) chosen.push(phrase);
  }
  return chosen.slice(0, PHRASES_MAX).map(({ text }) => text);
}

/** A key phrase comes early and often, is made of the text's main words, and is a whole name. */
function scoreOf(phrase: Phrase, { language }: Reading, weights: TermWeights): number {
  const { text, words, count, place, opens, closes, asVerb } = phrase;
  const weight = Math.max(...words.map(({ form }) => weights.get(form.term) ?? 0.01));
  const prominence =
    0.5 * Math.log(count) +
    0.5 * Math.log(Math.min(opens, closes) + 0.5) +
    Math.log(weight) -
    0.75 * Math.log(place + 10);
  const wholeness = (0.5 * opens + closes - asVerb) / count;
  const substance = Math.log(isHan(words[0]) ? text.length : text.length / words.length);
  return prominence + wholeness + substance + shapeOf(phrase, language);
}

function shapeOf({ text, words }: Phrase, language: string): number {
  // English writes its compounds as several words, and German its nouns with a capital.
  if (language === 'eng')
    return (words.length > 1 ? 3 - words.length / 4 : 0) - (ENGLISH_ADJECTIVE_OR_VERB.test(text) ? 0.5 : 0);
  if (language === 'deu') return /(?:^| )\p{Lu}\S*$/u.test(text) ? 0 : -3;
  return words.length > 2 && !isHan(words[0]) ? -0.5 : 0;
}

function isPartOf(part: Phrase, whole: Phrase): boolean {
  return ` ${whole.key}`.includes(` ${part.key}`);
}
