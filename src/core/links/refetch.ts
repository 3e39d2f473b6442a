import type { Tx } from '../db/library';
import type { Item } from '../db/schema';
import type { ItemType } from '../items/kinds';
import { tokenize } from '../search/tokens';

/** A refetch with less than this share of the saved words is taken for a stub, or for another page. */
const LEAST_SHARE_OF_WORDS = 0.5;
/** A shorter text may itself be a notice that stood in for the article. */
const LEAST_WORDS_WORTH_KEEPING = 150;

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

/** An old address may serve another page by now, and the saved text may be the only copy of the first. */
export async function reasonToKeepText(tx: Tx, item: Item, text: string): Promise<'changed' | null> {
  const saved = await tx.selectFrom('bodies').select('text').where('itemId', '=', item.id).executeTakeFirst();
  if (!saved || (item.wordCount ?? 0) < LEAST_WORDS_WORTH_KEEPING) return null;
  const words = new Set(tokenize(text));
  const savedWords = [...new Set(tokenize(saved.text))];
  const sharedCount = savedWords.filter((word) => words.has(word)).length;
  return sharedCount < savedWords.length * LEAST_SHARE_OF_WORDS ? 'changed' : null;
}
