import type { Reading, Sentence, Word } from './read-text';

/** Up to three words that stand together in a text and may name a thing. */
export interface Phrase {
  /** Its words' stems. */
  key: string;
  /** As written: without a capital, if it ever has none. */
  text: string;
  words: Word[];
  count: number;
  /** How many words come before its first occurrence. */
  place: number;
  /** In how many occurrences no word before, or after, belongs to the same name. */
  opens: number;
  closes: number;
  /** How often it stands where a verb would. */
  asVerb: number;
}

const PHRASE_MAX_WORDS = 3;
const HAN_MAX_CHARACTERS = 4;
const HAN = /^[\u3400-\u9fff]/;
const ENGLISH_VERB_OR_ADVERB = /^[a-z]+(?:[^e]ed|[^pbi]ly)$/;
const BEFORE_ENGLISH_VERB = new Set(
  'to will ll would can could may might must should not t also i you he she it we they who which'.split(' '),
);

export function findPhrases({ language, title, sentences }: Reading): Phrase[] {
  const phrases = new Map<string, Phrase>();
  let place = 0;
  for (const sentence of [title, ...sentences]) {
    const { words } = sentence;
    for (const [from, to] of findNames(sentence, language)) {
      for (let start = from; start < to; start++) {
        const most = isHan(words[start]) ? HAN_MAX_CHARACTERS : PHRASE_MAX_WORDS;
        let key = '';
        for (let end = start + 1; end <= Math.min(to, start + most) && !isGlued(words[start]); end++) {
          key += `${words[end - 1]?.form.stem} `;
          if (isGlued(words[end])) continue;
          const text = quote(sentence, start, end);
          const phrase = phrases.get(key) ?? {
            key,
            text,
            words: words.slice(start, end),
            place: place + start,
            ...{ count: 0, opens: 0, closes: 0, asVerb: 0 },
          };
          phrases.set(key, phrase);
          // Small letters sort after capitals.
          if (text > phrase.text && text.length === phrase.text.length) phrase.text = text;
          phrase.count++;
          if (start === from || startsProperName(words, start)) phrase.opens++;
          if (end === to || isCapital(words[end - 1]) !== isCapital(words[end])) phrase.closes++;
          if (language === 'eng' && BEFORE_ENGLISH_VERB.has(words[start - 1]?.form.folded ?? ''))
            phrase.asVerb++;
        }
      }
    }
    place += words.length;
  }
  // Without spaces, only repetition shows which characters make a word.
  return [...phrases.values()].filter(
    ({ words, count, opens, closes }) => !isHan(words[0]) || (words.length > 1 && count + opens * closes > 1),
  );
}

/** Where each run of nouns and adjectives starts and ends, as far as that shows without a grammar. */
export function findNames({ words }: Sentence, language: string): [number, number][] {
  const runs: [number, number][] = [];
  words.forEach((word, at) => {
    const next = words[at + 1];
    const run = runs.at(-1);
    const follows = run?.[1] === at;
    const names =
      (word.form.telling && !(language === 'eng' && ENGLISH_VERB_OR_ADVERB.test(word.text))) ||
      (isGlued(word) && follows) ||
      (isGlued(next) && next?.form.telling);
    if (!names) return;
    const joins = word.gap === '' ? isHan(word) === isHan(words[at - 1]) : word.gap === ' ' || isGlued(word);
    if (follows && joins) run[1]++;
    else runs.push([at, at + 1]);
  });
  return runs;
}

export function quote({ text, words }: Sentence, start: number, end: number): string {
  const last = words[end - 1];
  return last ? text.slice(words[start]?.start, last.start + last.text.length) : '';
}

export function isHan(word: Word | undefined): boolean {
  return HAN.test(word?.text ?? '');
}

/** As in "e-mail", "Node.js" and "R&D". */
function isGlued(word: Word | undefined): boolean {
  return word !== undefined && word.start > 1 && (word.gap === '-' || word.gap === '.' || word.gap === '&');
}

function startsProperName(words: Word[], at: number): boolean {
  return isCapital(words[at]) && !isCapital(words[at - 1]);
}

function isCapital(word: Word | undefined): boolean {
  const first = word?.text.charAt(0) ?? '';
  return first !== first.toLowerCase();
}
