import { rerunAi } from '../../src/core/enrich/controls';
import { readJobs } from '../../src/core/enrich/jobs';
import { runJob } from '../../src/core/enrich/run-batch';
import { createPacer } from '../../src/core/pace';
import { readPreferences } from '../../src/core/preferences/preferences';
import { printLine, readLines } from '../json-lines';
import { Article, profileLibrary, saveArticles } from '../node/articles';
import { withTemporaryLibrary } from '../node/device';

/** Prints each item's suggestions in place of storing them, so that none affects the next. */
export function run([tagged, items]: string[]): Promise<void> {
  return withTemporaryLibrary(async (library) => {
    await saveArticles(library, readLines(tagged, Article));
    const ids = await saveArticles(library, readLines(items, Article.omit({ tags: true })));
    const { enricher } = await profileLibrary(library);
    const { aiDefaults } = await readPreferences(library);

    for (const [itemId, id] of ids) {
      await rerunAi(library, itemId);
      for (const job of await readJobs(library.db, [itemId], aiDefaults)) {
        await runJob(enricher, job, createPacer()).then(
          ({ suggestions }) => printLine({ id, ...suggestions, title: suggestions.title ?? job.title }),
          (error: unknown) => printLine({ id, error: String(error) }),
        );
      }
    }
  });
}
