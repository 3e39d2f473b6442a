import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { SqlConnection, SqlResult, SqlRow, SqlValue } from '../../core/ports';

const MAX_PREPARED_STATEMENTS = 64;

/**
 * Keeps recent statements prepared. Each native call is a trip to another thread: expo-sqlite's
 * shorthands take three for a write and five for a read, and a prepared statement takes one and three.
 */
export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  /** The least recently used comes first. */
  const prepared = new Map<string, SQLiteStatement>();

  async function discard(sql: string): Promise<void> {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    // Finalizing frees the statement and then repeats its last error, which the caller has already had.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function prepare(sql: string): Promise<SQLiteStatement> {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.delete(sql);
    prepared.set(sql, statement);
    const [oldest = sql] = prepared.keys();
    if (prepared.size > MAX_PREPARED_STATEMENTS) await discard(oldest);
    return statement;
  }

  return {
    async execute(sql, parameters = []) {
      // This pragma frees a page for each row without columns, and expo-sqlite stops at the first such row.
      if (/^\s*pragma\s+incremental_vacuum/i.test(sql)) {
        await database.execAsync(sql);
        return { rows: [], changes: 0 };
      }

      const statement = await prepare(sql);
      try {
        return await run(statement, sql, parameters);
      } catch (error) {
        await discard(sql);
        throw error;
      }
    },

    async close() {
      for (const sql of [...prepared.keys()]) await discard(sql);
      await database.closeAsync();
    },
  };
}

async function run(
  statement: SQLiteStatement,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlResult> {
  const result = await statement.executeAsync<SqlRow>(parameters.map(forBinding) as SQLiteBindValue[]);
  const rows = await result.getAllAsync();
  if (rows.length === 0) return { rows, changes: result.changes };
  // The count is taken at the first row, when SQLite still reports that of the statement before.
  return { rows, changes: /\breturning\b/i.test(sql) ? rows.length : 0 };
}

function forBinding(value: SqlValue): SqlValue | bigint {
  // iOS would drop everything after a NUL.
  if (typeof value === 'string') return value.replaceAll('\0', '');
  // Android's converter is a library that Gradle downloads, and is not known to keep to a view's bounds.
  if (value instanceof Uint8Array) return value.length < value.buffer.byteLength ? value.slice() : value;
  // iOS binds every number as a real, and a bigint as an integer. Android needs no such help.
  const isWhole = typeof value === 'number' && Number.isSafeInteger(value);
  return isWhole && Platform.OS === 'ios' ? BigInt(value) : value;
}
