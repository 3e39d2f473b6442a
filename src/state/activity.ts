import { sleep } from '../core/clock';
import type { Library } from '../core/db/library';
import { makeWayForTouch } from '../core/pace';

/** Long enough for a finger to lift, and for what it asked for to be drawn. */
const TAP_MS = 400;
const MOST_WAITS = 4;

let lastActiveAt = Date.now();
let lastWrite: Promise<unknown> = Promise.resolve();

/** The shell calls this at every touch and key press. */
export function noteActivity(): void {
  lastActiveAt = Date.now();
}

/** The same for a finger that lands, which may be a tap. */
export function noteTouch(): void {
  noteActivity();
  makeWayForTouch();
}

/** For how long the owner has left the app alone. */
export function idleMs(): number {
  return Date.now() - lastActiveAt;
}

/**
 * The library for background work. Its writes keep off the connection while a tap is being answered, and go
 * one at a time, so that a tap never has more than one of them ahead of it.
 */
export function givingWay(library: Library): Library {
  async function waitForQuiet(): Promise<void> {
    for (let waits = 0; waits < MOST_WAITS && idleMs() < TAP_MS; waits++)
      await sleep(library.clock, Math.min(TAP_MS, TAP_MS - idleMs()));
  }
  return {
    ...library,
    write(work) {
      const done = lastWrite.then(waitForQuiet).then(() => {
        const activeBefore = lastActiveAt;
        // The answer to a tap that came in the middle of the write begins only now.
        return library.write(work).finally(() => lastActiveAt !== activeBefore && noteActivity());
      });
      lastWrite = Promise.allSettled([done]);
      return done;
    },
  };
}
