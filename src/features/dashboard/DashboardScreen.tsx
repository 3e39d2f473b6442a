import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function DashboardScreen(): ReactNode {
  return <Screen large title="Dashboard" />;
}
