/** For a promise's `catch`: gives null for DOMExceptions of these names, and throws anything else. */
export function nullOn(...names: string[]): (error: unknown) => null {
  return (error) => {
    if (error instanceof DOMException && names.includes(error.name)) return null;
    throw error;
  };
}
