import { useSyncExternalStore } from 'react';
import { Keyboard, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';
const listeners = new Set<() => void>();
let height = 0;

Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
  follow(event, event.endCoordinates.height),
);
Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', (event) => follow(event, 0));

/**
 * How far the keyboard reaches above the safe area's bottom. KeyboardAvoidingView would miss a keyboard
 * that was open before it mounted.
 */
export function useKeyboardLift(): number {
  const { bottom } = useSafeAreaInsets();
  // Android has already taken its navigation bar off the height.
  return Math.max(0, useSyncExternalStore(subscribe, () => height) - (IS_IOS ? bottom : 0));
}

function follow(event: KeyboardEvent, newHeight: number): void {
  height = newHeight;
  if (listeners.size > 0) Keyboard.scheduleLayoutAnimation(event);
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
