import { z } from 'zod';
import { type Entry, Flag, listOf, tagList, Text } from '../entry';
import type { CsvFormat } from '../read/csv';
import { arrayFormat } from '../read/json';

/** What wallabag stores in place of an article that it could not fetch. */
const FETCH_FAILED =
  /^\W*(?:<p>\W*)?(?:wallabag can.{1,6}t retrieve contents|unable to retrieve full-text content)/i;

/** PHP does not double a quote that follows a backslash. One that ends the title needs no mending. */
const UNDOUBLED_QUOTE = /\\"(?=(?:"")*(?!"))(?!;"?http)/g;

const Article = z
  .object({
    url: Text,
    title: Text,
    content: Text,
    tags: tagList(','),
    created_at: Text,
    published_at: Text,
    published_by: listOf(Text),
    annotations: listOf(z.object({ quote: Text, text: Text, created_at: Text })),
    is_archived: Flag,
    is_starred: Flag,
    // Version 1's names.
    is_read: Flag,
    is_fav: Flag,
  })
  .transform((row) => ({
    url: row.url,
    title: row.title,
    tags: row.tags,
    saved: savedArticle(row.content),
    savedAt: row.created_at,
    publishedAt: row.published_at,
    author: row.published_by.join(', '),
    archived: row.is_archived || row.is_read,
    favorite: row.is_starred || row.is_fav,
    highlights: row.annotations.map(({ quote, text, created_at }) => ({
      text: quote,
      comment: text,
      madeAt: created_at,
    })),
  }));

export const wallabagJson = arrayFormat(
  { id: 'wallabag-json', label: 'Wallabag' },
  ['is_archived', 'is_read'],
  Article,
);

export const wallabagCsv: CsvFormat = {
  id: 'wallabag-csv',
  label: 'Wallabag',
  signs: ['mime_type'],
  mend: (body) => body.replace(UNDOUBLED_QUOTE, '$&"'),
  Row: z
    .object({ url: Text, title: Text, content: Text, tags: tagList(','), creation_date: Text })
    .transform(({ url, title, tags, content, creation_date: dayFirst }) => ({
      url,
      title,
      tags,
      saved: savedArticle(content),
      savedAt: dayFirst.replace(/^\s*(\d\d)\/(\d\d)\/(\d{4})/, '$3-$2-$1'),
    })),
};

function savedArticle(html: string): Entry['saved'] {
  return html === '' || FETCH_FAILED.test(html.slice(0, 200)) ? undefined : { html };
}
