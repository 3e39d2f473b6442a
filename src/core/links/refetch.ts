import type { Item } from '../db/schema';
import type { ItemType } from '../items/kinds';

/** A refetch with less than this share of the saved words is taken for a stub. */
const LEAST_SHARE_OF_WORDS = 0.5;

/** Why what a link leads to now must not replace what the item has, or null when it may. */
export function reasonToKeepSaved(
  item: Pick<Item, 'type' | 'wordCount'>,
  type: ItemType,
  wordCount = Infinity,
): 'changed' | 'shorter' | null {
  if (item.type === 'link') return null;
  if (item.type !== type) return 'changed';
  return wordCount < (item.wordCount ?? 0) * LEAST_SHARE_OF_WORDS ? 'shorter' : null;
}
