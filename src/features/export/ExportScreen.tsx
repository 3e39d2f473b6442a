import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ExportScreen(): ReactNode {
  return <Screen title="Export" />;
}
