import type { ReactNode } from 'react';
import type { Routes } from '../../state/routes';
import { Screen } from '../../ui/Screen';

export function NoteEditor({ itemId }: Routes['Note']): ReactNode {
  return <Screen title={itemId ? 'Note' : 'New note'} />;
}
