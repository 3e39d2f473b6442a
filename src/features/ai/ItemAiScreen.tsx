import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ItemAiScreen(): ReactNode {
  return <Screen title="AI suggestions" />;
}
