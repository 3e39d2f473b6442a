import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { eraseLibrary, openLibrary } from '../../src/core/db/open-library';
import { insertItem } from '../../src/core/items/insert-item';
import { keyStore } from '../../src/platform/key-store';
import { sqlStore } from '../../src/platform/sql';
import { SQL_STORE_CONTRACT } from '../contracts/sql-store';
import { secureStore } from './native/ExpoSecureStore';
import { sqlite } from './native/ExpoSQLite';
import { device } from './support/library';
import { filesIn, folders } from './support/phone';

const TITLE = 'Growing Basil Indoors';

async function saveOneItem() {
  const library = await openLibrary(device);
  const item = { type: 'note', origin: 'manual', title: TITLE, titleSource: 'owner', createdAt: 1 } as const;
  await library.write((tx, changed) => insertItem(tx, changed, item, {}));
  return library;
}

async function readTitles() {
  const library = await openLibrary(device);
  const rows = await library.db.selectFrom('items').select('title').execute();
  await library.close();
  return rows.map(({ title }) => title);
}

describe('the SQL store', () => {
  for (const [name, run] of Object.entries(SQL_STORE_CONTRACT)) test(name, () => run(sqlStore));

  test('keeps the text after a NUL', async () => {
    const db = await sqlStore.open('a.db', 'a'.repeat(64));
    expect((await db.execute('SELECT ? AS text', ['one\0two'])).rows).toEqual([{ text: 'onetwo' }]);
  });

  test('binds a whole number as an integer, as every other platform does', async () => {
    const db = await sqlStore.open('a.db', 'a'.repeat(64));
    const { rows } = await db.execute('SELECT ? / ? AS whole, ? / 2 AS real, ? AS large', [
      7,
      2,
      0.5,
      2 ** 52,
    ]);
    expect(rows).toEqual([{ whole: 3, real: 0.25, large: 2 ** 52 }]);
  });

  test('stores no readable byte', async () => {
    await saveOneItem();
    const stored = filesIn(folders.app).map((path) => readFileSync(path, 'latin1'));
    expect(stored.join().length).toBeGreaterThan(4096);
    expect(stored.filter((bytes) => /Basil|SQLite format|CREATE TABLE/.test(bytes))).toEqual([]);
  });

  test('refuses to start without SQLCipher, and a later build with it starts afresh', async () => {
    sqlite.hasCipher = false;
    await expect(openLibrary(device)).rejects.toMatchObject({ code: 'no-cipher' });
    expect(filesIn(folders.app).filter((path) => readFileSync(path).length > 0)).toEqual([]);

    sqlite.hasCipher = true;
    expect(await readTitles()).toEqual([]);
  });
});

describe('the key store', () => {
  test('makes 256 random bits without Math.random, which stay on this device', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
    expect(await keyStore.read()).toBeNull();
    await keyStore.create();
    const first = await keyStore.read();
    await keyStore.create();
    random.mockRestore();

    expect(first).toMatch(/^[\da-f]{64}$/);
    expect(await keyStore.read()).not.toBe(first);
    expect([...secureStore.entries.values()]).toMatchObject([
      { access: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    ]);
  });

  test('opens the library under a locked screen, and after the store has thrown', async () => {
    await (await saveOneItem()).close();
    Object.assign(secureStore, { isScreenLocked: true, failingReads: 1 });
    expect(await readTitles()).toEqual([TITLE]);
  });

  test('a lost key leaves the library untouched and makes no new key', async () => {
    await (await saveOneItem()).close();
    const file = join(folders.documents, 'SQLite/library.db');
    const before = readFileSync(file);
    secureStore.entries.clear();

    await expect(openLibrary(device)).rejects.toMatchObject({ code: 'key-lost' });
    expect(await keyStore.read()).toBeNull();
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test('erasing deletes every file and replaces the key', async () => {
    await (await saveOneItem()).close();
    const key = await keyStore.read();
    await eraseLibrary(device);
    expect(filesIn(folders.app)).toEqual([]);
    expect(await keyStore.read()).not.toBe(key);
  });
});
