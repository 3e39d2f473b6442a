import type { ReactNode } from 'react';
import type { Item } from '../../core/db/schema';
import { listHighlights } from '../../core/highlights/highlights';
import type { ItemTarget } from '../../state/routes';
import { useLibraryQuery } from '../../state/use-library-query';
import { ArticleView } from './ArticleView';
import { LinkView } from './LinkView';

export function Reader({ item, target }: { item: Item; target: ItemTarget }): ReactNode {
  const highlights = useLibraryQuery(['highlights', item.id], (library) => listHighlights(library, item.id), [
    'highlights',
  ]);
  return item.type === 'link' ? (
    <LinkView item={item} highlights={highlights.data ?? []} />
  ) : (
    <ArticleView item={item} target={target} highlights={highlights} />
  );
}
