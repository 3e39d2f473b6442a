import type { Library } from '../db/library';
import type { Item } from '../db/schema';

/** Null when the item has been deleted. */
export async function readItem(library: Library, id: number): Promise<Item | null> {
  const item = await library.db
    .selectFrom('items')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return item ?? null;
}
