import { sql } from 'kysely';
import type { Tx } from '../db/library';
import type { IndexTable } from './tables';

/** Writes about that many pages of the merges that are due. A negative count starts a merge of all segments. */
export async function mergeSegments(tx: Tx, table: IndexTable, pages: number): Promise<void> {
  const name = sql.id(table);
  await sql`INSERT INTO ${name} (${name}, rank) VALUES ('merge', ${sql.lit(pages)})`.execute(tx);
}
