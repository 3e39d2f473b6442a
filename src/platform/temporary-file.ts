import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import { safeFileName } from '../core/files/file-name';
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
  'ImagePicker',
  'ImageManipulator',
  'VideoThumbnails',
  'expo-sharing-tmp',
  'http-cache',
];
const DOCUMENT_PICKER_FOLDER = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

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
  deleteFrom(Paths.cache, (name) => LEFTOVER_FOLDERS.includes(name) || DOCUMENT_PICKER_FOLDER.test(name));
  if (Platform.OS === 'ios') {
    // The document picker first puts its copies in the container's tmp, which Paths has no name for.
    deleteFrom(new Directory(Paths.document.parentDirectory, 'tmp'), (name) => name.endsWith('-Inbox'));
  }
  if (getSharedPayloads().length === 0) clearSharedPayloads();
  return Promise.resolve();
}

function deleteFrom(folder: Directory, matches: (name: string) => boolean): void {
  for (const entry of folder.exists ? folder.list() : []) {
    if (matches(entry.name)) entry.delete();
  }
}
