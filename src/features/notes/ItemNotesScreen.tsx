import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ItemNotesScreen(): ReactNode {
  return <Screen title="Notes" />;
}
