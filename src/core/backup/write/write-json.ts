import { toBase64 } from '@exodus/bytes/base64.js';
import type { Library } from '../../db/library';
import type { Item } from '../../db/schema';
import { hasCode } from '../../errors';
import { CHUNK_BYTES } from '../../files/file-store';
import { readPreferences } from '../../preferences/preferences';
import { groupBy, inBatches } from '../batches';
import { FORMAT_NAME } from '../detect';
import {
  filesOf,
  FORMAT_VERSION,
  Header,
  type ItemRecord,
  Prefs,
  type Records,
  type Section,
} from '../format/records';
import type { BackupDevice } from '../ports';
import { startStage, type Task } from '../task';
import { createJsonWriter } from './json-writer';
import { type Row, type Snapshot, type Table, withSnapshot } from './snapshot';

const PIECE_BYTES = CHUNK_BYTES / 32;
const WORDS_A_STEP = 10_000;
/** Only for showing progress. */
const TYPICAL_ITEM_BYTES = 20_000;

type Attachments = Pick<
  ItemRecord,
  'contentHtml' | 'contentText' | 'addresses' | 'dismissedTags' | 'pictures'
>;

/** Streams the library, as it is at this moment, as the JSON of docs/backup-format.md. */
export function writeJson(
  library: Library,
  device: BackupDevice,
  write: (bytes: Uint8Array) => Promise<void>,
  { includesFiles, ...task }: Task & { includesFiles: boolean },
): Promise<void> {
  return withSnapshot(library, async (snapshot) => {
    const out = createJsonWriter(device, write);
    const { counts } = snapshot;
    const fileBytes = includesFiles ? await library.files.usedBytes() : 0;
    const step = startStage(task, 'writing', counts.items * TYPICAL_ITEM_BYTES + fileBytes);
    let doneBytes = 0;

    /** Leaves out the rows for which there is no record. */
    const copy = <Name extends Section & Table>(
      name: Name,
      recordOf: (row: Row<Name>) => Records[Name] | null,
    ): Promise<void> =>
      out.section(name, async (add) => {
        for await (const rows of snapshot.pages(name)) {
          for (const record of rows.map(recordOf)) if (record) await add(record);
          await step(doneBytes);
        }
      });

    const createdAt = library.clock.now();
    const header: Header = {
      $format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt,
      includesFiles,
      counts,
    };
    for (const [name, value] of Object.entries(Header.encode(header))) await out.field(name, value);
    await out.field('prefs', Prefs.parse(await readPreferences(library)));

    const collectionIds = await readUuids(snapshot, 'collections');
    const tagIds = await readUuids(snapshot, 'tags');
    await copy('collections', (row) => ({
      ...row,
      id: row.uuid,
      parentId: collectionIds.get(row.parentId) ?? null,
    }));
    await copy('tags', (row) => ({ ...row, id: row.uuid }));

    const itemIds = new Map<number | null, string>();
    const paths = new Set<string>();
    await out.section('items', async (add) => {
      for await (const item of readItems(snapshot)) {
        itemIds.set(item.id, item.uuid);
        if (includesFiles) for (const path of filesOf(item)) paths.add(path);
        await add({ ...item, id: item.uuid, collectionId: collectionIds.get(item.collectionId) ?? null });
        await step((doneBytes += TYPICAL_ITEM_BYTES));
      }
    });

    const ofItem = <Child extends { itemId: number }>(
      row: Child,
    ): (Omit<Child, 'itemId'> & { itemId: string }) | null => {
      const itemId = itemIds.get(row.itemId);
      return itemId === undefined ? null : { ...row, itemId };
    };
    await copy('itemTags', (row) => ofItem({ ...row, tagId: tagIds.get(row.tagId) ?? '' }));
    await copy('highlights', (row) => ofItem({ ...row, id: row.uuid }));
    await copy('notes', (row) => ofItem({ ...row, id: row.uuid }));
    await copy('aiSettings', ofItem);
    await copy('readingEvents', (row) => ({ ...row, id: row.uuid, itemId: itemIds.get(row.itemId) ?? null }));

    await out.section('files', async (add) => {
      for (const path of paths) {
        for await (const { bytes, ...piece } of readPieces(library, path)) {
          await add({ ...piece, path, base64: toBase64(bytes) });
          await step((doneBytes += bytes.length));
        }
      }
    });
    await out.finish();
  });
}

async function readUuids(
  snapshot: Snapshot,
  table: 'collections' | 'tags',
): Promise<Map<number | null, string>> {
  const uuids = new Map<number | null, string>();
  for await (const rows of snapshot.pages(table)) for (const { id, uuid } of rows) uuids.set(id, uuid);
  return uuids;
}

async function* readItems(snapshot: Snapshot): AsyncGenerator<Item & Attachments> {
  for await (const page of snapshot.pages('items')) {
    const kept = page.filter((item) => item.deletedAt === null);
    for await (const items of inBatches(kept, (item) => (item.wordCount ?? 0) / WORDS_A_STEP)) {
      const range = [items[0]?.id ?? 0, items.at(-1)?.id ?? 0] as const;
      const bodies = groupBy(await snapshot.rows('bodies', ...range), 'itemId');
      const addresses = groupBy(await snapshot.rows('addresses', ...range), 'itemId');
      const dismissedTags = groupBy(await snapshot.rows('dismissedTags', ...range), 'itemId');
      const pictures = groupBy(await snapshot.rows('pictures', ...range), 'itemId');
      for (const item of items) {
        const body = bodies.get(item.id)?.[0];
        yield {
          ...item,
          contentHtml: body?.html ?? null,
          contentText: body?.text ?? null,
          addresses: addresses.get(item.id)?.map(({ key }) => key) ?? [],
          dismissedTags: dismissedTags.get(item.id)?.map(({ key }) => key) ?? [],
          pictures: pictures.get(item.id) ?? [],
        };
      }
    }
  }
}

async function* readPieces(
  { files }: Library,
  path: string,
): AsyncGenerator<{ sizeBytes: number; offset: number; bytes: Uint8Array }> {
  // A file that is lost already must not stand between the owner and a backup of everything else.
  const sizeBytes = await files.sizeOf(path).catch((error: unknown) => {
    if (!hasCode(error, 'file-missing')) throw error;
  });
  if (sizeBytes === undefined) return;
  if (sizeBytes === 0) yield { sizeBytes, offset: 0, bytes: new Uint8Array() };
  let chunkStart = 0;
  for await (const chunk of files.chunks(path)) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES)
      yield { sizeBytes, offset: chunkStart + at, bytes: chunk.subarray(at, at + PIECE_BYTES) };
    chunkStart += chunk.length;
  }
}
