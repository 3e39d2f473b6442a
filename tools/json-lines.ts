import { readFileSync } from 'node:fs';
import type { z } from 'zod';

/** Reads one JSON object a line. A bad line is reported on standard output and passed over. */
export function readLines<Row>(file: string | undefined, schema: z.ZodType<Row>): Row[] {
  if (!file) throw new Error('A file name is missing.');
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      try {
        return [schema.parse(JSON.parse(line))];
      } catch (error) {
        printLine({ line: index + 1, error: String(error) });
        return [];
      }
    });
}

export function printLine(row: object): void {
  console.log(JSON.stringify(row));
}
