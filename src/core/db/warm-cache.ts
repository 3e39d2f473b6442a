import { sql } from 'kysely';
import { throwIfCancelled } from '../errors';
import type { Library } from './library';

/** The indexes that Collections, Tags, Select all and a search each read from end to end. */
const INDEXES = [
  'items INDEXED BY items_by_date WHERE deletedAt IS NULL',
  'items INDEXED BY items_collection WHERE collectionId IS NOT NULL',
  'itemTags INDEXED BY itemTags_tag',
];
const ROWS_A_STEP = 15_000;
/** More would not stay in the cache. */
const MOST_ROWS = 300_000;

/** Decrypts those indexes before a tap needs them. Each step goes through `write`, which can give way. */
export async function warmCache(library: Library, signal: AbortSignal): Promise<void> {
  for (const index of INDEXES) {
    for (let limit = ROWS_A_STEP; limit <= MOST_ROWS; limit += ROWS_A_STEP) {
      throwIfCancelled(signal);
      const { rows } = await library.write((tx) =>
        sql`SELECT 1 FROM ${sql.raw(index)} LIMIT 1 OFFSET ${limit}`.execute(tx),
      );
      if (rows.length === 0) break;
    }
  }
}
