import { useEffect, useState } from 'react';
import type { Progress, Stage, Task } from '../../core/backup/task';
import { showToast } from '../../ui/toast';

interface TaskRunner {
  /** `stage` is shown until the work reports its own. */
  run: <Result>(stage: Stage, work: (task: Task) => Promise<Result>) => Promise<Result>;
  /** Resolves once the work has ended, with whether there was any. */
  cancel: () => Promise<boolean>;
}

/** Long work that belongs to a screen. Leaving the screen cancels it, and says `stoppedMessage`. */
export function useTask(stoppedMessage: string): TaskRunner & { progress: Progress | null } {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [runner] = useState(() => createRunner(setProgress));
  useEffect(
    () => () => void runner.cancel().then((wasRunning) => wasRunning && showToast(stoppedMessage)),
    [runner, stoppedMessage],
  );
  return { ...runner, progress };
}

function createRunner(onProgress: (progress: Progress | null) => void): TaskRunner {
  let running: { stopper: AbortController; done: Promise<unknown> } | undefined;
  return {
    run(stage, work) {
      const stopper = new AbortController();
      onProgress({ stage, share: 0 });
      const done = work({ signal: stopper.signal, onProgress }).finally(() => {
        running = undefined;
        onProgress(null);
      });
      running = { stopper, done };
      return done;
    },
    async cancel() {
      if (!running) return false;
      running.stopper.abort();
      await Promise.allSettled([running.done]);
      return true;
    },
  };
}
