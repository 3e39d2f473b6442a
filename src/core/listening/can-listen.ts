import type { Item } from '../db/schema';

/** What the reader shows can be read aloud. A PDF's place is a page, and its text is in no sure order. */
export function canListen({ type, wordCount }: Pick<Item, 'type' | 'wordCount'>): boolean {
  return (type === 'article' || type === 'text' || type === 'link') && Boolean(wordCount);
}
