import type { Clock } from '../ports';

/**
 * Android holds back every timer while the app is out of sight, but still reports speech. `catchUp` runs
 * the overdue timers, so that each sentence can see to it that the position is saved.
 */
export function createCatchUpClock(clock: Clock): Clock & { catchUp(): void } {
  const timers = new Set<{ at: number; fire: () => void }>();
  return {
    now: () => clock.now(),

    after(ms, callback) {
      const timer = { at: clock.now() + ms, fire };
      const cancelTimer = clock.after(ms, fire);
      timers.add(timer);
      function cancel(): void {
        timers.delete(timer);
        cancelTimer();
      }
      function fire(): void {
        cancel();
        callback();
      }
      return cancel;
    },

    catchUp() {
      for (const timer of timers) if (timer.at <= clock.now()) timer.fire();
    },
  };
}
