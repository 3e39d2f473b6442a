import type { WordStatistics } from '../profiles/word-statistics';
import { findNames, quote } from './phrases';
import type { Reading, Sentence, Word } from './read-text';
import { isFinished } from './sentences';

interface Passage extends Sentence {
  favour: number;
}

const TITLE_MAX_LENGTH = 95;
const TITLE_MAX_WORDS = 10;
const SUBJECT_MAX_WORDS = 3;
/** Of the passage's score, which a subject must reach to be named too. */
const SUBJECT_SHARE = 0.45;
const SENTENCES_SEARCHED = 40;
/** The higher, the longer the titles. */
const LENGTH_ALLOWANCE = 12;
const TELLING_WORDS_OF_A_TITLE = 5;
const CHANCE_OF_A_LINK = 0.12;

const ENGLISH_LINKS = new Set('of for and the a an in to with on at from s u'.split(' '));
const BREAK = /[^\s\-'’.&/]/;
const NO_HEADING = /[.。:,;]$|^\W*\p{Ll}|\/\/|@/u;

/** A text's first line when that is a heading, and otherwise the passage that best names its subject. */
export function findTitle(reading: Reading, statistics: WordStatistics): string | null {
  const [first, ...below] = reading.sentences;
  if (first && isHeading(first, below)) return first.text;

  const chances = chancesOfTerms(reading, statistics);
  const scored = (passage: Passage): Passage & { score: number } => ({
    ...passage,
    score:
      (passage.favour * expectedHits(passage.words, chances)) / (passage.words.length + LENGTH_ALLOWANCE),
  });
  const passages = reading.sentences
    .slice(0, SENTENCES_SEARCHED)
    .flatMap((sentence, place) => passagesIn(sentence, place, reading.language))
    .map(scored)
    .sort((a, b) => b.score - a.score);
  const [best] = passages;
  if (!best) return null;

  // A main subject that the passage leaves out is named with it, as in "Comets: Ice and dust".
  const terms = new Set(best.words.map(({ form }) => form.term));
  const subject = passages.find(
    ({ words }) =>
      words.length <= SUBJECT_MAX_WORDS &&
      words.every(({ form, part }) => form.telling && part !== 'other' && !terms.has(form.term)),
  );
  const parts = subject && subject.score > SUBJECT_SHARE * best.score ? [subject, best] : [best];
  if (best.words.length < SUBJECT_MAX_WORDS) parts.reverse();
  return parts.map(({ text }) => capitalise(text)).join(': ');
}

/** Each stretch of a sentence that runs from one name to another without a break. */
function passagesIn(sentence: Sentence, place: number, language: string): Passage[] {
  const names = findNames(sentence);
  const favour = isFinished(sentence.text) ? 1 + 0.4 / (1 + place) : 0.6;
  const passages: Passage[] = [];
  names.forEach(([start], at) => {
    for (const [, end] of names.slice(at, at + TITLE_MAX_WORDS)) {
      const words = sentence.words.slice(start, end);
      const text = quote(sentence, start, end);
      if (words.length > TITLE_MAX_WORDS || text.length > TITLE_MAX_LENGTH || !hangsTogether(words, language))
        break;
      if (words.at(-1)?.part !== 'adjective') passages.push({ text, words, favour });
    }
  });
  return passages;
}

/** Leaves "iPhone" and "cloud.gov" alone. */
function capitalise(text: string): string {
  return text.replace(/^\p{Ll}(?!\S*[\p{Lu}.])/u, (letter) => letter.toUpperCase());
}

/** A title is likely to have the words that come early and often. */
function chancesOfTerms({ sentences }: Reading, statistics: WordStatistics): Map<number, number> {
  const uses = new Map<number, { each: number; count: number }>();
  let place = 0;
  let total = 0;
  for (const { form } of sentences.flatMap(({ words }) => words)) {
    place++;
    if (!form.telling) continue;
    const use = uses.get(form.term) ?? {
      each: statistics.rarity(form.term) ** 0.25 / (place + 10) ** 0.6,
      count: 0,
    };
    uses.set(form.term, use);
    use.count++;
    total += use.each;
  }
  const chanceOf = (share: number): number => 1 - Math.exp(-TELLING_WORDS_OF_A_TITLE * share);
  return new Map([...uses].map(([term, { each, count }]) => [term, chanceOf((each * count) / total)]));
}

/** A date, a byline or a page number has nothing to do with the text below it. */
function isHeading({ text, words }: Sentence, below: Sentence[]): boolean {
  if (text.length > TITLE_MAX_LENGTH || NO_HEADING.test(text)) return false;
  const terms = new Set(below.flatMap((sentence) => sentence.words.map(({ form }) => form.term)));
  const telling = words.filter(({ form }) => form.telling);
  return (
    telling.length > 1 && telling.filter(({ form }) => terms.has(form.term)).length >= telling.length / 2
  );
}

function hangsTogether(words: Word[], language: string): boolean {
  const links = ({ form }: Word): boolean =>
    language === 'eng' ? ENGLISH_LINKS.has(form.folded) : form.folded.length <= 4;
  return words.slice(1).every((word) => !BREAK.test(word.gap) && (word.form.telling || links(word)));
}

function expectedHits(words: Word[], chances: Map<number, number>): number {
  const terms = new Set(words.map(({ form }) => form.term));
  return [...terms].reduce((sum, term) => sum + (chances.get(term) ?? CHANCE_OF_A_LINK), 0);
}
