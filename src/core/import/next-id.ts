import { sql } from 'kysely';
import type { Tx } from '../db/library';

/** The id that the table's next row would get. With it, rows can name each other before they are written. */
export async function readNextId(tx: Tx, table: 'items' | 'collections'): Promise<number> {
  const { rows } = await sql<{ seq: number }>`SELECT seq FROM sqlite_sequence WHERE name = ${table}`.execute(
    tx,
  );
  return (rows[0]?.seq ?? 0) + 1;
}
