import type * as phone from './back-key';

const listeners = new Set<() => void>();

// While capturing, since react-native-web's text fields stop their keys from bubbling.
document.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.isComposing) [...listeners].at(-1)?.();
  },
  { capture: true },
);

export const takeBackKey: typeof phone.takeBackKey = (listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};
