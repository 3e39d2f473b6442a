import type { z } from 'zod';
import { canonicalJson, createChecksums } from '../format/checksums';
import { type Records, type Section, SECTIONS } from '../format/records';
import type { BackupDevice } from '../ports';

const WRITE_LENGTH = 256 * 1024;

export interface JsonWriter {
  field(name: string, value: unknown): Promise<void>;
  /** Writes the records that `fill` adds, one a line. */
  section<Name extends Section>(
    name: Name,
    fill: (add: (record: Records[Name]) => Promise<void>) => Promise<void>,
  ): Promise<void>;
  finish(): Promise<void>;
}

/** What it gives to `write` always ends between two records, where JSON allows a line break. */
export function createJsonWriter(
  device: BackupDevice,
  write: (bytes: Uint8Array) => Promise<void>,
): JsonWriter {
  const checksums = createChecksums(device);
  const encoder = new TextEncoder();
  let text = '{';

  async function flush(): Promise<void> {
    const bytes = encoder.encode(text);
    text = '';
    await write(bytes);
  }

  return {
    async field(name, value) {
      text += `\n"${name}":${await checksums.add(name, value)},`;
    },
    async section(name, fill) {
      const schema: z.ZodType = SECTIONS[name];
      let separator = '\n';
      text += `\n"${name}":[`;
      await fill(async (record) => {
        text += separator + (await checksums.add(name, schema.encode(record)));
        separator = ',\n';
        if (text.length >= WRITE_LENGTH) await flush();
      });
      text += '\n],';
    },
    async finish() {
      text += `\n"checksums":${canonicalJson(await checksums.finish())}\n}\n`;
      await flush();
    },
  };
}
