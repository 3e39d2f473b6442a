import { readDatabaseBytes } from './free-space';
import type { Library } from './library';

export async function readStorageUsed({
  db,
  files,
}: Library): Promise<{ textBytes: number; fileBytes: number }> {
  return { textBytes: await readDatabaseBytes(db), fileBytes: await files.usedBytes() };
}
