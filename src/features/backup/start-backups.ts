import { atom, createStore, useAtomValue } from 'jotai';
import { type BackupWorker, startBackupWorker } from '../../core/backup/automatic/backup-worker';
import type { Progress } from '../../core/backup/task';
import type { Library } from '../../core/db/library';
import { backupDevice } from '../../platform/backup-device';
import { backupFolders } from '../../platform/backup-folders';

interface AutomaticWork {
  worker?: BackupWorker;
  /** Of the backup that is running. */
  progress?: Progress | null;
}

// Background work starts outside React, where the library's own store is out of reach.
const store = createStore();
const workAtom = atom<AutomaticWork>({});

export function startBackups(library: Library): () => void {
  const worker = startBackupWorker(library, backupDevice, backupFolders, (progress) =>
    store.set(workAtom, (work) => ({ ...work, progress })),
  );
  store.set(workAtom, { worker });
  return worker.stop;
}

export function useAutomaticWork(): AutomaticWork {
  return useAtomValue(workAtom, { store });
}
