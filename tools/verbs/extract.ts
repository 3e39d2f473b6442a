import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { extractPage } from '../../src/core/extract/extract-page';
import { printLine, readLines } from '../json-lines';

const Job = z.object({
  id: z.union([z.string(), z.number()]),
  file: z.string(),
  url: z.string(),
  contentType: z.string().nullish(),
});

export async function run([jobs]: string[]): Promise<void> {
  for (const { id, file, url, contentType = null } of readLines(jobs, Job)) {
    try {
      const { title, siteName, author, html, wall } = await extractPage({
        bytes: readFileSync(file),
        url,
        contentType,
      });
      printLine({ id, title, siteName, author, html, wall });
    } catch (error) {
      printLine({ id, error: String(error) });
    }
  }
}
