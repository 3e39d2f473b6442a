import type { Library } from '../db/library';
import type { Highlight } from '../db/schema';
import type { HighlightColor } from './highlights';

interface ListedHighlight extends Highlight {
  title: string;
}

/** The newest highlights of the whole library, with their items' titles. */
export function listAllHighlights(
  library: Library,
  { colors, limit }: { colors: readonly HighlightColor[]; limit: number },
): Promise<ListedHighlight[]> {
  return (
    library.db
      .selectFrom('highlights')
      // A cross join makes SQLite walk the highlights in order, and stop at the limit.
      .crossJoin('items')
      .whereRef('items.id', '=', 'highlights.itemId')
      .selectAll('highlights')
      .select('items.title')
      .where('items.deletedAt', 'is', null)
      .$if(colors.length > 0, (query) => query.where('color', 'in', colors))
      .orderBy('highlights.id', 'desc')
      .limit(limit)
      .execute()
  );
}
