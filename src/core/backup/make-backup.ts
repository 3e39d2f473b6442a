import { lightFormat } from 'date-fns/lightFormat';
import type { Library } from '../db/library';
import { fillSink } from '../files/fill-sink';
import type { FileSink } from '../ports';
import { noteBackup } from './backup-status';
import { writeContainer } from './container';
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
  // The backup is safe even when the device is too full to note its date.
  if (saved) await Promise.allSettled([noteBackup(library, startedAt)]);
  return saved;
}

/** Writes and finishes the sink. After a failure or a cancellation, it is aborted. */
export function writeBackup(
  library: Library,
  device: BackupDevice,
  sink: FileSink,
  { passphrase, ...options }: BackupOptions,
): Promise<boolean> {
  const fill = (into: FileSink['write']): Promise<void> => writeJson(library, device, into, options);
  const write: FileSink['write'] = (bytes) => sink.write(bytes);
  return fillSink(sink, () =>
    passphrase === null ? fill(write) : writeContainer(device, passphrase, fill, write, options),
  );
}

export function describeBackupFile(now: number, isProtected: boolean): { name: string; mimeType: string } {
  const stem = `read-later-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}`;
  return isProtected
    ? { name: stem + PROTECTED_EXTENSION, mimeType: 'application/octet-stream' }
    : { name: `${stem}.json`, mimeType: 'application/json' };
}
