import { AppError } from '../errors';
import { decodeText } from '../files/decode-text';
import type { FileSource } from '../ports';
import { type ExportFile, type Placed, within } from './entry';
import { chromeJson } from './formats/chrome';
import { firefoxJson } from './formats/firefox';
import { genericCsv, unreadColumnsOf } from './formats/generic-csv';
import { goodlinksJson } from './formats/goodlinks';
import { instapaperCsv, instapaperHtml } from './formats/instapaper';
import { karakeepJson } from './formats/karakeep';
import { netscapeHtml } from './formats/netscape';
import { omnivoreJson, readOmnivoreZip } from './formats/omnivore';
import { pinboardJson, readPinboardXml } from './formats/pinboard';
import { pocketCsv, pocketHtml } from './formats/pocket';
import { readPocketZip } from './formats/pocket-zip';
import { raindropCsv } from './formats/raindrop';
import { readLaterCsv, readLaterHtml } from './formats/read-later';
import { readwiseCsv } from './formats/readwise';
import { readUrlList } from './formats/url-list';
import { wallabagCsv, wallabagJson } from './formats/wallabag';
import { MAX_FILE_BYTES, MAX_ZIP_BYTES, refuseOversized } from './limits';
import { csvEntries, refuseTooManyRows } from './read/csv';
import { findTable } from './read/find-table';
import { parseJson } from './read/json';
import { pageEntries } from './read/link-page';
import { isZip, openZip, type Zip } from './read/zip';

// In each list, the first that matches wins.
const JSON_FORMATS = [
  chromeJson,
  firefoxJson,
  karakeepJson,
  pinboardJson,
  omnivoreJson,
  goodlinksJson,
  wallabagJson,
];
const CSV_FORMATS = [readLaterCsv, pocketCsv, instapaperCsv, readwiseCsv, wallabagCsv, raindropCsv];
const TITLED_PAGE_FORMATS = [pocketHtml, instapaperHtml, readLaterHtml];

/** Excel, LibreOffice and Numbers keep their documents as zips. */
const WORKBOOK_PART = /^(?:xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;
const SPREADSHEET = 'This is a spreadsheet. Save it as CSV, and choose that file.';
/** By their first bytes. The addresses in these would otherwise pass for a list, with rubbish attached. */
const NOT_PLAIN_TEXT: [start: string, message: string][] = [
  ['\xd0\xcf\x11\xe0', SPREADSHEET],
  ['mozLz40', 'This is one of Firefox’s compressed backups. In Firefox, export the bookmarks to HTML.'],
  ['{\\rtf', 'This is a rich text document. Save it as plain text, and choose that file.'],
  ['bplist', 'This is Safari’s own file of bookmarks. Export them from Safari.'],
  ['SQLite format', 'This is a program’s own database. Export the links from that program.'],
  ['%PDF-', 'This is a PDF, not an export. To keep it, add it to the library as a file.'],
  ['\x1f\x8b', 'This file is compressed with gzip. Unpack it, and choose a file from it.'],
];
const BYTES_A_READ = 4_000_000;

/** Tells an export's format from its content, never from its name. Throws an error that names the cause. */
export async function openExport(source: FileSource, pace: () => Promise<void>): Promise<ExportFile> {
  const head = await source.read(0, 16);
  for (const [start, message] of NOT_PLAIN_TEXT)
    if (String.fromCharCode(...head).startsWith(start)) refuse(message);
  const isZipped = isZip(head);
  refuseOversized('This file', source.sizeBytes, isZipped ? MAX_ZIP_BYTES : MAX_FILE_BYTES);
  // In pieces, since on Android each read passes through the small Java heap.
  const bytes = new Uint8Array(source.sizeBytes);
  for (let offset = 0; offset < bytes.length; offset += BYTES_A_READ) {
    bytes.set(await source.read(offset, Math.min(BYTES_A_READ, bytes.length - offset)), offset);
    await pace();
  }
  return isZipped ? readZip(openZip(bytes)) : readText(decodeText(bytes));
}

function readZip(zip: Zip): ExportFile {
  const file = readPocketZip(zip) ?? readOmnivoreZip(zip);
  if (file) return file;
  if (zip.find(WORKBOOK_PART).length > 0) refuse(SPREADSHEET);
  // Safari's zip also holds passwords, cards and history, so no CSV or JSON in it is ever unpacked.
  const pages = [...zip.read(zip.find(/\.html?$/i))].flatMap(([path, bytes]) => {
    const page = readPage(decodeText(bytes));
    return page ? { ...page, entries: within(path, page.entries) } : [];
  });
  // The Reading List may be a file beside the bookmarks.
  if (pages[0]) return { format: pages[0].format, entries: entriesOfAll(pages) };
  return refuse(
    'This zip holds no export from Pocket, Omnivore or Safari. Unpack it, and choose a file from it.',
  );
}

function* entriesOfAll(files: ExportFile[]): Generator<Placed> {
  for (const { entries } of files) yield* entries;
}

function readText(text: string): ExportFile {
  switch (/\S/.exec(text)?.[0]) {
    case undefined:
      return refuse('This file is empty.');
    case '[':
    case '{':
      return readJson(parseJson(text)) ?? refuse('This JSON file is not an export that Read Later knows.');
    case '<':
      return (
        readPinboardXml(text) ??
        readPage(text) ??
        refuse('This is a web page or XML file, not a bookmarks export.')
      );
    default:
      return (
        readCsv(text) ??
        readUrlList(text) ??
        refuse(
          'No links were found. A CSV needs a “url” column, and a list needs one web address on each line.',
        )
      );
  }
}

function readJson(json: unknown): ExportFile | null {
  const format = JSON_FORMATS.find((format) => format.matches(json));
  return format ? { format, entries: format.entries(json) } : null;
}

function readPage(html: string): ExportFile | null {
  // Up to the first link's text, which may be unescaped and must not pass for the page's title.
  const head = html.slice(0, html.indexOf('>', /<a\s/i.exec(html)?.index ?? html.length));
  const format =
    TITLED_PAGE_FORMATS.find(({ sign }) => sign.test(head)) ?? (netscapeHtml.sign.test(html) && netscapeHtml);
  return format ? { format, entries: pageEntries(format, html) } : null;
}

function readCsv(text: string): ExportFile | null {
  const table = findTable(text);
  if (!table) return null;
  refuseTooManyRows([table]);
  const format =
    CSV_FORMATS.find(({ signs }) => signs.every((sign) => table.columns.includes(sign))) ?? genericCsv;
  const unreadColumns = format === genericCsv ? unreadColumnsOf(table) : [];
  return { format, entries: csvEntries(format, table), unreadColumns };
}

function refuse(message: string): never {
  throw new AppError('unknown-format', message);
}
