import { sql } from 'kysely';
import { anyOf, jsonRows } from '../db/json-rows';
import type { Library } from '../db/library';
import { startWorker } from '../db/worker';
import { createPacer } from '../pace';

const FILES_A_STEP = 200;

export function startSweeper(library: Library): () => void {
  return startWorker(library, ['purged', 'staged-shares', 'bodies'], (signal) => sweepFiles(library, signal));
}

/** Deletes the files that rows let go of, and those that a crash left without a row. */
export async function sweepFiles(library: Library, signal?: AbortSignal): Promise<void> {
  const { db, files } = library;
  const pace = createPacer(signal);
  let removedCount = 0;

  async function removeUnused(paths: string[]): Promise<void> {
    const unused = await findUnused(library, paths);
    if (unused.length > 0) await files.remove(unused);
    removedCount += unused.length;
    await pace();
  }

  for (;;) {
    const released = await db.selectFrom('releasedFiles').select('path').limit(FILES_A_STEP).execute();
    if (released.length === 0) break;
    const paths = released.map(({ path }) => path);
    await removeUnused(paths);
    await library.write((tx) => tx.deleteFrom('releasedFiles').where('path', 'in', anyOf(paths)).execute());
  }
  for (;;) {
    const paths = await files.listUnchecked(FILES_A_STEP);
    if (paths.length === 0) break;
    await removeUnused(paths);
    await files.markChecked(paths);
  }
  if (removedCount > 0) await files.giveSpaceBack(signal);
}

async function findUnused(library: Library, paths: string[]): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    SELECT value FROM ${jsonRows(paths)}
    WHERE NOT EXISTS (SELECT 1 FROM items WHERE filePath = value)
      AND NOT EXISTS (SELECT 1 FROM items WHERE thumbnailPath = value)
      AND NOT EXISTS (SELECT 1 FROM pictures WHERE filePath = value)
      AND NOT EXISTS (SELECT 1 FROM stagedShares WHERE filePath = value)`.execute(library.db);
  return rows.map(({ value }) => value);
}
