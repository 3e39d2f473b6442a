let lastActiveAt = Date.now();

/** The shell calls this at every touch and key press. */
export function noteActivity(): void {
  lastActiveAt = Date.now();
}

/** For how long the owner has left the app alone. */
export function idleMs(): number {
  return Date.now() - lastActiveAt;
}
