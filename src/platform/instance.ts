/**
 * Makes this instance of the app the library's only user. When another one takes over,
 * `onTakenOver` closes the library; calling this again takes it back.
 */
export const claimLibrary: (onTakenOver: () => Promise<void>) => Promise<void> = () =>
  // A phone runs one instance.
  Promise.resolve();
