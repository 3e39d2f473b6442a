import { toHex } from '@exodus/bytes/hex.js';
import type { BackupDevice } from '../ports';

/** Part of the format. */
const BLOCK_LENGTH = 65_536;

export interface ChecksumMaker {
  /** Counts a value towards its field's checksum, and gives its canonical JSON. */
  add(field: string, value: unknown): Promise<string>;
  finish(): Promise<Record<string, string>>;
}

/** Checksums of what each field means and not of how it is laid out, so they survive re-indenting. */
export function createChecksums({ sha256 }: BackupDevice): ChecksumMaker {
  const encoder = new TextEncoder();
  const sums = new Map<string, string>();
  let current = '';
  let block = '';
  let buffer = new Uint8Array();

  async function closeBlock(): Promise<void> {
    if (block === '') return;
    const text = (sums.get(current) ?? '') + block;
    if (buffer.length < text.length * 3) buffer = new Uint8Array(text.length * 3);
    sums.set(current, toHex(await sha256(buffer.subarray(0, encoder.encodeInto(text, buffer).written))));
    block = '';
  }

  return {
    async add(field, value) {
      if (field !== current || block.length >= BLOCK_LENGTH) await closeBlock();
      const json = canonicalJson(value);
      current = field;
      block += json;
      return json;
    },
    async finish() {
      await closeBlock();
      return Object.fromEntries(sums);
    },
  };
}

/** JSON with sorted keys and no spaces, as in RFC 8785. */
export function canonicalJson(value: unknown): string {
  const keys = new Set<string>();
  for (const waiting = [value]; waiting.length > 0;) {
    const next = waiting.pop();
    if (typeof next !== 'object' || next === null) continue;
    if (!Array.isArray(next)) for (const key in next) keys.add(key);
    for (const inner of Object.values(next)) if (typeof inner === 'object' && inner) waiting.push(inner);
  }
  return JSON.stringify(value, [...keys].sort());
}
