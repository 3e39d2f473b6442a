import { sql } from 'kysely';
import { sleep } from '../clock';
import { emptyLog } from '../db/free-space';
import type { Library } from '../db/library';
import { throwIfCancelled } from '../errors';
import { INDEX_TABLES, type IndexTable } from './tables';

const PAGES_A_STEP = 50;

/**
 * FTS5 only marks a row as deleted: its words stay until their segment is rewritten. After a purge
 * this rewrites the index, in steps, and rests between them for as long as each took.
 */
export async function scrubIndex(library: Library, signal?: AbortSignal): Promise<void> {
  const scrubs = await library.db.selectFrom('searchScrubs').selectAll().execute();
  for (const { id, part } of scrubs) {
    for (const table of INDEX_TABLES[part]) {
      // A negative count starts a merge of all segments, and a positive one carries it on.
      for (let pages = -PAGES_A_STEP; ; pages = PAGES_A_STEP) {
        throwIfCancelled(signal);
        const start = Date.now();
        if (!(await merge(library, table, pages))) break;
        await sleep(library.clock, Date.now() - start);
      }
    }
    await emptyLog(library.db);
    await library.write((tx) => tx.deleteFrom('searchScrubs').where('id', '=', id).execute());
  }
}

/** False when there was nothing left to merge, which FTS5 shows by changing fewer than two rows. */
function merge(library: Library, table: IndexTable, pages: number): Promise<boolean> {
  return library.write(async (tx) => {
    const countChanges = async (): Promise<number> =>
      (await sql<{ count: number }>`SELECT total_changes() AS count`.execute(tx)).rows[0]?.count ?? 0;
    const before = await countChanges();
    await sql`INSERT INTO ${sql.table(table)} (${sql.ref(table)}, rank) VALUES ('merge', ${sql.lit(pages)})`.execute(
      tx,
    );
    return (await countChanges()) - before >= 2;
  });
}
