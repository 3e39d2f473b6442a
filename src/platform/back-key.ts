import { BackHandler } from 'react-native';

/** Takes Android's back button, or a browser's Escape key, until it is stopped. The newest listener wins. */
export function takeBackKey(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
