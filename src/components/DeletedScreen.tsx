import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Stands in for a screen whose subject was deleted elsewhere while it was open. */
export function DeletedScreen({ noun }: { noun: string }): ReactNode {
  return (
    <Screen>
      <EmptyState icon={Trash} title={`This ${noun} has been deleted`} />
    </Screen>
  );
}
