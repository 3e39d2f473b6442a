import { z } from 'zod';
import { type Entry, type ExportFile, listOf, type Placed, Text, within } from '../entry';
import { refuseTooMany } from '../limits';
import { arrayEntries, arrayFormat, readJsonFiles } from '../read/json';
import { withLineFeeds } from '../read/lines';
import type { Zip } from '../read/zip';

const Label = z.union([z.object({ name: Text }).transform(({ name }) => name), Text]);
const Item = z
  .object({
    slug: Text,
    url: Text,
    title: Text,
    description: Text,
    author: Text,
    state: Text,
    readingProgress: Text,
    labels: listOf(Label),
    savedAt: Text,
    publishedAt: Text,
  })
  .transform((item) => ({
    ...item,
    excerpt: item.description,
    archived: item.state.toLowerCase() === 'archived',
    progress: Number(item.readingProgress) / 100,
    tags: item.labels,
  }));

export const omnivoreJson = arrayFormat({ id: 'omnivore-json', label: 'Omnivore' }, ['savedAt'], Item);

export function readOmnivoreZip(zip: Zip): ExportFile | null {
  const lists = zip.find(/(?:^|\/)metadata_[^/]*\.json$/i);
  return lists.length > 0 ? { format: omnivoreJson, entries: joinedEntries(zip, lists), zip } : null;
}

function* joinedEntries(zip: Zip, lists: string[]): Generator<Placed> {
  const parts = [...readJsonFiles(zip, lists)];
  refuseTooMany(parts.flatMap(([, json]) => json).length);
  const decoder = new TextDecoder();
  const markdown = zip.read(zip.find(/(?:^|\/)highlights\/[^/]*\.md$/));
  const itemIn = (folder: string): z.ZodType<Entry> =>
    Item.transform((item) => {
      const content = `${folder}content/${item.slug}`;
      const zipPath = [`${content}.pdf`, `${content}.html`].find((path) => zip.sizeOf(path));
      const marks = parseMarkdown(decoder.decode(markdown.get(`${folder}highlights/${item.slug}.md`)));
      return { ...item, ...marks, saved: zipPath ? { zipPath } : undefined };
    });

  for (const [path, json] of parts) {
    yield* within(path, arrayEntries(json, itemIn(path.slice(0, path.lastIndexOf('/') + 1))));
  }
}

/** Quoted blocks are passages. What follows one is its labels and comment; what precedes the first is a note. */
function parseMarkdown(markdown: string): Pick<Entry, 'note' | 'highlights'> {
  const article = { comment: '' };
  const highlights: { text: string; comment: string }[] = [];
  for (const block of withLineFeeds(markdown)
    .replace(/^\n+/, '')
    .split(/(?<=\n\n)(?!\n)/)) {
    if (block.startsWith('>')) highlights.push({ text: block.replace(/^> ?/gm, ''), comment: '' });
    else (highlights.at(-1) ?? article).comment += block;
  }
  return { note: article.comment, highlights };
}
