import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { NoteList } from '../../components/NoteList';
import type { ScreenProps } from '../../state/routes';
import { useNotes } from '../../state/use-notes';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function ItemNotesScreen({ route, navigation }: ScreenProps<'ItemNotes'>): ReactNode {
  const { itemId } = route.params;
  const add = { label: 'Add a note', onPress: () => navigation.navigate('Note', { itemId }) };
  return (
    <Screen title="Notes">
      {useNotes(itemId).data?.length === 0 ? (
        <EmptyState icon={NotebookPen} title="No notes on this yet" action={add} />
      ) : (
        <NoteList itemId={itemId} />
      )}
    </Screen>
  );
}
