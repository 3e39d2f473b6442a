import { z } from 'zod';
import { indexFor } from '../../src/core/search/indexer';
import { PAGE_SIZE } from '../../src/core/search/result-window';
import { settleSearch } from '../../src/core/search/settle-search';
import { printLine, readLines } from '../json-lines';
import { Article, profileLibrary, RowId, saveArticles } from '../node/articles';
import { withTemporaryLibrary } from '../node/device';

const Question = z.object({ id: RowId, query: z.string() });

export function run([docs, queries]: string[]): Promise<void> {
  return withTemporaryLibrary(async (library) => {
    const docIds = await saveArticles(library, readLines(docs, Article));
    await indexFor(library, Infinity);
    const { blend } = await profileLibrary(library);

    for (const { id, query } of readLines(queries, Question)) {
      const { matches, nearest } = await settleSearch(library, query, { blend });
      printLine({
        id,
        items: [...matches, ...nearest].slice(0, PAGE_SIZE).map((itemId) => docIds.get(itemId)),
      });
    }
  });
}
