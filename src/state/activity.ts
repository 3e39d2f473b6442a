import { sleep } from '../core/clock';
import type { Library } from '../core/db/library';

/** Long enough for a finger to lift, and for what it asked for to be drawn. */
const TAP_MS = 400;
const MOST_WAITS = 4;

let lastActiveAt = Date.now();

/** The shell calls this at every touch and key press. */
export function noteActivity(): void {
  lastActiveAt = Date.now();
}

/** For how long the owner has left the app alone. */
export function idleMs(): number {
  return Date.now() - lastActiveAt;
}

/** The library for background work, whose writes keep off the connection while a tap is being answered. */
export function givingWay(library: Library): Library {
  return {
    ...library,
    async write(work) {
      for (let waits = 0; waits < MOST_WAITS && idleMs() < TAP_MS; waits++)
        await sleep(library.clock, Math.min(TAP_MS, TAP_MS - idleMs()));
      return library.write(work);
    },
  };
}
