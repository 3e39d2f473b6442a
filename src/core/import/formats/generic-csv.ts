import { z } from 'zod';
import { tagList, Text } from '../entry';
import type { CsvFormat, Table } from '../read/csv';

const Cells = z.object({
  url: Text,
  title: Text,
  folder: Text,
  note: Text,
  tags: tagList(','),
  created: Text,
});

/** The layout that Raindrop accepts, which most converters therefore write. */
export const genericCsv: CsvFormat = {
  id: 'generic-csv',
  label: 'CSV',
  signs: [],
  Row: Cells.transform((row) => ({ ...row, folders: row.folder.split('/'), savedAt: row.created })),
};

export function unreadColumnsOf({ columns }: Table): string[] {
  return columns.filter((name) => name !== '' && !Object.hasOwn(Cells.shape, name));
}
