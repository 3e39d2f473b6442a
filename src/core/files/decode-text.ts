import {
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
  normalizeEncoding,
} from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const SAMPLE_BYTES = 2048;
const LEAD_BYTES = 24;
// eslint-disable-next-line no-control-regex -- NUL is half of a letter in UTF-16.
const BEYOND_ASCII = /[\x00\x80-\xff][\x00a-zA-Z \x80-\xff]{0,2048}/g;

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, normalizeEncoding(detect(sampleOf(bytes)) ?? '') ?? undefined);
}

/**
 * chardet reads about 100 kB a second without a JIT, so it gets a sample of a fixed size. An export is
 * mostly addresses, which say nothing, so the sample is filled with the phrases that go beyond ASCII.
 */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const text = isomorphicDecode(bytes);
  let phrases = '';
  let end = 0;
  for (const { index, 0: phrase } of text.matchAll(BEYOND_ASCII)) {
    phrases += text.slice(Math.max(end, index - LEAD_BYTES), (end = index + phrase.length));
    if (phrases.length >= SAMPLE_BYTES) break;
  }
  return isomorphicEncode(''.padEnd(SAMPLE_BYTES, `${phrases} `));
}
