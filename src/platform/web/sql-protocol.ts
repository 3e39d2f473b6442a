import type { SqlValue } from '../../core/ports';

export type SqlCall =
  | { kind: 'open'; name: string; keyHex: string }
  | { kind: 'execute'; sql: string; parameters: readonly SqlValue[] }
  | { kind: 'close' };

/** Rows cross as arrays, which are copied several times faster than objects. */
export interface SqlTable {
  columns: string[];
  rows: SqlValue[][];
  changes: number;
}

/** The worker answers each call once, in order. `code` is set for an AppError. */
export type SqlAnswer = { table?: SqlTable } | { failure: { message: string; code?: string } };
