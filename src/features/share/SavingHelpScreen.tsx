import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function SavingHelpScreen(): ReactNode {
  return <Screen title="Save from other apps" />;
}
