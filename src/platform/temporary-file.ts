import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { safeFileName } from '../core/files/file-name';
import { entriesOf } from './phone/entries-of';
import { listPickerCopies } from './phone/picker-copies';
import { explainWriteFailure } from './write-failure';

export interface FileDetails {
  /** Keep the extension: iOS players and share sheets go by it. */
  name: string;
  mimeType: string;
}

/** A file outside the encrypted library, for a player or another app. */
export interface TemporaryFile {
  write(bytes: Uint8Array): Promise<void>;
  /** Completes the file and gives its URI. */
  finish(): Promise<string>;
  /** Safe at any time, and more than once. */
  remove(): Promise<void>;
}

const OWN_FOLDER = 'temporary';

// Named one by one, since the cache also holds fonts that are in use and shares that are waiting.
const LEFTOVER_FOLDERS = [
  OWN_FOLDER,
  'ImageManipulator',
  'VideoThumbnails',
  'expo-sharing-tmp',
  'http-cache',
];

export async function createTemporaryFile({ name }: FileDetails): Promise<TemporaryFile> {
  const folder = new Directory(Paths.cache, OWN_FOLDER, randomUUID());
  const file = new File(folder, safeFileName(name));
  const handle = await explainWriteFailure(() => {
    file.create({ intermediates: true });
    return file.open(FileMode.WriteOnly);
  });

  return {
    write: (bytes) => explainWriteFailure(() => handle.writeBytes(bytes)),

    finish: () =>
      explainWriteFailure(() => {
        handle.close();
        return file.uri;
      }),

    remove() {
      handle.close();
      if (folder.exists) folder.delete();
      return Promise.resolve();
    },
  };
}

/**
 * Deletes the readable copies that a crash left behind, ours and the libraries'. Run it at every start and
 * after Wipe. A share that is waiting stays, and so do recordings, which are not kept in the cache.
 */
export function clearTemporaryFiles(): Promise<void> {
  const folders = entriesOf(Paths.cache).filter(({ name }) => LEFTOVER_FOLDERS.includes(name));
  for (const entry of [...folders, ...listPickerCopies()]) entry.delete();
  if (getSharedPayloads().length === 0) clearSharedPayloads();
  return Promise.resolve();
}
