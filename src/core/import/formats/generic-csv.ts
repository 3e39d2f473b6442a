import { z } from 'zod';
import { tagList, Text } from '../entry';
import type { CsvFormat } from '../read/csv';

/** The layout that Raindrop accepts, which most converters therefore write. */
export const genericCsv: CsvFormat = {
  id: 'generic-csv',
  label: 'CSV',
  signs: [],
  Row: z
    .object({ url: Text, title: Text, folder: Text, note: Text, tags: tagList(','), created: Text })
    .transform((row) => ({ ...row, folders: row.folder.split('/'), savedAt: row.created })),
};
