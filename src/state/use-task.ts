import { useEffect, useState } from 'react';
import type { Task } from '../core/pace';
import { showToast } from '../ui/toast';

interface TaskRunner<Progress> {
  /** `first` is the progress until the work reports its own. It does nothing while other work runs. */
  run: (first: Progress, work: (task: Required<Task<Progress>>) => Promise<void>) => Promise<void>;
  /** Resolves once the work has ended, with whether there was any. */
  cancel: () => Promise<boolean>;
}

/** Long work that belongs to a screen. Leaving the screen cancels it, and says `stoppedMessage`. */
export function useTask<Progress>(
  stoppedMessage: string,
): TaskRunner<Progress> & { progress: Progress | null } {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [runner] = useState(() => createRunner<Progress>(setProgress));
  useEffect(
    () => () => void runner.cancel().then((wasRunning) => wasRunning && showToast(stoppedMessage)),
    [runner, stoppedMessage],
  );
  return { ...runner, progress };
}

function createRunner<Progress>(onProgress: (progress: Progress | null) => void): TaskRunner<Progress> {
  let running: { stopper: AbortController; done: Promise<void> } | undefined;
  return {
    async run(first, work) {
      if (running) return;
      const stopper = new AbortController();
      onProgress(first);
      const done = work({ signal: stopper.signal, onProgress }).finally(() => {
        running = undefined;
        onProgress(null);
      });
      running = { stopper, done };
      await done;
    },
    async cancel() {
      if (!running) return false;
      running.stopper.abort();
      await Promise.allSettled([running.done]);
      return true;
    },
  };
}
