import { throwIfCancelled } from './errors';
import { nextTurn } from './next-turn';

/** What long work takes, so that the owner can follow it and cancel it. */
export interface Task<Progress = number> {
  signal?: AbortSignal;
  /** The share that is done, from 0 to 1, unless the work names another measure. */
  onProgress?: (progress: Progress) => void;
}

/** A little under a frame at 60 Hz. */
const SLICE_MS = 12;
/** From a finger's landing to the answer on the screen. */
const ANSWER_MS = 250;

let touchedAt = -Infinity;

/** Long work stands aside for a moment, or a slice of it would come between every two reads of the answer. */
export function makeWayForTouch(): void {
  touchedAt = Date.now();
}

/**
 * For long work on the thread that also draws the screen. Await the returned function between
 * steps: it lets the screen run once a slice is used up, and throws when the work was cancelled.
 */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    while (Date.now() - sliceStart >= SLICE_MS || Math.abs(Date.now() - touchedAt) < ANSWER_MS) {
      await nextTurn();
      sliceStart = Date.now();
    }
    throwIfCancelled(signal);
  };
}
