import type { ReactNode } from 'react';

export function FetchBacklog(): ReactNode {
  return null;
}
