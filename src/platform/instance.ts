type Close = () => Promise<void>;

let holder: Close | undefined;

/**
 * Makes this instance of the app the library's only user. When another one takes over,
 * `onTakenOver` closes the library; calling this again takes it back.
 */
export async function claimLibrary(onTakenOver: Close): Promise<void> {
  // After a change of text size or language, Android mounts the app anew while the last one still closes.
  const last = holder;
  holder = onTakenOver;
  if (last !== onTakenOver) await last?.();
}
