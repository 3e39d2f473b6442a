import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { parseHTML } from 'linkedom';
import { expect, test } from 'vitest';
import { importInto, sample } from '../../../tests/support/importing';
import { addItem, testLibrary } from '../../../tests/support/library';
import { readAllItems } from '../../../tools/node/read-back';
import { createCollection } from '../collections/collections';
import type { Library } from '../db/library';
import { deleteItems } from '../items/delete-items';
import { readFetchBacklog } from '../links/pending-links';
import { tidyLine } from '../names';
import { findOrCreateTag } from '../tags/tags';
import { exportBookmarks } from './export-bookmarks';
import { exportCsv } from './export-csv';
import type { ExportedItem } from './exported-items';

function memorySink() {
  const sink = {
    text: '',
    state: 'open',
    write: async (bytes: Uint8Array) => void (sink.text += Buffer.from(bytes).toString()),
    finish: async () => Boolean((sink.state = 'finished')),
    abort: async () => void (sink.state = 'aborted'),
  };
  return sink;
}

async function exported(library: Library, write: typeof exportCsv) {
  const sink = memorySink();
  await write(library, sink);
  return sink.text;
}

const AWKWARD = [...`,/\\"';|=+-@<>& aé茶ש🌱`, '&amp;', '<DT>', '<!--', '-->'];
const text = (...more: string[]) =>
  fc
    .string({ unit: fc.constantFrom(...AWKWARD, ...more), minLength: 1, maxLength: 7 })
    .map((text) => text.trim() || 'x');
const name = fc.oneof(
  text().map(tidyLine),
  text().map(tidyLine),
  fc.constantFrom('Unsorted', 'linkding:archived'),
);
const paragraphs = text('\n', '[linkding-notes]a[/linkding-notes]');
const flag = fc.constantFrom(0 as const, 1 as const);
const time = fc.integer({ min: Date.UTC(1995, 0), max: Date.UTC(2060, 0) });
const highlight = fc.record({
  text: paragraphs,
  comment: fc.option(paragraphs),
  color: fc.constantFrom(...(['yellow', 'green', 'blue', 'pink', 'purple'] as const)),
  createdAt: time.map(toSecond),
});
const contents = fc.record({
  collections: fc.uniqueArray(fc.record({ name, parent: fc.nat() }), { selector: ({ name }) => name }),
  links: fc.array(
    fc.record({
      fields: fc.record({ title: name, createdAt: time, archived: flag, favorite: flag }),
      query: text(),
      collection: fc.nat(),
      tags: fc.array(name, { maxLength: 4 }),
      note: fc.option(paragraphs),
      highlights: fc.array(highlight, { maxLength: 2 }),
    }),
    { minLength: 5 },
  ),
});

async function libraryOf({ collections, links }: typeof contents extends fc.Arbitrary<infer T> ? T : never) {
  const library = await testLibrary();
  const ids: (number | null)[] = [null];
  for (const { name, parent } of collections)
    ids.push(await createCollection(library, name, ids[parent % ids.length]));
  for (const [n, { fields, query, collection, tags, note, highlights }] of links.entries()) {
    const tagIds = await Promise.all(tags.map((tag) => findOrCreateTag(library, tag)));
    const url = `https://example.org/${n}?${query}`;
    const itemId = await addItem(library, {
      ...fields,
      url,
      tagIds,
      collectionId: ids[collection % ids.length],
    });
    if (note)
      await library.db
        .insertInto('notes')
        .values({ itemId, body: note, createdAt: 1, updatedAt: 1 })
        .execute();
    for (const values of highlights)
      await library.db
        .insertInto('highlights')
        .values({ itemId, ...values })
        .execute();
  }
  return library;
}

function toSecond(time: number) {
  return time - (time % 1000);
}

function heldByCsv({ url, title, tags, folders, createdAt, archived }: ExportedItem) {
  return { url, title, tags, folders: folders.map(({ name }) => name), createdAt, archived };
}

function heldByBookmarks(item: ExportedItem) {
  const { favorite, notes, highlights } = item;
  return { ...heldByCsv(item), createdAt: toSecond(item.createdAt), favorite, notes, highlights };
}

test.each([
  ['CSV', exportCsv, heldByCsv],
  ['bookmarks file', exportBookmarks, heldByBookmarks],
])('the %s imports back with everything that it holds', async (_, write, held) => {
  const summary = async (library: Library) =>
    Object.fromEntries((await readAllItems(library)).map((item) => [item.url, held(item)]));
  await fc.assert(
    fc.asyncProperty(contents, async (content) => {
      const [original, copy] = [await libraryOf(content), await testLibrary()];
      expect(await importInto(copy, await exported(original, write))).toMatchObject({
        imported: content.links.length,
      });
      expect(await summary(copy)).toEqual(await summary(original));
      await Promise.all([original.close(), copy.close()]);
    }),
    { seed: 6, numRuns: 15 },
  );
});

test('CSV rows without an address come back as items of their type, once', async () => {
  const [original, copy] = [await testLibrary(), await testLibrary()];
  const collectionId = await createCollection(original, 'Home');
  const tagIds = [await findOrCreateTag(original, 'garden')];
  for (const [n, type] of (['note', 'text', 'code', 'image', 'memo'] as const).entries())
    await addItem(original, { type, title: `<b> ${type}`, createdAt: 1e12 + n, collectionId, tagIds });
  const summary = async (library: Library) =>
    (await readAllItems(library)).map((item) => ({ ...heldByCsv(item), type: item.type }));

  const csv = await exported(original, exportCsv);
  expect(await importInto(copy, csv)).toMatchObject({ imported: 5, skipped: [] });
  expect(await summary(copy)).toEqual(await summary(original));
  expect(await copy.db.selectFrom('notes').select('body').execute()).toEqual([{ body: '<b> note' }]);
  expect(await copy.db.selectFrom('bodies').select('text').execute()).toEqual([{ text: '<b> text\n' }]);
  expect(await readFetchBacklog(copy)).toMatchObject({ waiting: 0 });
  for (const library of [original, copy])
    expect(await importInto(library, csv)).toMatchObject({ imported: 0, duplicates: 5 });
});

test('the CSV has the seven columns and a row for each item, and no cell is a formula', async () => {
  const library = await testLibrary();
  const collectionId = await createCollection(library, 'CI/CD', await createCollection(library, '+Work'));
  const tagIds = [await findOrCreateTag(library, '@home'), await findOrCreateTag(library, 'hot, dark')];
  await addItem(library, {
    title: '=1+1',
    url: 'https://example.org/',
    createdAt: 1e12,
    collectionId,
    tagIds,
  });
  await addItem(library, { title: 'Café "list"', type: 'note', createdAt: 0, archived: 1 });
  await deleteItems(library, [await addItem(library)]);

  const csv = await exported(library, exportCsv);
  expect(csv).toMatch(/^\ufefftitle,url,type,tags,collection,createdAt,archived\r\n/);
  expect(parse(csv, { from_line: 2 })).toEqual([
    [
      "'=1+1",
      'https://example.org/',
      'article',
      "'@home,hot\\, dark",
      "'+Work/CI\\/CD",
      '2001-09-09T01:46:40.000Z',
      'false',
    ],
    ['Café "list"', '', 'note', '', '', '1970-01-01T00:00:00.000Z', 'true'],
  ]);
});

test('the bookmarks file has links only, each folder once, and the owner’s text as text', async () => {
  const library = await testLibrary();
  await importInto(library, sample('15-chrome-html-same-folder-names.html'));
  await addItem(library, { title: '<script>alert(1)</script>', url: 'https://example.org/"><script>' });
  await addItem(library, { type: 'note' });

  const html = await exported(library, exportBookmarks);
  const texts = (selector: string) =>
    [...parseHTML(html).document.querySelectorAll(selector)].map((node) => node.textContent);
  expect(texts('h3')).toEqual(['Cycling', 'Shops', 'Music', 'Shops']);
  expect(texts('a')).toHaveLength(7);
  expect(texts('script')).toEqual([]);
  expect(html.match(/<\/DL>/g)).toHaveLength(5);
});

test('a cancelled export leaves no file', async () => {
  const library = await testLibrary();
  await addItem(library);
  const [sink, stopper] = [memorySink(), new AbortController()];
  const exporting = exportCsv(library, sink, { signal: stopper.signal, onProgress: () => stopper.abort() });
  await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
  expect(sink.state).toBe('aborted');
});
