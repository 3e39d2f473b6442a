import type { TextRange } from '../search/find-folded';

/** About 15 seconds of speech, and far below the 4,000 characters that Android accepts. */
export const MAX_SENTENCE_LENGTH = 280;

// Stops that need a space after them, with the Greek question mark; then those of Chinese, Japanese,
// Devanagari, Arabic, Urdu, Armenian, Ethiopic, Burmese, Khmer and Tibetan, which need none.
const ENDING =
  /(?:[.!?…]|(?<=[\u0370-\u03ff])[;\u037e])["'’”“»«)\]\0]*(?:\s»)?(?=\s)|[。！？｡।॥؟۔։።፧။។៕།]+["’”»」』）)\0]*/g;

const ABBREVIATIONS = new Set(
  `mr mrs ms dr prof st mt rev gen gov sen rep lt col capt sgt vs cf fig vol pp ch approx
   bzw ca vgl nr sog ggf inkl mio mrd mme mlle sr sra srta dra dott sig dhr mevr ул им проф см стр`.split(
    /\s+/,
  ),
);
/** Ordinary words too, so they count only before a number. */
const BEFORE_NUMBER = /^(no|art|p|al|abb|abs|tel|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)$/i;
const INITIALS = /^(\p{Lu}|z|(\p{L}{1,2}\.)+\p{L})$/u;
/** In these languages "3." means "third". */
const DOTTED_ORDINALS = /^(de|da|n[bno]|fi|cs|sk|sl|hr|sr|hu|pl|et|lv|tr|is)\b/;

/** The sentences of one line of text, in any script. Hermes has no Intl.Segmenter. */
export function splitSentences(line: string, language: string): TextRange[] {
  const sentences: TextRange[] = [];
  let start = 0;

  function cutAt(end: number): void {
    while (start < end) {
      while (start < end && /\s/.test(line.charAt(start))) start++;
      const cut = end - start > MAX_SENTENCE_LENGTH ? start + findPause(line, start) : end;
      if (cut > start) sentences.push({ start, end: cut });
      start = cut;
    }
  }

  for (const { 0: ending, index } of line.matchAll(ENDING)) {
    const end = index + ending.length;
    const before = line.slice(Math.max(start, index - 16), index).trimStart();
    if (endsSentence(before, ending, line.slice(end, end + 4).trimStart(), language)) cutAt(end);
  }
  cutAt(line.trimEnd().length);
  return sentences;
}

function endsSentence(before: string, ending: string, after: string, language: string): boolean {
  // Georgian counts as lower case, and starts its sentences so.
  if (/^(?![\u10d0-\u10ff])\p{Ll}(?!\p{Lu})|^\./u.test(after) && /^[.!?…]/.test(ending)) return false;
  if (/[」』]$/.test(ending) && /^[とっ]/.test(after)) return false;
  if (ending !== '.') return true;

  const word = /[\p{L}\p{M}\p{N}.]*$/u.exec(before)?.[0] ?? '';
  if (/^\d{1,2}$/.test(word)) return word !== before && !DOTTED_ORDINALS.test(language);
  if (BEFORE_NUMBER.test(word) && /^\(?\d/.test(after)) return false;
  return word === 'I' || !(INITIALS.test(word) || ABBREVIATIONS.has(word.toLowerCase()));
}

/** Where to break a sentence that is too long, or Thai, which marks its sentences with spaces alone. */
function findPause(line: string, start: number): number {
  const room = line.slice(start, start + MAX_SENTENCE_LENGTH);
  const pause =
    /^[^]{80,}(?:[,;:—–،؛](?=\s)|[、，；])/.exec(room) ??
    /^[^]{80,}\S(?=\s)/.exec(room) ??
    /^[^]+(?=[^\p{M}\p{Cs}])/u.exec(room);
  return pause?.[0].length ?? room.length;
}
