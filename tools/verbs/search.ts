import { z } from 'zod';
import { textToHtml } from '../../src/core/extract/clean-html';
import { countWords } from '../../src/core/extract/count-words';
import { writeBody } from '../../src/core/items/body';
import { insertItem } from '../../src/core/items/insert-item';
import { indexFor } from '../../src/core/search/indexer';
import { PAGE_SIZE } from '../../src/core/search/quick-search';
import { settleSearch } from '../../src/core/search/settle-search';
import { printLine, readLines } from '../json-lines';
import { withTemporaryLibrary } from '../node/device';

const Id = z.union([z.string(), z.number()]);
const Doc = z.object({ id: Id, title: z.string().nullish(), text: z.string().nullish() });
const Question = z.object({ id: Id, query: z.string() });

export function run([docs, queries]: string[]): Promise<void> {
  return withTemporaryLibrary(async (library) => {
    const docIds = new Map<number, z.infer<typeof Id>>();
    await library.write(async (tx, changed) => {
      for (const doc of readLines(docs, Doc)) {
        const text = doc.text ?? '';
        const itemId = await insertItem(tx, changed, {
          type: 'article',
          origin: 'manual',
          title: doc.title ?? '',
          titleSource: 'page',
          createdAt: library.clock.now(),
        });
        await writeBody(tx, changed, itemId, { text, html: textToHtml(text), wordCount: countWords(text) });
        docIds.set(itemId, doc.id);
      }
    });
    await indexFor(library, Infinity);

    for (const { id, query } of readLines(queries, Question)) {
      const { matches, nearest } = await settleSearch(library, query);
      printLine({
        id,
        items: [...matches, ...nearest].slice(0, PAGE_SIZE).map((itemId) => docIds.get(itemId)),
      });
    }
  });
}
