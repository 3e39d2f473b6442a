import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { Library } from '../db/library';
import type { Item } from '../db/schema';
import { joinBytes } from '../files/bytes';
import { safeFileName } from '../files/file-name';
import { fillSink } from '../files/fill-sink';
import { readItem } from '../items/read-item';
import { createPacer, type Task } from '../pace';
import type { FileSink } from '../ports';
import { listHighlights } from './highlights';
import { highlightsToMarkdown } from './markdown';

/**
 * Writes a zip with a Markdown file for each highlighted item, for Obsidian. A name depends on its item
 * alone, so a later export replaces the same files. False when the owner cancelled the system's dialog.
 */
export function exportVault(library: Library, sink: FileSink, options: Task = {}): Promise<boolean> {
  return fillSink(sink, () => writeZip(library, sink, options));
}

async function writeZip(library: Library, sink: FileSink, { signal, onProgress }: Task): Promise<void> {
  const pace = createPacer(signal);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const rows = await library.db.selectFrom('highlights').select('itemId').distinct().execute();
  for (const [index, { itemId }] of rows.entries()) {
    const item = await readItem(library, itemId);
    if (!item) continue;
    const markdown = highlightsToMarkdown(item, await listHighlights(library, itemId));
    // The files are small, and deflating them would take a phone longer than all the rest.
    const file = new ZipPassThrough(safeFileName(`${item.title}.md`, ` (${item.uuid.slice(-8)})`));
    zip.add(file);
    file.push(strToU8(`${await frontMatter(library, item)}\n${markdown}`), true);
    await sink.write(joinBytes(chunks.splice(0)));
    onProgress?.((index + 1) / rows.length);
    await pace();
  }
  zip.end();
  await sink.write(joinBytes(chunks));
}

async function frontMatter(library: Library, item: Item): Promise<string> {
  const tags = await library.db
    .selectFrom('itemTags')
    .innerJoin('tags', 'tags.id', 'itemTags.tagId')
    .select('name')
    .where('itemId', '=', item.id)
    .orderBy('key')
    .execute();
  const day = (time: number | null): string | null =>
    time === null ? null : new Date(time).toISOString().slice(0, 10);
  const fields = {
    title: item.title,
    author: item.author,
    source: item.url,
    published: day(item.publishedAt),
    saved: day(item.createdAt),
    // Obsidian's tags allow no spaces and little punctuation.
    tags: tags.map(({ name }) => name.replace(/[\s!-,.:-@[-^`{-~]+/g, '-')),
    id: item.uuid,
  };
  // JSON is YAML too, and quotes whatever could be taken for syntax.
  const lines = Object.entries(fields)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${JSON.stringify(value)}\n`);
  return `---\n${lines.join('')}---\n`;
}
