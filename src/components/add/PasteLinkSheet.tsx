import type { ReactNode } from 'react';
import { Sheet } from '../../ui/Sheet';

export function PasteLinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  return <Sheet title="Paste link" onClose={onClose} />;
}
