import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import type { FileSource } from '../../src/core/ports';

export async function openFileSource(path: string, mimeType: string | null = null): Promise<FileSource> {
  const handle = await open(path);
  return {
    name: basename(path),
    mimeType,
    sizeBytes: (await handle.stat()).size,
    async read(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    release: () => handle.close(),
  };
}
