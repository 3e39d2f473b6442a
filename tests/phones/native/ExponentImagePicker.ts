// expo-image-picker's native half, which leaves a copy of each pick in the cache.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, extname, join } from 'node:path';
import { fileElsewhere, folders, isIos, phoneState, uriOf } from '../support/phone';

export const gallery = phoneState(() => ({
  /** With none, the owner cancels. */
  picks: [] as { name: string; mimeType: string; content: Uint8Array }[],
  /** Android ended the app while the picker was open. */
  wasInterrupted: false,
  /** The last copy fails, and those before it stay. */
  failsToCopy: false,
}));

export default {
  launchImageLibraryAsync: async () => result(),
  getPendingResultAsync: async () => (gallery.wasInterrupted ? result() : null),
};

function result() {
  const assets = gallery.picks.splice(0).map(({ name, mimeType, content }) => {
    if (!isIos && !/^(image|video)\//.test(mimeType)) return { uri: fileElsewhere(name, content) };
    const path = join(folders.cache, 'ImagePicker', randomUUID() + extname(name));
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
    return { uri: uriOf(path), fileName: name, mimeType };
  });
  if (gallery.failsToCopy) throw new Error('Failed to write a file');
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}
