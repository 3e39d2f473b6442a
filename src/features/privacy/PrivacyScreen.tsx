import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function PrivacyScreen(): ReactNode {
  return <Screen title="Privacy" />;
}
