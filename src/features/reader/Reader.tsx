import type { ReactNode } from 'react';
import type { Item } from '../../core/db/schema';
import { useHighlights } from '../../state/queries';
import type { ItemTarget } from '../../state/routes';
import { ArticleView } from './ArticleView';
import { LinkView } from './LinkView';

export function Reader({ item, target }: { item: Item; target: ItemTarget }): ReactNode {
  const highlights = useHighlights(item.id);
  return item.type === 'link' ? (
    <LinkView item={item} highlights={highlights.data ?? []} />
  ) : (
    <ArticleView item={item} target={target} highlights={highlights} />
  );
}
