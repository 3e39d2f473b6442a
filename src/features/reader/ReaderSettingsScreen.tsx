import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ReaderSettingsScreen(): ReactNode {
  return <Screen title="Reader" />;
}
