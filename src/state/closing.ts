import type { Library } from '../core/db/library';

const closers = new WeakMap<Library, AbortController>();

/** For long work that outlives its screen. It also aborts by itself, before the library closes. */
export function createStopper(library: Library): AbortController {
  const stopper = new AbortController();
  if (isClosing(library)) stopper.abort();
  else closerOf(library).signal.addEventListener('abort', () => stopper.abort());
  return stopper;
}

export function beginClosing(library: Library): void {
  closerOf(library).abort();
}

export function isClosing(library: Library): boolean {
  return closerOf(library).signal.aborted;
}

function closerOf(library: Library): AbortController {
  const closer = closers.get(library) ?? new AbortController();
  closers.set(library, closer);
  return closer;
}
