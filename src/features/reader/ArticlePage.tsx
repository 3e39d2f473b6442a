import { type ReactNode, type RefObject, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { Highlight, Item } from '../../core/db/schema';
import { SandboxedPage } from '../../platform/SandboxedPage';
import { PAGE_HTML } from '../../reader-page/generated/page';
import type { FromPage, Look, PageHighlight, ToPage } from '../../reader-page/protocol';
import type { ItemTarget } from '../../state/routes';
import { useTheme } from '../../ui/use-theme';
import { type Page, useLook } from './use-page';
import { usePictures } from './use-pictures';
import { useSurroundings } from './use-surroundings';

interface Props {
  item: Item;
  target: ItemTarget;
  /** These two are undefined while they load, during which the page already starts. */
  body: { html: string; text: string } | undefined;
  highlights: Highlight[] | undefined;
  insets: Look['insets'];
  /** The text at the top of the view, where a new page or a new text takes up again. */
  topOffset: RefObject<number | null>;
  page: Page;
  onReady: (page: Page) => void;
  onMessage: (message: FromPage) => void;
}

/** The reader page, kept in step with the library. */
export function ArticlePage(props: Props): ReactNode {
  const { item, target, body, highlights, insets, topOffset, page, onReady, onMessage } = props;
  const { title, language } = item;
  const html = body?.html;
  const letters = useMemo(() => `${title}${html ?? ''}`, [title, html]);
  const sendPicture = usePictures(page, item);
  const hasFont = useLook(page, insets, letters);
  const hasHeader = useSurroundings(page, item);
  useEffect(
    () => highlights && page?.send({ type: 'highlights', highlights: highlights.flatMap(placed) }),
    [page, highlights],
  );

  const isComplete = hasFont && hasHeader && html !== undefined && highlights !== undefined;
  // An import brings progress without an anchor. What it has finished opens at its start.
  const startOffset = useEffectEvent(
    () => topOffset.current ?? item.anchor ?? Math.floor((item.progress % 1) * (body?.text.length ?? 0)),
  );
  useEffect(() => {
    if (isComplete) page?.send({ type: 'article', article: { html, language }, offset: startOffset() });
  }, [page, isComplete, html, language]);

  const visited = useRef<ItemTarget>(null);
  const visit = useEffectEvent(({ words, matchOffset = 0, highlightId }: ItemTarget) => {
    const offset = highlights?.find(({ id }) => id === highlightId)?.startOffset;
    if (offset != null) page?.send({ type: 'look-at', offset });
    else if (words?.length) page?.send({ type: 'find', query: { needles: words, from: matchOffset } });
  });
  useEffect(() => {
    if (!page || !isComplete || visited.current === target) return;
    visited.current = target;
    visit(target);
  }, [page, isComplete, target]);

  return (
    <SandboxedPage<ToPage, FromPage>
      html={PAGE_HTML}
      label="Article"
      backgroundColor={useTheme().colors.background}
      onReady={onReady}
      onMessage={(message) =>
        message.type === 'need-picture' ? void sendPicture(message.src) : onMessage(message)
      }
    />
  );
}

function placed({ id, startOffset: start, endOffset: end, color, comment }: Highlight): PageHighlight[] {
  return start === null || end === null ? [] : [{ id, start, end, color, hasComment: comment !== null }];
}
