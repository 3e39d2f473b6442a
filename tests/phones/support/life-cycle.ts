// Makes React Native's own mocks of AppState and Linking deliver events.
import { EventEmitter } from 'node:events';
import { AppState, type AppStateStatus, Linking } from 'react-native';
import { isIos, onReset } from './phone';

const events = new EventEmitter().setMaxListeners(0);

function addEventListener(name: string, listener: (event: never) => void) {
  events.on(name, listener);
  return { remove: () => void events.off(name, listener) };
}

Object.assign(AppState, { addEventListener, currentState: 'active' });
Object.assign(Linking, { addEventListener });
onReset(() => {
  AppState.currentState = 'active';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

/** The owner leaves the app or locks the screen. */
export function toBackground() {
  moveTo('background');
}

export function toForeground() {
  moveTo('active');
}

/** Starts the app with this address, or hands it to the running app. */
export function openDeepLink(url: string) {
  if (!events.emit('url', { url })) jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  toForeground();
}

function moveTo(target: AppStateStatus) {
  if (AppState.currentState === target) return;
  for (const state of isIos ? (['inactive', target] as const) : [target]) {
    AppState.currentState = state;
    events.emit('change', state);
  }
}
