/**
 * Waits for a Web Lock and keeps it until the returned function is called. `onStolen` is called
 * when another tab or worker takes it by force.
 */
export function holdLock(name: string, options: LockOptions, onStolen: () => void): Promise<() => void> {
  return new Promise((resolve, reject) => {
    let held = false;
    navigator.locks
      .request(name, options, () => {
        held = true;
        return new Promise<void>((release) => resolve(release));
      })
      .catch((error: Error) => (held ? onStolen() : reject(error)));
  });
}
