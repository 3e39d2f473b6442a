import type { Library } from '../db/library';
import type { Task } from '../pace';
import type { FileSink } from '../ports';
import type { ExportedItem } from './exported-items';
import { CSV_COLUMNS, guardFormula, joinNames } from './notation';
import { writeExport } from './write-export';

/** Without it, Excel reads the file in the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** One row for each item. Returns their number, or null when the owner cancelled the system's dialog. */
export function exportCsv(library: Library, sink: FileSink, options: Task = {}): Promise<number | null> {
  const start = `${BYTE_ORDER_MARK}${CSV_COLUMNS.join(',')}\r\n`;
  return writeExport(library, sink, { start, item: rowOf }, options);
}

function rowOf(item: ExportedItem): string {
  const cells = [
    item.title,
    item.url ?? '',
    item.type,
    joinNames(item.tags, ','),
    joinNames(
      item.folders.map(({ name }) => name),
      '/',
    ),
    new Date(item.createdAt).toISOString(),
    String(item.archived === 1),
  ];
  return `${cells.map((cell) => `"${guardFormula(cell).replaceAll('"', '""')}"`).join(',')}\r\n`;
}
