declare function requestIdleCallback(callback: () => void): unknown;

/**
 * Android holds back every timer while the app is out of sight. An owner who saves a link and goes straight
 * back to their browser would then have no article on the train.
 */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
