import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { AppError } from '../core/errors';
import type { SqlStore } from '../core/ports';
import { createSqlConnection } from './phone/sql-connection';

// The database itself comes last, so that a rename or removal that was cut short can be run again.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export const sqlStore: SqlStore = {
  async open(name, keyHex) {
    // Without this option, a second open of a name shares the first one's connection and transaction.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    try {
      await unlock(database, keyHex);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return createSqlConnection(database);
  },

  exists: (name) => Promise.resolve(new File(folder(), name).exists),

  async rename(name, newName) {
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(folder(), name + suffix);
      if (file.exists) await file.move(new File(folder(), newName + suffix));
    }
  },

  remove(name) {
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(folder(), name + suffix);
      if (file.exists) file.delete();
    }
    return Promise.resolve();
  },

  list() {
    const names = folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [];
    return Promise.resolve(names.filter((name) => !/-(wal|shm|journal)$/.test(name)));
  },
};

async function unlock(database: SQLiteDatabase, keyHex: string): Promise<void> {
  if (!/^[\da-f]{64}$/i.test(keyHex)) throw new AppError('wrong-key', 'The key is damaged.');

  // Plain SQLite accepts PRAGMA key in silence, and would then store the library as readable text.
  if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new AppError('no-cipher', 'This build of the app cannot encrypt, so it will not store a library.');
  }

  try {
    await database.execAsync(
      `PRAGMA key = "x'${keyHex}'"; SELECT count(*) FROM sqlite_schema;
       PRAGMA temp_store = MEMORY; PRAGMA journal_mode = WAL;`,
    );
  } catch (cause) {
    // iOS reports no error number here, only SQLite's words.
    if (!String(cause).includes('not a database')) throw cause;
    throw new AppError('wrong-key', 'The key does not fit this library.', { cause });
  }
}

/** expo-sqlite names its folder by a path, where expo-file-system wants a URI. */
function folder(): Directory {
  return new Directory(`file://${encodeURI(defaultDatabaseDirectory as string)}`);
}
