import { AppState } from 'react-native';

// react-native-web backs AppState with the page's visibility, so this file needs no browser twin.

/** iOS's passing "inactive" state, as under a permission dialog or Face ID, counts as the foreground. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Calls back when the app leaves the screen and when it returns. The returned function stops that. */
export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  let wasInForeground = isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    const inForeground = state !== 'background';
    if (inForeground === wasInForeground) return;
    wasInForeground = inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
}
