import { fold } from '../search/fold';
import { foldWithOffsets, type TextRange } from '../search/find-folded';

/** What is kept of a passage so that it can be found again. */
export interface Quote {
  text: string;
  prefix: string;
  suffix: string;
  /** Where it stood last, which decides between places that are otherwise alike. */
  startOffset: number | null;
}

const CONTEXT_LENGTH = 40;
/** This many letters in common are no accident. */
const CLUE_LENGTH = 12;
/** A passage this long is itself wherever it stands. A shorter one needs the words around it. */
const DISTINCT_LENGTH = 24;
const MIN_LIKENESS = 0.6;
const MAX_CLUE_PLACES = 50;

export function contextOf(text: string, { start, end }: TextRange): Pick<Quote, 'prefix' | 'suffix'> {
  return {
    prefix: text.slice(Math.max(0, start - CONTEXT_LENGTH), start).replace(/^[\udc00-\udfff]/, ''),
    suffix: text.slice(end, end + CONTEXT_LENGTH).replace(/[\ud800-\udbff]$/, ''),
  };
}

/**
 * Finds passages in a text that may have been edited. It compares without white space, case, accents or
 * the style of quotes, and gives null in preference to a wrong place.
 */
export function createLocator(text: string): (quote: Quote) => TextRange | null {
  let bare: BareText | undefined;
  return (quote) => {
    const start = quote.startOffset;
    if (start !== null && isAt(text, quote, start)) return { start, end: start + quote.text.length };
    bare ??= strip(text);
    const found = locate(bare, quote);
    if (!found) return null;
    const range = bare.toOriginal(found);
    return text.startsWith(quote.text, range.start)
      ? { ...range, end: range.start + quote.text.length }
      : range;
  };
}

function isAt(text: string, quote: Quote, start: number): boolean {
  return text.endsWith(quote.prefix, start) && text.startsWith(quote.text + quote.suffix, start);
}

interface BareText {
  letters: string;
  toOriginal: (range: TextRange) => TextRange;
  /** Whether white space or punctuation stands on both sides of the range. */
  isWholeWords: (range: TextRange) => boolean;
}

function strip(text: string): BareText {
  const { folded, toOriginal } = foldWithOffsets(text);
  const letters = folded.replace(/\s+/g, '');
  const places = new Uint32Array(letters.length);
  let count = 0;
  for (const { index, 0: word } of folded.matchAll(/\S+/g)) {
    for (let at = index; at < index + word.length; at++) places[count++] = at;
  }
  const inFolded = ({ start, end }: TextRange): TextRange => ({
    start: places[start] ?? 0,
    end: (places[end - 1] ?? 0) + 1,
  });
  return {
    letters,
    toOriginal: (range) => toOriginal(inFolded(range)),
    isWholeWords(range) {
      const { start, end } = inFolded(range);
      return !/\p{L}/u.test(folded.charAt(start - 1) + folded.charAt(end));
    },
  };
}

function locate(bare: BareText, quote: Quote): TextRange | null {
  const { letters } = bare;
  const [passage = '', prefix = '', suffix = ''] = [quote.text, quote.prefix, quote.suffix].map((part) =>
    fold(part).replace(/\s+/g, ''),
  );
  if (passage === '') return null;
  const shared = ({ start, end }: TextRange): number =>
    countWhile(prefix.length, (at) => letters[start - 1 - at] === prefix[prefix.length - 1 - at]) +
    countWhile(suffix.length, (at) => letters[end + at] === suffix[at]);
  const nearness = (range: TextRange): number =>
    1 / (2 + Math.abs(bare.toOriginal(range).start - (quote.startOffset ?? 0)));

  // Only a text that repeats one pattern has more, and comparing at each would take quadratic time.
  const mostPlaces = MAX_CLUE_PLACES + letters.length / passage.length;
  const exact = best(
    placesOf(letters, passage, mostPlaces).map((start) => ({ start, end: start + passage.length })),
    (range) => shared(range) + (bare.isWholeWords(range) ? 0.5 : 0) + nearness(range),
  );
  if (exact && shared(exact) >= Math.min(CLUE_LENGTH, prefix.length + suffix.length)) return exact;
  if (exact && passage.length >= DISTINCT_LENGTH) return exact;
  return locateEdited(letters, passage, prefix, suffix);
}

/** Pairs each clue to the passage's start with each clue to its end, and takes the span most like it. */
function locateEdited(letters: string, passage: string, prefix: string, suffix: string): TextRange | null {
  const clue = (words: string, shift: number): number[] =>
    words.length < CLUE_LENGTH ? [] : placesOf(letters, words, MAX_CLUE_PLACES).map((at) => at + shift);
  const starts = new Set([
    ...clue(passage.slice(0, CLUE_LENGTH), 0),
    ...clue(prefix.slice(-CLUE_LENGTH), CLUE_LENGTH),
  ]);
  const ends = new Set([
    ...clue(passage.slice(-CLUE_LENGTH), CLUE_LENGTH),
    ...clue(suffix.slice(0, CLUE_LENGTH), 0),
  ]);
  const spans = [...starts]
    .flatMap((start) => [...ends].map((end) => ({ start, end })))
    .filter(({ start, end }) => end - start > passage.length / 2 && end - start < passage.length * 2);
  const likenessOf = ({ start, end }: TextRange): number => likeness(passage, letters.slice(start, end));
  const span = best(spans.slice(0, MAX_CLUE_PLACES), likenessOf);
  return span && likenessOf(span) >= MIN_LIKENESS ? span : null;
}

/** Dice's coefficient over runs of three letters, from 0 to 1. */
function likeness(a: string, b: string): number {
  const [inA, inB] = [trigrams(a), trigrams(b)];
  return (2 * [...inA].filter((trigram) => inB.has(trigram)).length) / Math.max(1, inA.size + inB.size);
}

function trigrams(text: string): Set<string> {
  const found = new Set<string>();
  for (let at = 0; at + 3 <= text.length; at++) found.add(text.slice(at, at + 3));
  return found;
}

function placesOf(text: string, part: string, limit: number): number[] {
  const places: number[] = [];
  for (let at = text.indexOf(part); at >= 0 && places.length < limit; at = text.indexOf(part, at + 1)) {
    places.push(at);
  }
  return places;
}

function countWhile(limit: number, holds: (index: number) => boolean): number {
  let count = 0;
  while (count < limit && holds(count)) count++;
  return count;
}

function best(ranges: TextRange[], score: (range: TextRange) => number): TextRange | null {
  let top: { range: TextRange | null; score: number } = { range: null, score: -Infinity };
  for (const range of ranges) {
    const value = score(range);
    if (value > top.score) top = { range, score: value };
  }
  return top.range;
}
