import { throwIfCancelled } from './errors';
import { nextTurn } from './next-turn';

/** A little under a frame at 60 Hz. */
const SLICE_MS = 12;

/**
 * For long work on the thread that also draws the screen. Await the returned function between
 * steps: it lets the screen run once a slice is used up, and throws when the work was cancelled.
 */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await nextTurn();
      sliceStart = Date.now();
    }
    throwIfCancelled(signal);
  };
}
