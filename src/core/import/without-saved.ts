import type { Kysely } from 'kysely';
import { anyOf } from '../db/json-rows';
import type { Schema } from '../db/schema';
import { type ImportedLink, recordKey } from './clean-entry';

/** The links that the library does not have yet. An item that is being deleted does not count. */
export async function withoutSaved(db: Kysely<Schema>, links: ImportedLink[]): Promise<ImportedLink[]> {
  const addresses = await db
    .selectFrom('addresses')
    .select('key')
    .where('key', 'in', anyOf(links.map(({ key }) => key)))
    .where('itemId', 'not in', db.selectFrom('items').select('id').where('deletedAt', 'is not', null))
    .execute();
  const saved = new Set([...addresses.map(({ key }) => key), ...(await readRecordKeys(db, links))]);
  return saved.size === 0 ? links : links.filter(({ key }) => !saved.has(key));
}

async function readRecordKeys(db: Kysely<Schema>, links: ImportedLink[]): Promise<string[]> {
  const times = links.filter(({ url }) => url === null).map(({ createdAt }) => createdAt ?? 0);
  if (times.length === 0) return [];
  const items = await db
    .selectFrom('items')
    .select(['type', 'createdAt', 'title'])
    // Naming both states lets SQLite use the lists' index.
    .where('archived', 'in', [0, 1])
    .where('createdAt', 'in', anyOf(times))
    .where('deletedAt', 'is', null)
    .execute();
  return items.map(({ type, createdAt, title }) => recordKey(type, createdAt, title));
}
