import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function HighlightsScreen(): ReactNode {
  return <Screen title="Highlights" />;
}
