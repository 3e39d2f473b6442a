import type { Reading, Sentence, Word } from './read-text';

/** Up to three words that stand together in a text and may name a thing. */
export interface Phrase {
  /** Its words' stems, each followed by a space. */
  key: string;
  /** As written: without a capital, if it ever has none. */
  text: string;
  words: Word[];
  count: number;
  /** How many words come before its first occurrence. */
  place: number;
  /** Whether that occurrence is a whole name. */
  isWholeAtFirst: boolean;
  /** In how many occurrences no word before, or after, belongs to the same name. */
  opens: number;
  closes: number;
}

const PHRASE_MAX_WORDS = 3;
const HAN_MAX_CHARACTERS = 4;

export function findPhrases({ language, title, sentences }: Reading): Phrase[] {
  const phrases = new Map<string, Phrase>();
  let place = 0;
  for (const sentence of [title, ...sentences]) {
    for (const found of findNames(sentence).flatMap((name) => phrasesIn(sentence, name, place))) {
      const phrase = phrases.get(found.key);
      if (phrase) merge(found, phrase);
      else phrases.set(found.key, found);
    }
    place += sentence.words.length;
  }
  // Without spaces, only repetition shows which characters make a word, or in Japanese the endings around them.
  return [...phrases.values()].filter(
    ({ words, count, opens, closes }) =>
      !isHan(words[0]) || (words.length > 1 && (count > 1 || (language === 'jpn' && opens + closes > 1))),
  );
}

/** Where each run of nouns and adjectives starts and ends. Where those are not known, any telling word counts. */
export function findNames({ words }: Sentence): [number, number][] {
  const runs: [number, number][] = [];
  words.forEach((word, at) => {
    const next = words[at + 1];
    const run = runs.at(-1);
    const follows = run?.[1] === at;
    const isInCompound = (isGlued(word) && follows) || (isGlued(next) && next?.form.telling);
    if (!isInCompound && (!word.form.telling || word.part === 'other')) return;
    const joins = word.gap === '' ? isHan(word) === isHan(words[at - 1]) : word.gap === ' ' || isGlued(word);
    if (follows && joins) run[1]++;
    else runs.push([at, at + 1]);
  });
  return runs.filter(([start, end]) => end - start > 1 || !isHan(words[start]));
}

export function quote({ text, words }: Sentence, start: number, end: number): string {
  const last = words[end - 1];
  return last ? text.slice(words[start]?.start, last.start + last.text.length) : '';
}

/** Abbreviations keep theirs. */
export function withoutCapitals(text: string): string {
  return text.replace(/\b[A-Z](?=[a-z]+\b)/g, (letter) => letter.toLowerCase());
}

export function isHan(word: Word | undefined): boolean {
  return word !== undefined && word.text >= '\u3400' && word.text <= '\u9fff';
}

function phrasesIn(sentence: Sentence, [from, to]: [number, number], wordsBefore: number): Phrase[] {
  const { words } = sentence;
  const most = isHan(words[from]) ? HAN_MAX_CHARACTERS : PHRASE_MAX_WORDS;
  const phrases: Phrase[] = [];
  for (let start = from; start < to; start++) {
    if (isGlued(words[start])) continue;
    for (let end = start + 1, key = ''; end <= Math.min(to, start + most); end++) {
      key += `${words[end - 1]?.form.stem} `;
      if (isGlued(words[end]) || words[end - 1]?.part === 'adjective') continue;
      phrases.push({
        key,
        text: quote(sentence, start, end),
        words: words.slice(start, end),
        count: 1,
        place: wordsBefore + start,
        isWholeAtFirst: start === from && end === to,
        opens: Number(start === from || (isCapital(words[start]) && !isCapital(words[start - 1]))),
        closes: Number(end === to || isCapital(words[end - 1]) !== isCapital(words[end])),
      });
    }
  }
  return phrases;
}

function merge({ text, opens, closes }: Phrase, into: Phrase): void {
  // Small letters sort after capitals.
  if (text > into.text && text.length === into.text.length) into.text = text;
  into.count++;
  into.opens += opens;
  into.closes += closes;
}

/** As in "e-mail", "Node.js" and "R&D". */
function isGlued(word: Word | undefined): boolean {
  return word !== undefined && word.start > 1 && (word.gap === '-' || word.gap === '.' || word.gap === '&');
}

function isCapital(word: Word | undefined): boolean {
  const first = word?.text.charAt(0) ?? '';
  return first !== first.toLowerCase();
}
