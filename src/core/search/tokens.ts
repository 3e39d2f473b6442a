import { fold } from './fold';

/**
 * Thai, Lao, Myanmar, Khmer, kana, Han and Hangul. Their words are not set apart by spaces, so each
 * character is a token, and a word is searched as a phrase.
 */
export const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const EMOJI = '\\u2600-\\u27bf\\u{1f300}-\\u{1faff}';
const UNSPACED_START = new RegExp(`^[${UNSPACED}\\u2600-\\u27bf\\ud800-\\udfff]`);
const OWN_TOKEN = new RegExp(`[${UNSPACED}\\u{20000}-\\u{3ffff}${EMOJI}]`, 'gu');
const SEPARATOR = new RegExp(`[^\\p{L}\\p{N}\\p{M}${EMOJI}]`, 'gu');
const NOT_ASCII_RUN = /[\u0080-\uffff]+/g;

/** The signs in C++ and C#. In their full-width forms, the tokenizer takes them for letters. */
const NAME_SIGNS = /\+\+(?<=[a-z]..)|#(?<=\b[a-z].)/g;

/** Folded text in which SQLite's `ascii` tokenizer finds the right tokens. */
export function toIndexText(text: string): string {
  return fold(text)
    .replace(NOT_ASCII_RUN, (run) => run.replace(SEPARATOR, ' ').replace(OWN_TOKEN, ' $& '))
    .replace(NAME_SIGNS, (signs) => (signs === '#' ? '＃ ' : '＋＋ '));
}

export function tokenize(text: string): string[] {
  return toIndexText(text).match(/[a-z\d\u0080-\uffff]+/g) ?? [];
}

/** A token as it stands in folded text. */
export function spellToken(token: string): string {
  return token.replace('＃', '#').replace('＋＋', '++');
}

export function isUnspaced(token: string): boolean {
  return UNSPACED_START.test(token);
}

/** Nobody remembers a page by "https" or "www". */
export function withoutScheme(address: string): string {
  return address.replace(/^(?:https?:\/\/)?(?:www\.)?/i, '');
}

/** Keeps each label of a host in one token, so that `site:times.com` is not `la-times.com`. */
export function joinHyphens(site: string): string {
  return site.replaceAll('-', '');
}
