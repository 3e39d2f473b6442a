import type { Insertable } from 'kysely';
import type { Changed, Tx } from '../db/library';
import type { ItemsTable } from '../db/schema';
import { linkTags } from '../tags/item-tags';

/** Where the owner wants something new to go. */
export interface Filing {
  collectionId?: number | null;
  tagIds?: readonly number[];
}

export type NewItem = Omit<Insertable<ItemsTable>, 'updatedAt' | 'collectionId'>;

export async function insertItem(
  tx: Tx,
  changed: Changed,
  item: NewItem,
  { collectionId = null, tagIds = [] }: Filing = {},
): Promise<number> {
  const { id } = await tx
    .insertInto('items')
    .values({ ...item, collectionId, updatedAt: item.createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await linkTags(tx, [id], tagIds);
  changed('items');
  if (tagIds.length > 0) changed('tags');
  return id;
}
