import { sql } from 'kysely';
import type { Library } from '../db/library';
import type { Collection } from '../db/schema';

export interface CollectionNode extends Pick<Collection, 'id' | 'name' | 'parentId'> {
  depth: number;
  childCount: number;
}

/** All collections, each followed by those below it. */
export async function readCollectionTree(library: Library): Promise<CollectionNode[]> {
  const rows = await library.db
    .selectFrom('collections')
    .select(['id', 'name', 'parentId'])
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
  const children = new Map<number | null, typeof rows>();
  for (const row of rows) {
    if (!children.get(row.parentId)?.push(row)) children.set(row.parentId, [row]);
  }
  const tree: CollectionNode[] = [];
  function addChildren(parentId: number | null, depth: number): void {
    for (const row of children.get(parentId) ?? []) {
      tree.push({ ...row, depth, childCount: children.get(row.id)?.length ?? 0 });
      addChildren(row.id, depth + 1);
    }
  }
  addChildren(null, 0);
  return tree;
}

export interface CountedCollection extends CollectionNode {
  /** What opening it lists: its own items and its descendants', but no archived ones. */
  itemCount: number;
}

export async function readCountedTree(library: Library): Promise<CountedCollection[]> {
  const tree = await readCollectionTree(library);
  const own = await library.db
    .selectFrom('items')
    .select(['collectionId', sql<number>`count(*)`.as('count')])
    .where('collectionId', 'is not', null)
    .where('deletedAt', 'is', null)
    .where(sql<boolean>`NOT archived`)
    .groupBy('collectionId')
    .execute();
  const counts = new Map(own.map(({ collectionId, count }) => [collectionId, count]));
  for (const { id, parentId } of [...tree].reverse()) {
    counts.set(parentId, (counts.get(parentId) ?? 0) + (counts.get(id) ?? 0));
  }
  return tree.map((node) => ({ ...node, itemCount: counts.get(node.id) ?? 0 }));
}
