import { hash } from 'node:crypto';
import { createBackupOpener } from '../../src/core/backup/open-backup';
import type { BackupDevice } from '../../src/core/backup/ports';
import { restoreBackup } from '../../src/core/backup/restore/restore-backup';
import type { RestoreReport } from '../../src/core/backup/restore/restore-items';
import type { Task } from '../../src/core/backup/task';
import type { Library } from '../../src/core/db/library';
import { openFileSource } from './file-source';
import { createSqlStore } from './sql-store';

/** Its scratch databases go in `folder`. */
export function createBackupDevice(folder: string): BackupDevice {
  return {
    sqlStore: createSqlStore(folder),
    sha256: (bytes) => Promise.resolve(hash('sha256', bytes, 'buffer')),
  };
}

export async function restoreFile(
  library: Library,
  device: BackupDevice,
  path: string,
  { passphrase = null, ...task }: Task & { passphrase?: string | null } = {},
): Promise<RestoreReport> {
  const file = await openFileSource(path);
  const opener = createBackupOpener(device, file);
  try {
    return await restoreBackup(library, device, await opener.open(passphrase, task), task);
  } finally {
    await opener.close();
    await file.release();
  }
}
