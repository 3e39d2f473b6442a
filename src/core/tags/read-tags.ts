import { sql } from 'kysely';
import { anyOf } from '../db/json-rows';
import type { Library } from '../db/library';
import type { Tag } from '../db/schema';

export type TagLabel = Pick<Tag, 'id' | 'name' | 'color'>;

export interface ItemTag extends TagLabel {
  source: 'user' | 'ai';
}

export interface ListedTag extends TagLabel {
  itemCount: number;
  /** A suggestion made it for one item, and the owner has not touched it. */
  isStray: boolean;
}

/** All tags, by name. */
export async function readTags(library: Library): Promise<ListedTag[]> {
  const { rows } = await sql<{ tags: string }>`
    SELECT json_group_array(json_array(id, name, color, itemCount,
      itemCount = 1 AND id IN inventedTags)) AS tags
    FROM (SELECT id, name, color, (SELECT count(*) FROM itemTags WHERE tagId = id) AS itemCount
          FROM tags ORDER BY key LIMIT -1)`.execute(library.db);
  const tags = JSON.parse(rows[0]?.tags ?? '[]') as [number, string, string | null, number, number][];
  return tags.map((tag) => ({
    id: tag[0],
    name: tag[1],
    color: tag[2],
    itemCount: tag[3],
    isStray: tag[4] === 1,
  }));
}

/** The tags that all of these items have, and those that only some of them have. */
export async function readTagsInUse(
  library: Library,
  itemIds: readonly number[],
): Promise<{ byAll: number[]; bySome: number[] }> {
  const uses = await library.db
    .selectFrom('itemTags')
    .select(['tagId', sql<number>`count(*)`.as('count')])
    .where('itemId', 'in', anyOf(itemIds))
    .groupBy('tagId')
    .execute();
  return {
    byAll: uses.filter(({ count }) => count === itemIds.length).map(({ tagId }) => tagId),
    bySome: uses.filter(({ count }) => count < itemIds.length).map(({ tagId }) => tagId),
  };
}
