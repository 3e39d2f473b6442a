import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import type { Library } from '../../src/core/db/library';
import { planImport } from '../../src/core/import/plan-import';
import { runImport } from '../../src/core/import/run-import';
import type { FileSource } from '../../src/core/ports';

export const SAMPLES = 'tests/fixtures/import';

export function sample(name: string) {
  return readFileSync(`${SAMPLES}/${name}`);
}

export function exportOf(content: string | Uint8Array): FileSource {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return {
    name: 'export',
    mimeType: null,
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    release: async () => {},
  };
}

export function zipOf(files: Record<string, string | object>) {
  const bytesOf = (file: string | object) => strToU8(typeof file === 'string' ? file : JSON.stringify(file));
  return zipSync(Object.fromEntries(Object.entries(files).map(([name, file]) => [name, bytesOf(file)])));
}

export async function importInto(library: Library, content: string | Uint8Array) {
  const plan = await planImport(library, exportOf(content));
  const report = await runImport(library, plan);
  if (report.failure) throw report.failure;
  return { ...plan, ...report };
}
