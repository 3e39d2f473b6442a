import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ScannerScreen(): ReactNode {
  return <Screen title="Scan" />;
}
