import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function AiSettingsScreen(): ReactNode {
  return <Screen title="AI" />;
}
