import { AppError } from '../../core/errors';
import { safeFileName } from '../../core/files/file-name';
import type { FileDetails } from '../temporary-file';

export interface Spool {
  write(bytes: Uint8Array): Promise<void>;
  finish(): Promise<File>;
  remove(): Promise<void>;
}

const FOLDER = 'temporary';
const MAX_IN_MEMORY_BYTES = 32 * 1024 * 1024;

/** Gathers a file. A small one never touches the disk; a large one goes to the origin's private storage. */
export function createSpool({ name, mimeType }: FileDetails): Spool {
  const id = crypto.randomUUID();
  let parts: Blob[] = [];
  let bytesInMemory = 0;
  let disk: { handle: FileSystemFileHandle; stream: FileSystemWritableFileStream } | undefined;

  async function flush(): Promise<void> {
    if (!disk) {
      const handle = await (await openFolder()).getFileHandle(id, { create: true });
      disk = { handle, stream: await handle.createWritable() };
    }
    await disk.stream.write(new Blob(parts));
    parts = [];
    bytesInMemory = 0;
  }

  async function complete(): Promise<Blob[]> {
    if (!disk) return parts;
    await flush();
    await disk.stream.close();
    return [await disk.handle.getFile()];
  }

  return {
    async write(bytes) {
      parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
      bytesInMemory += bytes.length;
      if (bytesInMemory > MAX_IN_MEMORY_BYTES) await flush().catch(explainFailure);
    },

    finish: async () =>
      new File(await complete().catch(explainFailure), safeFileName(name), { type: mimeType }),

    async remove() {
      parts = [];
      if (!disk) return;
      // A stream that has failed rejects this too, and has already let go of the file.
      await disk.stream.abort().catch(() => undefined);
      await removeEntry(await openFolder(), id);
    },
  };
}

export async function clearSpools(): Promise<void> {
  const folder = await openFolder();
  for await (const name of folder.keys()) await removeEntry(folder, name);
}

async function openFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
}

async function removeEntry(folder: FileSystemDirectoryHandle, name: string): Promise<void> {
  try {
    await folder.removeEntry(name);
  } catch (error) {
    // Already gone, or still being written, in which case its writer removes it.
    const expected = ['NotFoundError', 'NoModificationAllowedError'];
    if (!(error instanceof DOMException && expected.includes(error.name))) throw error;
  }
}

function explainFailure(cause: unknown): never {
  throw new AppError('write-failed', 'The file could not be written. The browser may be out of space.', {
    cause,
  });
}
