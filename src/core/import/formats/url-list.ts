import { parseWebAddress } from '../../links/address';
import type { ExportFile, Placed } from '../entry';
import { countEntries, refuseTooMany } from '../limits';
import { filledLines } from '../read/lines';

/** OneTab puts a bar before the title, and a spreadsheet a tab. */
const BEFORE_TITLE = / \|(?: |$)|\t/;

export function readUrlList(text: string): ExportFile | null {
  if (!/^[^\S\r\n\u2028\u2029]*https?:\/\//im.test(text)) return null;
  refuseTooMany(countEntries(text, /^[ \t]*[^\s#]/gm));
  for (const [, { url }] of listed(text)) {
    if (parseWebAddress(url))
      return { format: { id: 'url-list', label: 'List of addresses' }, entries: listed(text) };
  }
  return null;
}

function* listed(text: string): Generator<Placed> {
  for (const line of filledLines(text)) {
    const written = line.text.trim();
    if (written.startsWith('#')) continue;
    const bar = BEFORE_TITLE.exec(written);
    const title = bar ? written.slice(bar.index + bar[0].length) : '';
    yield [`line ${line.number}`, { url: written.slice(0, bar?.index), title }];
  }
}
