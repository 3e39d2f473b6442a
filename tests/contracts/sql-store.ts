// What core expects of every SqlStore. Each case needs an empty store, and no particular test runner.
import assert from 'node:assert/strict';
import type { PortableSqlStore } from '../../src/core/backup/ports';
import type { SqlStore } from '../../src/core/ports';

const KEY = '0123456789abcdef'.repeat(4);
const OTHER_KEY = 'f'.repeat(64);

async function createWithNote(store: SqlStore, name: string, note: string) {
  const db = await store.open(name, KEY);
  await db.execute('CREATE TABLE notes (body TEXT UNIQUE)');
  await db.execute('INSERT INTO notes VALUES (?)', [note]);
  return db;
}

async function readNotes(store: SqlStore, name: string) {
  const db = await store.open(name, KEY);
  const { rows } = await db.execute('SELECT body FROM notes');
  await db.close();
  return rows.map((row) => row.body).join();
}

export const SQL_STORE_CONTRACT: Record<string, (store: PortableSqlStore) => Promise<void>> = {
  async 'gives back every kind of value'(store) {
    const db = await store.open('a.db', KEY);
    for (const value of [null, 0, -7, 1.5, 1_799_235_020_123, '', 'naïve שלום 読む 🌿']) {
      assert.equal((await db.execute('SELECT ? AS value', [value])).rows[0]?.value, value);
    }
    const view = Uint8Array.of(9, 0, 255, 1, 9).subarray(1, 4);
    for (const bytes of [view, new Uint8Array()]) {
      const { value } = (await db.execute('SELECT ? AS value', [bytes])).rows[0]!;
      assert.ok(ArrayBuffer.isView(value));
      assert.deepEqual([...value], [...bytes]);
    }
    assert.equal(view.length, 3, 'the caller keeps its bytes');
    await db.close();
  },

  async 'counts changed rows, also when they are returned'(store) {
    const db = await createWithNote(store, 'a.db', 'one');
    assert.equal((await db.execute(`INSERT INTO notes VALUES ('two'), ('three')`)).changes, 2);
    assert.equal((await db.execute(`DELETE FROM notes WHERE body = 'four'`)).changes, 0);
    const { rows, changes } = await db.execute(`DELETE FROM notes WHERE body LIKE 't%' RETURNING body`);
    assert.deepEqual([rows.length, changes], [2, 2]);
    await db.close();
  },

  async "rejects with SQLite's message, and goes on working"(store) {
    const db = await createWithNote(store, 'a.db', 'one');
    await assert.rejects(db.execute('SELECT * FROM missing'), /no such table/);
    await assert.rejects(db.execute('INSERT INTO notes VALUES (?)', ['one']), /UNIQUE constraint/);
    await db.execute('INSERT INTO notes VALUES (?)', ['two']);
    await db.close();
    assert.equal(await readNotes(store, 'a.db'), 'one,two');
  },

  async 'keeps what was committed and nothing else'(store) {
    const db = await createWithNote(store, 'a.db', 'kept');
    assert.equal((await db.execute('PRAGMA journal_mode')).rows[0]?.journal_mode, 'wal');
    await db.execute('BEGIN');
    await db.execute(`INSERT INTO notes VALUES ('dropped')`);
    await db.close();
    assert.equal(await readNotes(store, 'a.db'), 'kept');
  },

  async 'repeats a statement after the schema has changed'(store) {
    const db = await createWithNote(store, 'a.db', 'one');
    await db.execute('SELECT * FROM notes');
    await db.execute('ALTER TABLE notes ADD COLUMN stars INTEGER DEFAULT 3');
    assert.equal((await db.execute('SELECT * FROM notes')).rows[0]?.stars, 3);
    await db.close();
  },

  async 'has full-text search and JSON'(store) {
    const db = await store.open('a.db', KEY);
    await db.execute(`CREATE VIRTUAL TABLE words USING fts5(body, content='', contentless_delete=1)`);
    await db.execute('INSERT INTO words (rowid, body) SELECT key, value FROM json_each(?)', [
      '["mint","basil"]',
    ]);
    assert.equal((await db.execute(`SELECT rowid AS id FROM words('bas*')`)).rows[0]?.id, 1);
    await db.close();
  },

  async 'refuses the wrong key and leaves the database as it was'(store) {
    await (await createWithNote(store, 'a.db', 'kept')).close();
    await assert.rejects(store.open('a.db', OTHER_KEY), { code: 'wrong-key' });
    assert.equal(await readNotes(store, 'a.db'), 'kept');
  },

  async 'carries a database under a passphrase as one file'(store) {
    const passphrase = `it's "café" 🌿; --`;
    const db = await store.openWithPassphrase('a.db', passphrase);
    await db.execute(`CREATE TABLE notes AS SELECT 'carried' AS body`);
    await db.close();

    const source = await store.readFile('a.db');
    const bytes = await source.read(0, source.sizeBytes);
    await source.release();
    assert.doesNotMatch(String.fromCharCode(...bytes), /carried|SQLite/);
    const sink = await store.writeFile('b.db');
    await sink.write(bytes.subarray(0, 100));
    await sink.write(bytes.subarray(100));
    await sink.finish();

    await assert.rejects(store.openWithPassphrase('b.db', 'another'), { code: 'wrong-key' });
    const copy = await store.openWithPassphrase('b.db', passphrase);
    assert.equal((await copy.execute('SELECT body FROM notes')).rows[0]?.body, 'carried');
    await copy.close();
  },

  async 'keeps several databases open, and lists, renames and removes them'(store) {
    assert.equal(await store.exists('a.db'), false);
    const both = [
      await createWithNote(store, 'a.db', 'first'),
      await createWithNote(store, 'b.db', 'second'),
    ];
    assert.equal((await store.list()).sort().join(), 'a.db,b.db');
    for (const db of both) await db.close();

    await store.rename('a.db', 'c.db');
    await store.remove('b.db');
    await store.remove('missing.db');
    assert.equal((await store.list()).join(), 'c.db');
    assert.deepEqual([await store.exists('a.db'), await store.exists('c.db')], [false, true]);
    assert.equal(await readNotes(store, 'c.db'), 'first');

    await (await createWithNote(store, 'b.db', 'anew')).close();
    assert.equal(await readNotes(store, 'b.db'), 'anew');
  },
};
