import type { ReactNode } from 'react';

export function FileInspector(): ReactNode {
  return null;
}
