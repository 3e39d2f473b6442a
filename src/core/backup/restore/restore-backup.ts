import type { Library } from '../../db/library';
import { discardFiles } from '../../files/sweep';
import type { FileSource } from '../../ports';
import { noteBackup } from '../backup-status';
import { filesOf } from '../format/records';
import type { OpenBackup } from '../open-backup';
import type { BackupDevice } from '../ports';
import { startStage, type Task } from '../task';
import { checkBackup, type CheckedBackup } from './check-backup';
import { planItems } from './plan-items';
import { restoreFiles } from './restore-files';
import { restoreFiling } from './restore-filing';
import { readItemBatches, restoreItems, type RestoreReport } from './restore-items';

/**
 * Merges a backup into the library. Nothing is written until all of it has been checked. After an
 * interruption the library holds whole items only, and running it again adds the rest.
 */
export async function restoreBackup(
  library: Library,
  device: BackupDevice,
  backup: OpenBackup,
  task: Task = {},
): Promise<RestoreReport> {
  const { json, header } = backup;
  const checked = await checkBackup(device, backup, task);
  const isEmpty = !(await library.db.selectFrom('items').select('id').limit(1).executeTakeFirst());
  const wanted = isEmpty ? checked.fileSizes : await findLackingFiles(library, json, checked, task);

  const files = new Map<string, string>();
  try {
    await restoreFiles(library, json, wanted, files, task);
    const filing = await restoreFiling(library, checked);
    const report = await restoreItems(library, json, checked, { ...filing, files }, task);
    if (isEmpty) await noteBackup(library, Math.min(header.createdAt, library.clock.now()));
    return report;
  } catch (error) {
    // If this fails as well, the next launch's sweep does it.
    await Promise.allSettled([discardFiles(library, [...files.values()])]);
    throw error;
  }
}

/** So that a backup of the same library needs no room for a second copy of its files. */
async function findLackingFiles(
  library: Library,
  json: FileSource,
  backup: CheckedBackup,
  task: Task,
): Promise<Map<string, number>> {
  if (backup.fileSizes.size === 0) return backup.fileSizes;
  const step = startStage(task, 'comparing', backup.itemIds.size);
  const lacking = new Set<string>();
  let doneCount = 0;
  for await (const records of readItemBatches(json, task.signal)) {
    for (const { record } of await planItems(library.db, backup, records))
      for (const path of filesOf(record)) lacking.add(path);
    await step((doneCount += records.length));
  }
  return new Map([...backup.fileSizes].filter(([path]) => lacking.has(path)));
}
