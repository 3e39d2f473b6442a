import type { Item } from '../../core/db/schema';
import { lengthSecOf } from '../../core/items/length';
import { FETCH_FAILURES } from '../../core/links/failures';
import { readNotes } from '../../core/notes/notes';
import type { FooterSection } from '../../reader-page/protocol';
import { useItemTags } from '../../state/queries';
import { useLibraryQuery } from '../../state/use-library-query';
import { formatDate, formatMinutes } from '../../ui/format';
import { swatchOf } from '../../ui/themes';
import { useTheme } from '../../ui/use-theme';
import { type Page, useSent } from './use-page';

/** Fills in what stands above and below the article. True once the header has all of its height. */
export function useSurroundings(page: Page, item: Item): boolean {
  const theme = useTheme();
  const tags = useItemTags(item.id);
  useSent(page, {
    type: 'header',
    header: {
      title: item.title,
      source: item.url && (item.siteName ?? item.host),
      byline: bylineOf(item),
      notice: item.failureReason && `Not updated. ${FETCH_FAILURES[item.failureReason]}`,
      summary: item.summary,
      tags: (tags.data ?? []).map(({ name, color, source }) => ({
        name,
        isSuggested: source === 'ai',
        ...swatchOf(theme, color),
      })),
    },
  });

  const notes = useLibraryQuery(['notes', item.id], (library) => readNotes(library, item.id), ['notes']);
  const sections: FooterSection[] = [
    {
      heading: 'Your notes',
      rows: (notes.data ?? []).map(({ id, body, updatedAt }) => ({
        text: body,
        detail: formatDate(updatedAt),
        target: { kind: 'note', noteId: id },
      })),
    },
    {
      buttons: [
        { text: 'Add a note', target: { kind: 'note' } },
        { text: item.archived ? 'Restore' : 'Archive', target: { kind: 'archive' } },
      ],
    },
  ];
  useSent(page, { type: 'footer', sections: sections.filter(({ rows }) => rows?.length !== 0) });
  return !tags.isPending;
}

function bylineOf(item: Item): string {
  const seconds = lengthSecOf(item);
  const date =
    item.publishedAt === null ? `Saved ${formatDate(item.createdAt)}` : formatDate(item.publishedAt);
  // Isolated, so that a name in Arabic does not take the date's digits along.
  const author = item.author && `\u2068${item.author}\u2069`;
  return [author, date, seconds && `${formatMinutes(seconds)} read`].filter(Boolean).join(' · ');
}
