import { deleteDB, type IDBPDatabase, openDB } from 'idb';
import type * as Phone from './backup-folders';
import { nullOn } from './web/dom-errors';
import { openFileSink, removeEntry } from './web/file-sink';
import { fileSourceOf } from './web/file-source';

const ACCESS = { mode: 'readwrite' } as const;
const DATABASE = 'backup-folders';

// Only Chromium has these, so TypeScript's DOM types lack them.
interface PickedHandle extends FileSystemDirectoryHandle {
  queryPermission(access: typeof ACCESS): Promise<PermissionState>;
  requestPermission(access: typeof ACCESS): Promise<PermissionState>;
}
declare function showDirectoryPicker(access: typeof ACCESS): Promise<PickedHandle>;

/** A handle can be kept only in IndexedDB. A folder's token is its key there. */
type Handles = IDBPDatabase<{ handles: { key: string; value: PickedHandle } }>;

export const backupFolders: typeof Phone.backupFolders = {
  supported: typeof showDirectoryPicker === 'function',

  async pick() {
    const handle = await showDirectoryPicker(ACCESS).catch(nullOn('AbortError'));
    if (!handle) return null;
    const token = await withHandles((handles) => handles.put('handles', handle, crypto.randomUUID()));
    return { token, name: handle.name };
  },

  async open(token, mayAsk) {
    const folder = await withHandles((handles) => handles.get('handles', token));
    const permission = await (mayAsk ? folder?.requestPermission(ACCESS) : folder?.queryPermission(ACCESS));
    if (!folder || permission !== 'granted') return null;
    if (!(await folder.keys().next().catch(nullOn('NotFoundError')))) return null;
    return {
      create: async (name) => ({ id: name, sink: await openFileSink(folder, name) }),
      open: async (name) => fileSourceOf(await (await folder.getFileHandle(name)).getFile()),
      remove: (name) => removeEntry(folder, name),
    };
  },

  forget: () => deleteDB(DATABASE),
};

async function withHandles<Result>(work: (handles: Handles) => Promise<Result>): Promise<Result> {
  const handles: Handles = await openDB(DATABASE, 1, {
    upgrade: (created) => created.createObjectStore('handles'),
  });
  return work(handles).finally(() => handles.close());
}
