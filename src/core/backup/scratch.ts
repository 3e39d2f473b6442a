import type { BackupDevice } from './ports';

const SCRATCH = 'scratch-';
const THIS_LAUNCH = `${SCRATCH}${Date.now()}-`;

let scratchCount = 0;

/** A name for a database that lasts as long as one backup or restore. */
export function nextScratchName(): string {
  return `${THIS_LAUNCH}${++scratchCount}.db`;
}

/** Removes those of a backup or restore that ended with the app. */
export async function removeLeftovers({ sqlStore }: BackupDevice): Promise<void> {
  for (const name of await sqlStore.list()) {
    if (name.startsWith(SCRATCH) && !name.startsWith(THIS_LAUNCH)) await sqlStore.remove(name);
  }
}
