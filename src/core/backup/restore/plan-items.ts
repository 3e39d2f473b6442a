import { type Kysely, sql } from 'kysely';
import { anyOf } from '../../db/json-rows';
import type { Item, Schema } from '../../db/schema';
import { groupBy } from '../batches';
import { filesOf, hasText, type ItemRecord } from '../format/records';
import type { CheckedBackup } from './check-backup';
import { type Column, mergeItem } from './merge-item';

export interface ItemPlan {
  /** Its text, files and pictures are left in only where the library takes them. */
  record: ItemRecord;
  /** The library's copy, and the columns that change in it. Null for an item that is new to it. */
  merge: { into: Item; columns: Column[] } | null;
}

/** Pairs each record with the library's item of the same id or, failing that, of the same address. */
export async function planItems(
  db: Kysely<Schema>,
  backup: CheckedBackup,
  records: readonly ItemRecord[],
): Promise<ItemPlan[]> {
  const addresses = await db
    .selectFrom('addresses')
    .selectAll()
    .where('key', 'in', anyOf(records.flatMap((record) => record.addresses)))
    .execute();
  const items = await db
    .selectFrom('items')
    .selectAll()
    .select(sql<number>`EXISTS (SELECT 1 FROM bodies WHERE itemId = items.id)`.as('hasBody'))
    .where((where) =>
      where('uuid', 'in', anyOf(records.map(({ id }) => id))).or(
        'id',
        'in',
        anyOf(addresses.map(({ itemId }) => itemId)),
      ),
    )
    .execute();
  const pictures = await db
    .selectFrom('pictures')
    .select(['itemId', 'src'])
    .where('itemId', 'in', anyOf(items.map(({ id }) => id)))
    .execute();

  const byUuid = new Map(items.map((item) => [item.uuid, item]));
  const strangers = new Map(
    items.filter(({ uuid }) => !backup.itemIds.has(uuid)).map((item) => [item.id, item]),
  );
  const byAddress = new Map(addresses.map(({ key, itemId }) => [key, strangers.get(itemId)]));
  const picturesByItem = groupBy(pictures, 'itemId');

  return records.map((whole) => {
    const record = withFiles(whole, (path) => (backup.fileSizes.has(path) ? path : null));
    const own = byUuid.get(record.id) ?? record.addresses.map((key) => byAddress.get(key)).find(Boolean);
    if (!own) return { record, merge: null };

    const { columns, takesBody } = mergeItem(
      { ...own, hasBody: own.hasBody === 1 },
      { ...record, hasBody: hasText(record) },
      own.uuid !== record.id,
    );
    const ownSources = new Set(picturesByItem.get(own.id)?.map(({ src }) => src));
    return {
      merge: { into: own, columns },
      record: {
        ...record,
        ...(!takesBody && { contentHtml: null, contentText: null }),
        ...(!columns.includes('filePath') && { filePath: null }),
        ...(!columns.includes('thumbnailPath') && { thumbnailPath: null }),
        pictures: record.pictures.filter(({ src }) => !ownSources.has(src)),
      },
    };
  });
}

/** Renames a record's files, and drops those whose new path is null. */
export function withFiles(record: ItemRecord, rename: (path: string) => string | null): ItemRecord {
  if (filesOf(record).length === 0) return record;
  return {
    ...record,
    filePath: record.filePath === null ? null : rename(record.filePath),
    thumbnailPath: record.thumbnailPath === null ? null : rename(record.thumbnailPath),
    pictures: record.pictures.flatMap((picture) => {
      const filePath = rename(picture.filePath);
      return filePath === null ? [] : { ...picture, filePath };
    }),
  };
}
