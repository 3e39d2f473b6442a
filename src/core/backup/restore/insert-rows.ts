import { CompiledQuery, type Insertable, type Selectable } from 'kysely';
import type { Tx } from '../../db/library';
import type { Schema } from '../../db/schema';

/** SQLite allows 32,766. */
const MAX_PARAMETERS = 10_000;

/**
 * Inserts any number of rows that have the same columns, and gives `returning` of those that changed
 * something. The SQL is put together here because Kysely spends microseconds on each value.
 */
export async function insertRows<
  Table extends keyof Schema,
  Column extends keyof Selectable<Schema[Table]> & string,
>(
  tx: Tx,
  table: Table,
  rows: readonly Insertable<Schema[Table]>[],
  returning: Column[],
  onConflict = 'DO NOTHING',
): Promise<Pick<Selectable<Schema[Table]>, Column>[]> {
  const columns = Object.keys(rows[0] ?? {});
  const rowsAStep = Math.floor(MAX_PARAMETERS / columns.length);
  const slots = `(${columns.map(() => '?').join()})`;
  const changed: Pick<Selectable<Schema[Table]>, Column>[] = [];
  for (let start = 0; start < rows.length; start += rowsAStep) {
    const some = rows.slice(start, start + rowsAStep) as Record<string, unknown>[];
    const statement = `INSERT INTO ${table} (${columns.join()}) VALUES ${some.map(() => slots).join()}
      ON CONFLICT ${onConflict} RETURNING ${returning.join()}`;
    const parameters = some.flatMap((row) => columns.map((column) => row[column]));
    changed.push(
      ...(await tx.executeQuery<(typeof changed)[number]>(CompiledQuery.raw(statement, parameters))).rows,
    );
  }
  return changed;
}
