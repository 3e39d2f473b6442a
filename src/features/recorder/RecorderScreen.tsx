import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function RecorderScreen(): ReactNode {
  return <Screen title="Record memo" />;
}
