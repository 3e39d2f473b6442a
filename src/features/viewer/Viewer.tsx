import type { ReactNode } from 'react';
import type { Item } from '../../core/db/schema';
import type { ItemTarget } from '../../state/routes';
import { Screen } from '../../ui/Screen';

export function Viewer({ item }: { item: Item; target: ItemTarget }): ReactNode {
  return <Screen title={item.title} />;
}
