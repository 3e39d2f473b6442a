import { useArticle, useHighlights, useItem, useItemTags } from '../state/queries';

/** While it is mounted, the reader finds this article read already. */
export function ReadAhead({ itemId }: { itemId: number }): null {
  useItem(itemId);
  useItemTags(itemId);
  useArticle(itemId);
  useHighlights(itemId);
  return null;
}
