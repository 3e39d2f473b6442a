import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function RequestsScreen(): ReactNode {
  return <Screen title="Requests" />;
}
