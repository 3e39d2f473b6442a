import { findFolded, type TextRange } from '../core/search/find-folded';
import { topOffset } from './anchor';
import { setMarks } from './marks';
import { lookAt } from './position';
import type { FindQuery } from './protocol';
import { send } from './send';
import { articleText } from './text-map';

/** One letter can match tens of thousands of times, so only the matches around the current one are drawn. */
const DRAWN_EACH_SIDE = 150;

let matches: TextRange[] = [];
let current = 0;

export function find({ needles, from }: FindQuery): void {
  // While a word is being typed, the match stays where it is for as long as it fits.
  const start = from ?? matches[current]?.start ?? topOffset();
  matches = findFolded(articleText(), needles);
  const next = matches.findIndex(({ end }) => end > start);
  showMatch(Math.max(0, next));
}

export function findNext(step: 1 | -1): void {
  if (matches.length > 0) showMatch((current + step + matches.length) % matches.length);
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
