import { factsOf, sourceOf } from '../../components/item-words';
import type { Item } from '../../core/db/schema';
import { readItemRows, ROW_TOPICS } from '../../core/items/item-rows';
import type { FooterSection } from '../../reader-page/protocol';
import { useRelatedIds } from '../../state/enrichment';
import { useLibraryQuery } from '../../state/use-library-query';
import { useNotes } from '../../state/use-notes';
import { formatDate } from '../../ui/format';
import { type Page, useSent } from './use-page';

/** Fills in what stands under the article. It is mounted after the article, which so never waits for it. */
export function ArticleFooter({ page, item: { id, archived } }: { page: Page; item: Item }): null {
  const notes = useNotes(id).data ?? [];
  const relatedIds = useRelatedIds(id);
  const related = useLibraryQuery(
    ['related-rows', relatedIds],
    (library) => readItemRows(library, relatedIds),
    ROW_TOPICS,
  );

  const sections: FooterSection[] = [
    {
      heading: 'Your notes',
      rows: notes.map((note) => ({
        text: note.body,
        detail: formatDate(note.updatedAt),
        target: { kind: 'note', noteId: note.id },
      })),
    },
    {
      buttons: [
        { text: 'Add a note', target: { kind: 'note' } },
        { text: archived ? 'Restore' : 'Archive', target: { kind: 'archive' } },
      ],
    },
    {
      heading: 'Related',
      rows: (related.data ?? []).map((row) => ({
        text: row.title,
        detail: [sourceOf(row), factsOf(row)].filter(Boolean).join(' · '),
        target: { kind: 'item', itemId: row.id },
      })),
    },
  ];
  useSent(page, { type: 'footer', sections: sections.filter(({ rows }) => rows?.length !== 0) });
  return null;
}
