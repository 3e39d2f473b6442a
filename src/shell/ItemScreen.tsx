import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Loaded } from '../components/Loaded';
import { NoteEditor } from '../features/notes/NoteEditor';
import { Reader } from '../features/reader/Reader';
import { Viewer } from '../features/viewer/Viewer';
import { useItem } from '../state/queries';
import type { ScreenProps } from '../state/routes';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Shows an item in the screen for its type, which can change: a link may turn out to be a PDF. */
export function ItemScreen({ route: { params: target } }: ScreenProps<'Item'>): ReactNode {
  const query = useItem(target.itemId);
  const item = query.data;
  if (!item) {
    return (
      <Screen>
        <Loaded query={query}>{() => <EmptyState icon={Trash} title="This item has been deleted" />}</Loaded>
      </Screen>
    );
  }
  switch (item.type) {
    case 'link':
    case 'article':
    case 'text':
      return <Reader key={item.id} item={item} target={target} />;
    case 'note':
      return <NoteEditor key={item.id} itemId={item.id} />;
    default:
      return <Viewer key={item.id} item={item} target={target} />;
  }
}
