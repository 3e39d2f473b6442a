// The native half of @react-native-documents/picker.
import { randomUUID } from 'node:crypto';
import { cpSync, rmSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import mime from 'mime';
import { folders, isIos, pathOf, phoneState, uriOf } from '../support/phone';

/** Saved files arrive in `folders.elsewhere`. */
export const documentPicker = phoneState(() => ({
  /** The URIs, from `fileElsewhere`, that the owner picks. */
  picks: [] as string[],
  cancels: false,
  /** Copies fail with this text, which arrives in a resolved promise. What was written stays. */
  copyError: null as string | null,
}));

export default {
  async pick() {
    showDialog();
    return documentPicker.picks.map((uri) => {
      const name = basename(pathOf(uri));
      const path = isIos ? join(folders.app, 'tmp/app-Inbox', name) : pathOf(uri);
      if (isIos) cpSync(pathOf(uri), path);
      return { uri: uriOf(path), name, type: mime.getType(name), size: statSync(path).size, error: null };
    });
  },

  async pickDirectory() {
    showDialog();
    const [uri = ''] = documentPicker.picks;
    return { uri, bookmarkStatus: 'success', bookmark: btoa(uri) };
  },

  keepLocalCopy: async ({ files }: { files: { uri: string; fileName: string }[] }) =>
    files.map(({ uri: sourceUri, fileName }) => {
      const path = join(folders.cache, randomUUID(), fileName);
      const copyError = transfer(sourceUri, path, isIos);
      return copyError
        ? { status: 'error', sourceUri, copyError }
        : { status: 'success', sourceUri, localUri: uriOf(path) };
    }),

  /** Android asks for the place in a step of its own. */
  saveDocument: async (options: object) => options,

  async writeDocuments(options: { sourceUris: [string]; fileName: string; copy?: boolean }) {
    showDialog();
    const [source] = options.sourceUris;
    const name = isIos ? basename(pathOf(source)) : options.fileName;
    const path = join(folders.elsewhere, name);
    return [{ uri: uriOf(path), name, error: transfer(source, path, isIos && !options.copy) }];
  },
};

function showDialog() {
  if (documentPicker.cancels) throw Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
}

function transfer(uri: string, to: string, removesSource: boolean) {
  cpSync(pathOf(uri), to);
  if (documentPicker.copyError) return documentPicker.copyError;
  if (removesSource) rmSync(pathOf(uri));
  return !isIos && statSync(to).size === 0 ? 'No data was copied' : null;
}
