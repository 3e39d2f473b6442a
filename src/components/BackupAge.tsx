import type { ReactNode } from 'react';

export function BackupAge(): ReactNode {
  return null;
}
