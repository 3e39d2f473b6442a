import { type RawBuilder, sql } from 'kysely';

/**
 * Any number of values as one table with the columns `key` (the index) and `value`. It takes one
 * bound parameter and one statement, where a phone pays three native calls for each statement.
 */
export function jsonRows(values: readonly unknown[]): RawBuilder<unknown> {
  const json = JSON.stringify(values);
  return sql`json_each(${json.includes('\\u0000') ? JSON.stringify(values, withoutNul) : json})`;
}

/** The right side of an `in`, for any number of values. */
export function anyOf<Value extends number | string>(values: readonly Value[]): RawBuilder<Value> {
  return sql`(SELECT value FROM ${jsonRows(values)})`;
}

function withoutNul(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}
