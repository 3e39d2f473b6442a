import { useCallback, useRef } from 'react';
import type { Library } from '../core/db/library';
import { isClosing } from './closing';
import { showFailure } from './failure';
import { useLibrary } from './library';

type Act = (work: (library: Library) => Promise<unknown>) => void;

/** Starts something that the owner asked for, and tells them when it fails. */
export function useAction(): Act {
  const library = useLibrary();
  return useCallback(
    (work) => void (async () => work(library))().catch((error) => isClosing(library) || showFailure(error)),
    [library],
  );
}

/** For what a double tap must not do twice: it does nothing while its last work is still running. */
export function useSoleAction(): Act {
  const act = useAction();
  const isRunning = useRef(false);
  return (work) =>
    act(async (library) => {
      if (isRunning.current) return;
      isRunning.current = true;
      try {
        await work(library);
      } finally {
        isRunning.current = false;
      }
    });
}
