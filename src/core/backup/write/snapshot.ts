import { type Selectable, sql } from 'kysely';
import type { Library, Tx } from '../../db/library';
import type { Schema } from '../../db/schema';
import { emptyCache } from '../batches';
import type { Header } from '../format/records';

const IDS_A_PAGE = 100;

/** The tables that a backup holds, each with the integer column by which it is read. */
export const SNAPSHOT_KEYS = {
  collections: 'id',
  tags: 'id',
  items: 'id',
  bodies: 'itemId',
  addresses: 'itemId',
  dismissedTags: 'itemId',
  pictures: 'itemId',
  itemTags: 'itemId',
  highlights: 'id',
  notes: 'id',
  aiSettings: 'itemId',
  readingEvents: 'id',
} as const satisfies { [Name in keyof Schema]?: keyof Schema[Name] };

export type Table = keyof typeof SNAPSHOT_KEYS;
export type Row<Name extends Table> = Selectable<Schema[Name]>;

export interface Snapshot {
  counts: Header['counts'];
  /** The rows whose key is from `first` to `last`. */
  rows<Name extends Table>(table: Name, first: number, last: number): Promise<Row<Name>[]>;
  pages<Name extends Table>(table: Name): AsyncGenerator<Row<Name>[]>;
}

const TABLES = Object.keys(SNAPSHOT_KEYS) as Table[];
const EVENTS = { INSERT: ['new'], UPDATE: ['old', 'new'], DELETE: ['old'] };
let snapshotsTaken = 0;

/**
 * Lets `work` read the library as it is now, for as long as it takes, while the app goes on writing.
 * A long transaction would hold the only connection, and a browser cannot open a second. So temporary
 * triggers put rows aside just before their first change, and no file is deleted meanwhile.
 */
export function withSnapshot<Result>(
  library: Library,
  work: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const prefix = `snapshot${++snapshotsTaken}_`;

  async function rows<Name extends Table>(table: Name, first: number, last: number): Promise<Row<Name>[]> {
    const key = sql.raw(SNAPSHOT_KEYS[table]);
    const inRange = sql`${key} BETWEEN ${first} AND ${last}`;
    const result = await sql<Row<Name>>`
      SELECT * FROM ${sql.table(table)} WHERE ${inRange} AND ${key} NOT IN ${sql.table(`${prefix}${table}_changed`)}
      UNION ALL SELECT * FROM ${sql.table(prefix + table)} WHERE ${inRange} ORDER BY ${key}`.execute(
      library.db,
    );
    return result.rows;
  }

  return library.files.whileKeepingAll(async () => {
    const { counts, lastKeys } = await library.write(async (tx) => {
      await runAll(tx, (table) => startWatching(table, prefix + table));
      return { counts: await readCounts(tx), lastKeys: await readLastKeys(tx) };
    });
    try {
      return await work({
        counts,
        rows,
        async *pages(table) {
          for (let first = 1; first <= lastKeys[table]; first += IDS_A_PAGE) {
            yield await rows(table, first, Math.min(first + IDS_A_PAGE - 1, lastKeys[table]));
            await emptyCache(library);
          }
        },
      });
    } finally {
      await library.write((tx) => runAll(tx, (table) => stopWatching(prefix + table)));
    }
  });
}

/** A new row with an id of its own needs no trigger: it comes after the last key. */
function startWatching(table: Table, aside: string): string[] {
  const key = SNAPSHOT_KEYS[table];
  const putAside = (row: string): string => {
    const isFirstChange = `${row}.${key} NOT IN ${aside}_changed`;
    return `INSERT INTO ${aside} SELECT * FROM ${table} WHERE ${key} = ${row}.${key} AND ${isFirstChange};
            INSERT INTO ${aside}_changed SELECT ${row}.${key} WHERE ${isFirstChange};`;
  };
  return [
    `CREATE TEMP TABLE ${aside} AS SELECT * FROM ${table} WHERE false`,
    `CREATE INDEX temp.${aside}_key ON ${aside} (${key})`,
    `CREATE TEMP TABLE ${aside}_changed (key INTEGER PRIMARY KEY)`,
    ...Object.entries(EVENTS).map(
      ([event, rows]) =>
        `CREATE TEMP TRIGGER ${aside}_${event} BEFORE ${event} ON main.${table}
         BEGIN ${rows.map(putAside).join('')} END`,
    ),
  ];
}

function stopWatching(aside: string): string[] {
  const triggers = Object.keys(EVENTS).map((event) => `DROP TRIGGER ${aside}_${event}`);
  return [...triggers, `DROP TABLE ${aside}`, `DROP TABLE ${aside}_changed`];
}

async function runAll(tx: Tx, statementsFor: (table: Table) => string[]): Promise<void> {
  for (const statement of TABLES.flatMap(statementsFor)) await sql.raw(statement).execute(tx);
}

async function readCounts(tx: Tx): Promise<Header['counts']> {
  const { rows } = await sql`
    WITH deleted AS (SELECT id FROM items WHERE deletedAt IS NOT NULL)
    SELECT (SELECT count(*) FROM items) - (SELECT count(*) FROM deleted) AS items,
      (SELECT count(*) FROM collections) AS collections, (SELECT count(*) FROM tags) AS tags,
      (SELECT count(*) FROM highlights WHERE itemId NOT IN deleted) AS highlights`.execute(tx);
  return rows[0] as Header['counts'];
}

async function readLastKeys(tx: Tx): Promise<Record<Table, number>> {
  const columns = TABLES.map(
    (table) => `coalesce((SELECT max(${SNAPSHOT_KEYS[table]}) FROM ${table}), 0) AS ${table}`,
  );
  const { rows } = await sql.raw(`SELECT ${columns.join()}`).execute(tx);
  return rows[0] as Record<Table, number>;
}
