import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function SearchScreen(): ReactNode {
  return <Screen large title="Search" />;
}
