import type { Library } from '../db/library';

/** Makes something on first use and keeps it for as long as the library is open. A failure is not kept. */
export function perLibrary<Value>(
  make: (library: Library) => Promise<Value>,
): (library: Library) => Promise<Value> {
  const made = new WeakMap<Library, Promise<Value>>();
  return (library) => {
    const value = made.get(library) ?? make(library);
    made.set(library, value);
    value.catch(() => made.delete(library));
    return value;
  };
}
