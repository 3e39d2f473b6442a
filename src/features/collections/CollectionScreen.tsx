import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function CollectionScreen(): ReactNode {
  return <Screen title="" />;
}
