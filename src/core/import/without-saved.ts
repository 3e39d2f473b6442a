import type { Kysely } from 'kysely';
import { anyOf } from '../db/json-rows';
import type { Schema } from '../db/schema';
import type { ImportedLink } from './clean-entry';

/** The links that the library does not have yet. */
export async function withoutSaved(db: Kysely<Schema>, links: ImportedLink[]): Promise<ImportedLink[]> {
  const rows = await db
    .selectFrom('addresses')
    .select('key')
    .where('key', 'in', anyOf(links.map(({ key }) => key)))
    .execute();
  const saved = new Set(rows.map(({ key }) => key));
  return saved.size === 0 ? links : links.filter(({ key }) => !saved.has(key));
}
