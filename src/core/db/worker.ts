import type { Library, Topic } from './library';

/** Call it to stop the work. */
export interface Worker {
  (): void;
  /** Asks for a run, for a cause outside the library. */
  wake: () => void;
}

const RETRY_AFTER_FAILURE_MS = 30_000;

/**
 * Background work. `work` runs at once, and again whenever one of `topics` changes, never twice at
 * the same time. What it has to do must be kept in the library: a run that fails, as on a full
 * disk, is simply made again later.
 */
export function startWorker(
  library: Library,
  topics: readonly Topic[],
  work: (signal: AbortSignal) => Promise<void>,
): Worker {
  const stopper = new AbortController();
  let running = false;
  let wanted = false;
  let cancelRetry = (): void => {};

  async function wake(): Promise<void> {
    wanted = true;
    if (running) return;
    running = true;
    cancelRetry();
    try {
      while (wanted && !stopper.signal.aborted) {
        wanted = false;
        await work(stopper.signal);
      }
    } catch {
      if (!stopper.signal.aborted)
        cancelRetry = library.clock.after(RETRY_AFTER_FAILURE_MS, () => void wake());
    } finally {
      running = false;
    }
  }

  const unsubscribe = library.subscribe((changed) => {
    if (topics.some((topic) => changed.has(topic))) void wake();
  });
  void wake();

  function stop(): void {
    unsubscribe();
    cancelRetry();
    stopper.abort();
  }
  return Object.assign(stop, { wake: () => void wake() });
}
