import type { ReactNode } from 'react';

export function ShareIntake(): ReactNode {
  return null;
}
