import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function BackupsScreen(): ReactNode {
  return <Screen title="Backups" />;
}
