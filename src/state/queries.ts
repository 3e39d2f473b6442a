import type { UseQueryResult } from '@tanstack/react-query';
import { type CollectionNode, readCollectionTree } from '../core/collections/collection-tree';
import type { Highlight, Item } from '../core/db/schema';
import { textToHtml } from '../core/extract/clean-html';
import { listHighlights } from '../core/highlights/highlights';
import { readBody } from '../core/items/body';
import { readItemRows } from '../core/items/item-rows';
import { readItem } from '../core/items/read-item';
import { type ItemTag, type OfferedTag, readOfferedTags } from '../core/tags/read-tags';
import { useLibraryQuery } from './use-library-query';

/** Its data is null once the item is deleted. Progress in mid-reading does not reread it. */
export function useItem(itemId: number): UseQueryResult<Item | null> {
  return useLibraryQuery(['item', itemId], (library) => readItem(library, itemId), ['items']);
}

/** The owner's own tags first, then suggestions. */
export function useItemTags(itemId: number): UseQueryResult<ItemTag[]> {
  return useLibraryQuery(
    ['item-tags', itemId],
    async (library) => (await readItemRows(library, [itemId]))[0]?.tags ?? [],
    ['tags'],
  );
}

export function useArticle(itemId: number): UseQueryResult<{ text: string; html: string }> {
  return useLibraryQuery(
    ['article', itemId],
    async (library) => {
      const { text = '', html } = (await readBody(library, itemId)) ?? {};
      return { text, html: html ?? textToHtml(text) };
    },
    [`body:${itemId}`],
  );
}

export function useHighlights(itemId: number): UseQueryResult<Highlight[]> {
  return useLibraryQuery(['highlights', itemId], (library) => listHighlights(library, itemId), [
    'highlights',
  ]);
}

export function useTags(): UseQueryResult<OfferedTag[]> {
  return useLibraryQuery(['tags'], readOfferedTags, ['tags', 'purged']);
}

export function useCollectionTree(): UseQueryResult<CollectionNode[]> {
  return useLibraryQuery(['collection-tree'], readCollectionTree, ['collections']);
}
