import { useCallback } from 'react';
import type { Library } from '../core/db/library';
import { showFailure } from './failure';
import { useLibrary } from './library';

export type Act = (work: (library: Library) => Promise<unknown>) => void;

/** Starts something that the owner asked for, and tells them when it fails. */
export function useAction(): Act {
  const library = useLibrary();
  return useCallback((work) => void (async () => work(library))().catch(showFailure), [library]);
}
