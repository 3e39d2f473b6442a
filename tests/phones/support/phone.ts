// The phone that the stand-ins share. Each test starts with a new one.
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

// The space shows up any place that takes a path for a URI.
const root = mkdtempSync(join(tmpdir(), 'read-later phone-'));
const PROVIDER = 'content://elsewhere/';
const resets: (() => void)[] = [];

export const isIos = Platform.OS === 'ios';

export const folders = {
  app: join(root, 'app'),
  documents: join(root, 'app/Documents'),
  cache: join(root, 'app/Library/Caches'),
  appGroup: join(root, 'app/group'),
  /** Other apps' files, which Android names by content: URIs. */
  elsewhere: join(root, 'elsewhere'),
};

/** A stand-in's state, which a test may change and which is made anew for the next. */
export function phoneState<State extends object>(create: () => State): State {
  const state = create();
  onReset(() => Object.assign(state, create()));
  return state;
}

export function onReset(reset: () => void) {
  resets.push(reset);
}

/** Sends an event from the native module of that name. */
export function emitNative(moduleName: string, event: string, payload?: object) {
  jest.requireMock('expo-modules-core').requireNativeModule(moduleName).emit(event, payload);
}

/** Makes a file that belongs to another app, and returns its URI. */
export function fileElsewhere(name: string, content: string | Uint8Array) {
  const path = join(folders.elsewhere, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return uriOf(path);
}

/** The paths of all files under a folder. */
export function filesIn(folder: string) {
  return [...readdirSync(folder, { recursive: true, withFileTypes: true })]
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

export function uriOf(path: string) {
  if (isIos || !path.startsWith(folders.elsewhere)) return pathToFileURL(path).href;
  return PROVIDER + relative(folders.elsewhere, path).split('/').map(encodeURIComponent).join('/');
}

export function pathOf(uri: string) {
  if (!uri.startsWith(PROVIDER)) return fileURLToPath(uri);
  return join(folders.elsewhere, decodeURIComponent(uri.slice(PROVIDER.length)));
}

export function resetPhone() {
  discardPhone();
  for (const folder of Object.values(folders)) mkdirSync(folder, { recursive: true });
}

export function discardPhone() {
  for (const reset of resets) reset();
  rmSync(root, { recursive: true, force: true });
}
