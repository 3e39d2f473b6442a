// wa-sqlite's own conversions cut text at a NUL, turn an empty blob into NULL, and bind whole
// numbers past 32 bits, such as times, as floats.
import { SQLITE_BLOB, SQLITE_OK, SQLITE_TEXT } from '@journeyapps/wa-sqlite';
import type { SqlValue } from '../../core/ports';

type BindBytes = (statement: number, index: number, address: number, length: number, free: number) => number;

export interface WasmModule {
  HEAPU8: Uint8Array;
  ccall(name: string, returns: string, types: string[], values: unknown[]): number;
  _getSqliteFree(): number;
  _sqlite3_malloc(size: number): number;
  _sqlite3_bind_blob: BindBytes;
  _sqlite3_bind_text: BindBytes;
}

export interface Wasm {
  module: WasmModule;
  sqlite: SQLiteAPI;
}

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

export function bindValue({ module, sqlite }: Wasm, statement: number, index: number, value: SqlValue): void {
  if (value === null || typeof value === 'number') {
    sqlite.bind(statement, index, value !== null && Number.isSafeInteger(value) ? BigInt(value) : value);
    return;
  }
  const isText = typeof value === 'string';
  const bytes = isText ? encoder.encode(value) : value;
  const address = module._sqlite3_malloc(bytes.length + 1);
  if (!address) throw new Error('out of memory');
  module.HEAPU8.set(bytes, address);
  const bind = isText ? module._sqlite3_bind_text : module._sqlite3_bind_blob;
  if (bind(statement, index, address, bytes.length, module._getSqliteFree()) !== SQLITE_OK) {
    throw new Error(`Parameter ${index} could not be bound.`);
  }
}

export function readRow({ sqlite }: Wasm, statement: number): SqlValue[] {
  return Array.from({ length: sqlite.data_count(statement) }, (_, column) => {
    const type = sqlite.column_type(statement, column);
    if (type === SQLITE_TEXT) return decoder.decode(sqlite.column_blob(statement, column));
    if (type === SQLITE_BLOB) return sqlite.column_blob(statement, column).slice();
    const value = sqlite.column(statement, column);
    return value === null ? null : Number(value);
  });
}
