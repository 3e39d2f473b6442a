import type { Item } from '../../db/schema';
import { reasonToKeepSaved } from '../../links/refetch';
import type { ItemRecord } from '../format/records';

export type Column = Exclude<keyof ItemRecord & keyof Item, 'id'>;

/** One of two copies of an item. */
export type Copy = { [Name in Column]: Item[Name] | ItemRecord[Name] } & { hasBody: boolean };

/** Columns that stay together. The copy with more `worth` gives them, and of equals the newer one. */
interface Aspect {
  columns: Column[];
  /** `savedApart`: the copies are two saves of one address, so what one lacks was never taken off it. */
  worth(copy: Copy, savedApart: boolean): number;
  /** Whether the library's copy stays whatever the worth, because replacing it would lose something. */
  isKept?(own: Copy, backedUp: Copy): boolean;
}

const CONTENT: Aspect = {
  columns: [
    'type',
    'fetchState',
    'failureReason',
    'siteName',
    'author',
    'publishedAt',
    'language',
    'direction',
    'wordCount',
    'excerpt',
    'fileName',
    'mimeType',
    'sizeBytes',
    'durationSec',
  ],
  worth: (copy) => (hasContent(copy) ? 2 : Number(copy.fetchState === 'done')),
  isKept: (own, { type, wordCount, sizeBytes }) =>
    hasContent(own) &&
    reasonToKeepSaved(own, type, { wordCount: wordCount ?? 0, sizeBytes: sizeBytes ?? 0 }) !== null,
};

const ASPECTS: Aspect[] = [
  CONTENT,
  {
    columns: ['title', 'titleSource'],
    worth: ({ titleSource }) => (titleSource === 'owner' ? 2 : Number(titleSource !== 'placeholder')),
    isKept: ({ titleSource }) => titleSource === 'owner',
  },
  {
    columns: ['summary', 'summarySource'],
    worth: ({ summary, summarySource }) => (summarySource === 'owner' ? 2 : Number(summary !== null)),
    isKept: ({ summary, summarySource }) => summarySource === 'owner' && summary !== null,
  },
  { columns: ['url', 'host'], worth: ({ url }) => Number(url !== null) },
  {
    columns: ['collectionId'],
    worth: (copy, savedApart) => Number(savedApart && copy.collectionId !== null),
  },
  { columns: ['favorite'], worth: (copy, savedApart) => Number(savedApart && copy.favorite) },
  { columns: ['archived', 'archivedAt'], worth: (copy, savedApart) => Number(savedApart && copy.archived) },
  {
    columns: ['progress', 'anchor', 'readAt', 'lastOpenedAt'],
    // Reading does not move `updatedAt`, though marking as unread does.
    worth: (copy, savedApart) =>
      Math.max(copy.lastOpenedAt ?? 0, copy.readAt ?? 0, savedApart ? 0 : copy.updatedAt),
  },
  { columns: ['createdAt'], worth: ({ createdAt }) => -createdAt },
  { columns: ['updatedAt'], worth: () => 0 },
];

/** What the library's copy of an item takes from the backup's. */
export function mergeItem(
  own: Copy,
  backedUp: Copy,
  savedApart: boolean,
): { columns: Column[]; takesBody: boolean } {
  const taken = ASPECTS.filter(
    (aspect) =>
      !aspect.isKept?.(own, backedUp) &&
      (aspect.worth(backedUp, savedApart) - aspect.worth(own, savedApart) ||
        backedUp.updatedAt - own.updatedAt) > 0,
  );
  const columns = taken.flatMap((aspect) => aspect.columns);
  const takesContent = taken.includes(CONTENT);

  const isSameFile = own.type === backedUp.type && own.sizeBytes === backedUp.sizeBytes;
  if (backedUp.filePath !== null && (isSameFile ? own.filePath === null : takesContent))
    columns.push('filePath');
  if (backedUp.thumbnailPath !== null && own.thumbnailPath === null)
    columns.push('thumbnailPath', 'coverSrc');
  return { columns, takesBody: takesContent && backedUp.hasBody };
}

function hasContent({ hasBody, filePath }: Copy): boolean {
  return hasBody || filePath !== null;
}
