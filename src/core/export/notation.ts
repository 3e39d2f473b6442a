// What the exports write and the importers read back.

export const CSV_COLUMNS = ['title', 'url', 'type', 'tags', 'collection', 'createdAt', 'archived'];
export const BOOKMARKS_TITLE = 'Read Later Bookmarks';

type Separator = ',' | '/';

/** Names in one text. A backslash goes before a separator or a backslash that is part of a name. */
export function joinNames(names: readonly string[], separator: Separator): string {
  return names
    .map((name) => name.replaceAll('\\', '\\\\').replaceAll(separator, `\\${separator}`))
    .join(separator);
}

export function splitNames(text: string, separator: Separator): string[] {
  const names = text.match(separator === ',' ? /(?:\\.|[^,])+/gs : /(?:\\.|[^/])+/gs) ?? [];
  return names.map((name) => name.replace(/\\([\\,/])/g, '$1'));
}

/** Apostrophes count too, so that a text which looks guarded already comes back as it was. */
const FORMULA = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** An apostrophe keeps a spreadsheet from running a cell as a formula. */
export function guardFormula(cell: string): string {
  return FORMULA.test(cell) ? `'${cell}` : cell;
}

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
