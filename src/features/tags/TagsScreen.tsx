import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function TagsScreen(): ReactNode {
  return <Screen title="Tags" />;
}
