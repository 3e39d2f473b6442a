import type { FileSource } from '../../core/ports';

export function fileSourceOf(file: File): FileSource {
  return {
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => Promise.resolve(),
  };
}
