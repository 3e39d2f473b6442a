import type { FileSource } from '../ports';
import { loadContainer, type LockedContainer } from './container';
import { readHeader } from './format/read-records';
import type { Header } from './format/records';
import type { BackupDevice } from './ports';
import type { Task } from './task';

export interface OpenBackup {
  header: Header;
  json: FileSource;
}

export interface BackupOpener {
  /** Takes null for a plain backup. After `wrong-passphrase`, another try is quick. */
  open(passphrase: string | null, task?: Task): Promise<OpenBackup>;
  /** Call it once nothing reads the backup any more. The file itself stays the caller's. */
  close(): Promise<void>;
}

export function createBackupOpener(device: BackupDevice, file: FileSource): BackupOpener {
  let container: LockedContainer | undefined;
  let unlocked: FileSource | undefined;
  return {
    async open(passphrase, task = {}) {
      if (passphrase !== null) {
        container ??= await loadContainer(device, file, task);
        unlocked ??= await container.unlock(passphrase);
      }
      const json = unlocked ?? file;
      return { json, header: await readHeader(json, task.signal) };
    },
    async close() {
      await unlocked?.release();
      await container?.discard();
      container = unlocked = undefined;
    },
  };
}
