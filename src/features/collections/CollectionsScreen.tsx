import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function CollectionsScreen(): ReactNode {
  return <Screen large title="Collections" />;
}
