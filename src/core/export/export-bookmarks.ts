import type { Library } from '../db/library';
import { attribute, escapeText } from '../extract/write/escape';
import type { Task } from '../pace';
import type { FileSink } from '../ports';
import type { ExportedItem, Folder } from './exported-items';
import { BOOKMARKS_TITLE, joinNames } from './notation';
import { writeExport } from './write-export';

const START = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>${BOOKMARKS_TITLE}</TITLE>
<H1>Bookmarks</H1>
<DL><p>
`;

/**
 * The links as a Netscape bookmark file, with favourites and highlights written as Raindrop writes them.
 * Returns their number, or null when the owner cancelled the system's dialog.
 */
export function exportBookmarks(
  library: Library,
  sink: FileSink,
  options: Task = {},
): Promise<number | null> {
  const open: Folder[] = [];
  const line = (html: string): string => `${'    '.repeat(open.length + 1)}${html}\n`;

  function moveTo(folders: Folder[]): string {
    let html = '';
    while (open.length > 0 && open.at(-1)?.id !== folders[open.length - 1]?.id) {
      open.pop();
      html += line('</DL><p>');
    }
    for (const folder of folders.slice(open.length)) {
      html += line(`<DT><H3>${escapeText(folder.name)}</H3>`) + line('<DL><p>');
      open.push(folder);
    }
    return html;
  }

  return writeExport(
    library,
    sink,
    {
      only: 'links',
      start: START,
      item: (item) => moveTo(item.folders) + linesOf(item).map(line).join(''),
      end: () => `${moveTo([])}</DL><p>\n`,
    },
    options,
  );
}

function linesOf({
  title,
  url,
  createdAt,
  tags,
  favorite,
  archived,
  notes,
  highlights,
}: ExportedItem): string[] {
  const attributes =
    attribute('HREF', url) +
    addDate(createdAt) +
    attribute('TAGS', joinNames(tags, ',')) +
    attribute('DATA-IMPORTANT', favorite ? 'true' : null) +
    attribute('DATA-ARCHIVED', archived ? 'true' : null);
  return [
    `<DT><A${attributes}>${escapeText(title)}</A>`,
    ...(notes.length > 0 ? [`<DD>${escapeText(notes.join('\n\n'))}`] : []),
    ...highlights.map(({ text, color, comment, createdAt }) => {
      const details = attribute('COLOR', color) + addDate(createdAt) + attribute('NOTE', comment);
      return `<DD><blockquote${details}>${escapeText(text)}</blockquote>`;
    }),
  ];
}

function addDate(time: number): string {
  return attribute('ADD_DATE', String(Math.floor(time / 1000)));
}
