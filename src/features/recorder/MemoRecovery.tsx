import type { ReactNode } from 'react';

export function MemoRecovery(): ReactNode {
  return null;
}
