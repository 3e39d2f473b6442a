import { useAtom } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { ItemListScreen } from '../../components/item-list/ItemListScreen';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { AddMenu } from './AddMenu';
import { filterAtom, isFiltered } from './filter';
import { FilterBar } from './FilterBar';

export function LibraryScreen(): ReactNode {
  const [filter, setFilter] = useAtom(filterAtom);
  const [isAdding, setAdding] = useState(false);
  const add = (): void => setAdding(true);

  let empty = (
    <EmptyState
      icon={LibraryBig}
      title="Your library is empty"
      action={{ label: 'Save something', onPress: add }}
    />
  );
  if (isFiltered(filter)) {
    const clear = (): void => setFilter({ archived: filter.archived });
    empty = (
      <EmptyState
        icon={FunnelX}
        title="No items match these filters"
        action={{ label: 'Clear filters', onPress: clear }}
      />
    );
  } else if (filter.archived) {
    empty = (
      <EmptyState
        icon={Archive}
        title="Nothing archived"
        action={{ label: 'Back to the library', onPress: () => setFilter({}) }}
      />
    );
  }

  return (
    <>
      <ItemListScreen
        large
        title={filter.archived ? 'Archive' : 'Library'}
        actions={<IconButton icon={Plus} size={26} tone="accent" label="Add" onPress={add} />}
        view={filter}
        filters={<FilterBar />}
        empty={empty}
      />
      {isAdding && <AddMenu onClose={() => setAdding(false)} />}
    </>
  );
}
