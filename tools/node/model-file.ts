import { readFile } from 'node:fs/promises';

/** The same file that the app bundles. */
export async function readModelFile(): Promise<ArrayBuffer> {
  return new Uint8Array(await readFile('public/generated/meaning.model')).buffer;
}
