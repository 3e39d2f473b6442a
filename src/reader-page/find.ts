import { findFolded, type TextRange } from '../core/search/find-folded';
import { setMarks } from './marks';
import { lookAt } from './position';
import type { FindQuery } from './protocol';
import { send } from './send';
import { articleText, offsetBelow } from './text-map';

/** One letter can match tens of thousands of times, so only the matches around the current one are drawn. */
const DRAWN_EACH_SIDE = 150;

let matches: TextRange[] = [];
let current = 0;

export function find(query: FindQuery | null): void {
  const needles = !query ? [] : 'words' in query ? query.words : [query.phrase];
  matches = findFolded(articleText(), needles);
  const from = query && 'words' in query ? firstPlaceOf(query.words[0] ?? '') : offsetBelow(0);
  showMatch(
    Math.max(
      0,
      matches.findIndex(({ end }) => end > from),
    ),
  );
}

export function findNext(step: 1 | -1): void {
  if (matches.length > 0) showMatch((current + step + matches.length) % matches.length);
}

/** Prefers the word on its own to the same letters inside a longer one. */
function firstPlaceOf(word: string): number {
  const text = articleText();
  const places = findFolded(text, [word]);
  const whole = places.find(({ start, end }) => !/\p{L}/u.test(text.charAt(start - 1) + text.charAt(end)));
  return (whole ?? places[0])?.start ?? 0;
}

function showMatch(index: number): void {
  current = index;
  const match = matches[index];
  const drawn = matches.slice(Math.max(0, index - DRAWN_EACH_SIDE), index + DRAWN_EACH_SIDE);
  setMarks(
    'matches',
    drawn.map((one) => ({ ...one, className: one === match ? 'current-match' : 'match' })),
  );
  if (match) lookAt(match.start);
  send({ type: 'found', count: matches.length, index });
}
