import type { Item } from '../../core/db/schema';
import { lengthSecOf } from '../../core/items/length';
import { FETCH_FAILURES } from '../../core/links/failures';
import { useItemTags } from '../../state/queries';
import { formatDate, formatMinutes } from '../../ui/format';
import { swatchOf } from '../../ui/themes';
import { useTheme } from '../../ui/use-theme';
import { type Page, useSent } from './use-page';

/** Fills in what stands above the article. True once it has all of its height. */
export function useHeader(page: Page, item: Item): boolean {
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
  return !tags.isPending;
}

function bylineOf(item: Item): string {
  const seconds = lengthSecOf(item);
  const date =
    item.publishedAt === null ? `Saved ${formatDate(item.createdAt)}` : formatDate(item.publishedAt);
  // Isolated, so that a name in Arabic does not take the date's digits along.
  const author = item.author && `\u2068${item.author}\u2069`;
  const facts = seconds ? [date, `${formatMinutes(seconds)} read`] : [date];
  return [author, ...facts.map((fact) => fact.replaceAll(' ', '\u00a0'))].filter(Boolean).join(' · ');
}
