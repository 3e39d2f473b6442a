import { open, rm } from 'node:fs/promises';
import type { FileSink } from '../../src/core/ports';
import { explainWriteFailure } from '../../src/platform/write-failure';

/** Makes a new file. */
export async function createFileSink(path: string): Promise<FileSink> {
  const handle = await explainWriteFailure(() => open(path, 'wx'));
  return {
    write: (bytes) => explainWriteFailure(() => handle.appendFile(bytes)),
    finish: () => handle.close().then(() => true),
    abort: () => handle.close().then(() => rm(path, { force: true })),
  };
}
