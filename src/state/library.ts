import { createContext, use } from 'react';
import type { Library } from '../core/db/library';

interface OpenLibrary {
  library: Library;
  /** Erases everything, and starts the app again on an empty library. */
  wipe: () => void;
}

export const LibraryContext = createContext<OpenLibrary | null>(null);

export function useLibrary(): Library {
  return useOpenLibrary().library;
}

export function useWipe(): () => void {
  return useOpenLibrary().wipe;
}

function useOpenLibrary(): OpenLibrary {
  const open = use(LibraryContext);
  if (!open) throw new Error('The library is not open here.');
  return open;
}
