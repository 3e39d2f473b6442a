import type { ReactNode } from 'react';
import { Sheet } from '../../ui/Sheet';

export function AddMenu({ onClose }: { onClose: () => void }): ReactNode {
  return <Sheet title="Add" onClose={onClose} />;
}
