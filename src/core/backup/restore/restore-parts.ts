import { sql } from 'kysely';
import { anyOf } from '../../db/json-rows';
import type { Tx } from '../../db/library';
import { groupBy } from '../batches';
import type { ItemRecord } from '../format/records';
import type { CheckedBackup } from './check-backup';
import { insertRows } from './insert-rows';
import { mergeHighlights, mergeNotes } from './merge-writings';
import type { FilingIds } from './restore-filing';

/** Gives the ids of the items that gained something. */
type WriteParts = (tx: Tx, items: { itemId: number; record: ItemRecord }[]) => Promise<Set<number | null>>;

/** For what belongs to an item, apart from its text. Nothing that the library has is removed. */
export function createPartsWriter({ records }: CheckedBackup, ids: FilingIds): WriteParts {
  const itemTags = groupBy(records.itemTags, 'itemId');
  const aiSettings = groupBy(records.aiSettings, 'itemId');
  const highlights = groupBy(records.highlights, 'itemId');
  const notes = groupBy(records.notes, 'itemId');
  const readingEvents = groupBy(records.readingEvents, 'itemId');

  return async (tx, items) => {
    const rowsOf = <Part>(
      partsOf: (record: ItemRecord) => Part[] | undefined,
    ): (Omit<Part, 'itemId'> & { itemId: number })[] =>
      items.flatMap(({ itemId, record }) => partsOf(record)?.map((part) => ({ ...part, itemId })) ?? []);

    const dismissed = await readDismissed(
      tx,
      items.map(({ itemId }) => itemId),
    );
    const links = rowsOf(({ id }) => itemTags.get(id))
      .map((link) => ({ ...link, tagId: ids.tags.get(link.tagId) as number }))
      .filter(({ itemId, tagId, source }) => source === 'user' || !dismissed.has(`${itemId} ${tagId}`));
    const backedUpHighlights = rowsOf(({ id }) => highlights.get(id)?.map(withUuid));
    const backedUpNotes = rowsOf(({ id }) => notes.get(id)?.map(withUuid));

    const gained = [
      await insertRows(
        tx,
        'itemTags',
        links,
        ['itemId'],
        `DO UPDATE SET source = 'user' WHERE source = 'ai' AND excluded.source = 'user'`,
      ),
      await insertRows(
        tx,
        'highlights',
        await mergeHighlights(tx, backedUpHighlights),
        ['itemId'],
        'DO UPDATE SET comment = excluded.comment',
      ),
      await insertRows(
        tx,
        'notes',
        await mergeNotes(tx, backedUpNotes),
        ['itemId'],
        'DO UPDATE SET body = excluded.body, updatedAt = excluded.updatedAt',
      ),
      await insertRows(
        tx,
        'readingEvents',
        rowsOf(({ id }) => readingEvents.get(id)?.map(withUuid)),
        ['itemId'],
        `DO UPDATE SET itemId = excluded.itemId, secondsRead = max(secondsRead, excluded.secondsRead)
         WHERE itemId IS NULL OR excluded.secondsRead > secondsRead`,
      ),
      await insertRows(
        tx,
        'aiSettings',
        rowsOf(({ id }) => aiSettings.get(id)),
        ['itemId'],
      ),
      await insertRows(
        tx,
        'pictures',
        rowsOf((record) => record.pictures),
        ['itemId'],
      ),
      await insertRows(
        tx,
        'addresses',
        rowsOf((record) => record.addresses.map((key) => ({ key }))),
        ['itemId'],
      ),
      await insertRows(
        tx,
        'dismissedTags',
        rowsOf((record) => record.dismissedTags.map((key) => ({ key }))),
        ['itemId'],
      ),
    ];
    return new Set(gained.flat().map(({ itemId }) => itemId));
  };
}

function withUuid<Part extends { id: string }>({ id, ...part }: Part): Omit<Part, 'id'> & { uuid: string } {
  return { ...part, uuid: id };
}

async function readDismissed(tx: Tx, itemIds: number[]): Promise<Set<string>> {
  const rows = await tx
    .selectFrom('dismissedTags')
    .innerJoin('tags', 'tags.key', 'dismissedTags.key')
    .select(sql<string>`itemId || ' ' || tags.id`.as('link'))
    .where('itemId', 'in', anyOf(itemIds))
    .execute();
  return new Set(rows.map(({ link }) => link));
}
