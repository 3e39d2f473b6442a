import { lightFormat } from 'date-fns/lightFormat';
import type { Library } from '../db/library';
import type { FileSink } from '../ports';
import { noteBackup } from './backup-status';
import { fillSink, writeContainer } from './container';
import { PROTECTED_EXTENSION } from './detect';
import type { BackupDevice } from './ports';
import type { Task } from './task';
import { writeJson } from './write/write-json';

export interface BackupOptions extends Task {
  includesFiles: boolean;
  /** Null for plain JSON. */
  passphrase: string | null;
}

/** A backup that the owner asked for. False when they then cancelled the system's dialog. */
export async function exportBackup(
  library: Library,
  device: BackupDevice,
  sink: FileSink,
  options: BackupOptions,
): Promise<boolean> {
  const startedAt = library.clock.now();
  const saved = await writeBackup(library, device, sink, options);
  if (saved) await noteBackup(library, startedAt);
  return saved;
}

/** Writes and finishes the sink. After a failure or a cancellation, it is aborted. */
export function writeBackup(
  library: Library,
  device: BackupDevice,
  sink: FileSink,
  { passphrase, ...options }: BackupOptions,
): Promise<boolean> {
  const fill = (write: FileSink['write']): Promise<void> => writeJson(library, device, write, options);
  return fillSink(sink, (write) =>
    passphrase === null ? fill(write) : writeContainer(device, passphrase, fill, write, options),
  );
}

export function describeBackupFile(now: number, isProtected: boolean): { name: string; mimeType: string } {
  const stem = `read-later-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}`;
  return isProtected
    ? { name: stem + PROTECTED_EXTENSION, mimeType: 'application/octet-stream' }
    : { name: `${stem}.json`, mimeType: 'application/json' };
}
