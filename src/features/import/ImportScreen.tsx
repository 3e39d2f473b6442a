import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ImportScreen(): ReactNode {
  return <Screen title="Import" />;
}
