import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { addItem, testDevice, testLibrary } from '../../../tests/support/library';
import { createDevice } from '../../../tools/node/device';
import { readItem } from '../items/read-item';
import { eraseLibrary, openLibrary, setLibraryAside } from './open-library';

const storedBytes = (folder) =>
  Buffer.concat(
    readdirSync(folder)
      .sort()
      .map((name) => readFileSync(join(folder, name))),
  );

test('no stored byte shows a title, an address, text or a file', async () => {
  const device = testDevice();
  const library = await testLibrary(device);
  await addItem(library, { title: 'Marmalade', url: 'https://quince.example/', text: 'Seville oranges' });
  await library.files.put(new TextEncoder().encode('Pectin '.repeat(1000)));
  const whileOpen = storedBytes(device.folder);
  await library.close();
  for (const bytes of [whileOpen, storedBytes(device.folder)]) {
    expect(bytes.length).toBeGreaterThan(10_000);
    for (const word of ['Marmalade', 'quince', 'Seville', 'Pectin', 'SQLite format', 'CREATE TABLE']) {
      expect(bytes.includes(word), word).toBe(false);
    }
  }
});

test('reopens with what was saved', async () => {
  const device = testDevice();
  const first = await testLibrary(device);
  const id = await addItem(first, { title: 'Ke\0pt' });
  await first.close();
  expect(await readItem(await testLibrary(device), id)).toMatchObject({
    title: 'Kept',
    uuid: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/),
  });
});

test.each([null, 'ab'.repeat(32)])(
  'with the key %s, a library is left alone and then set aside',
  async (key) => {
    const { folder, ...device } = testDevice();
    await (await testLibrary(device)).close();
    const before = readFileSync(join(folder, 'library.db'));
    const later = createDevice(folder, key);
    await expect(openLibrary(later)).rejects.toMatchObject({ code: 'key-lost' });
    expect(await later.keyStore.read()).toBe(key);

    await setLibraryAside(later);
    await testLibrary(later);
    const setAside = readdirSync(folder).find((name) => /^set-aside-.*library\.db$/.test(name));
    expect(readFileSync(join(folder, setAside)).equals(before)).toBe(true);
  },
);

test('asks a key store that throws again, and never replaces its key', async () => {
  const device = testDevice({ clock: { now: Date.now, after: (_ms, callback) => (callback(), () => {}) } });
  await (await testLibrary(device)).close();
  const create = vi.spyOn(device.keyStore, 'create');
  const read = vi.spyOn(device.keyStore, 'read').mockRejectedValueOnce(new Error('locked'));
  await (await testLibrary(device)).close();
  read.mockRejectedValue(new Error('locked'));
  await expect(openLibrary(device)).rejects.toMatchObject({ code: 'key-store-busy' });
  expect(create).not.toHaveBeenCalled();
});

test('refuses a library from a newer release and leaves it untouched', async () => {
  const device = testDevice();
  const library = await testLibrary(device);
  await sql`PRAGMA user_version = 999`.execute(library.db);
  await library.close();
  const before = storedBytes(device.folder);
  await expect(openLibrary(device)).rejects.toMatchObject({ code: 'newer-library' });
  expect(storedBytes(device.folder).equals(before)).toBe(true);
});

test('erasing leaves no database and another key', async () => {
  const device = testDevice();
  await (await testLibrary(device)).close();
  const key = await device.keyStore.read();
  await eraseLibrary(device);
  expect(readdirSync(device.folder)).toEqual([]);
  expect(await device.keyStore.read()).not.toBe(key);
});

test('a full disk aborts the write with a clear error, announces nothing and leaves no record', async () => {
  const library = await testLibrary();
  const announced = vi.fn();
  library.subscribe(announced);
  await sql`PRAGMA max_page_count = 1`.execute(library.db);
  await expect(addItem(library, { text: 'word '.repeat(100_000) })).rejects.toMatchObject({
    code: 'storage-full',
  });
  expect(await library.db.selectFrom('items').select('id').execute()).toEqual([]);
  expect(announced).not.toHaveBeenCalled();
});

test('a write that fails takes no concurrent write with it', async () => {
  const library = await testLibrary();
  const failing = library.write(async (tx) => {
    await tx.deleteFrom('items').execute();
    throw new Error('no');
  });
  const [, kept] = await Promise.allSettled([failing, addItem(library)]);
  expect(await readItem(library, kept.value)).not.toBeNull();
});

test('opening writes nothing, so that it also works on a full disk', async () => {
  const device = testDevice();
  await (await testLibrary(device)).close();
  await testLibrary(device);
  const logs = readdirSync(device.folder).filter((name) => name.endsWith('-wal'));
  expect(logs.map((name) => readFileSync(join(device.folder, name)).length)).toEqual([0, 0]);
});
