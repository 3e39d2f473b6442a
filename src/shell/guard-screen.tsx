import type { ReactElement } from 'react';
import { Stacked } from '../platform/Stacked';
import { CrashGuard } from './CrashGuard';

interface Layout {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

/** A navigator's `screenLayout`. */
export function guardScreen({ navigation, children }: Layout): ReactElement {
  return (
    <Stacked>
      <CrashGuard onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
        {children}
      </CrashGuard>
    </Stacked>
  );
}
