import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function TagScreen(): ReactNode {
  return <Screen title="" />;
}
