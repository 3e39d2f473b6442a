import { type Element, type Tree, descendants } from './tree';

export function tagSet(names: string): ReadonlySet<string> {
  return new Set(names.trim().split(/\s+/));
}

/** Elements that begin and end a line. */
export const BLOCK_TAGS = tagSet(`
  address article aside blockquote body caption center dd details dialog div dl dt fieldset figcaption figure
  footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre section summary table
  tbody td tfoot th thead tr ul`);

/** Elements whose text is never part of an article. */
export const UNREAD_TAGS = tagSet('title rp input option canvas map annotation annotation-xml');

export const EMBED_TAGS = tagSet('iframe video audio embed object lite-youtube amp-youtube amp-iframe');

export const MEDIA_TAGS: ReadonlySet<string> = new Set([...EMBED_TAGS, 'img', 'amp-img']);

export function isHeading(tag: string): boolean {
  return tag.length === 2 && tag >= 'h1' && tag <= 'h6';
}

const LAYOUT_SIGNS = tagSet('table h1 h2 h3 form blockquote pre iframe hr');
const ELEMENTS_TO_JUDGE = 300;

/** Whether a table holds data, rather than the columns of a page or a newsletter. */
export function isDataTable(tree: Tree, table: Element): boolean {
  if (table.attributes.role) return /^(table|grid)$/.test(table.attributes.role);
  const inside = descendants(tree, table, ELEMENTS_TO_JUDGE);
  const count = (tag: string): number => inside.filter((element) => element.tag === tag).length;
  if (count('table') > 0) return false;
  if (count('th') > 1) return true;
  if (inside.some((element) => LAYOUT_SIGNS.has(element.tag))) return false;
  const rows = count('tr');
  const cells = count('td') + count('th');
  return rows > 1 && cells > rows && count('p') + count('br') + count('li') <= cells * 3;
}
