import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { countItems, type ItemView } from '../../core/items/list-items';
import { useLibraryQuery } from '../../state/use-library-query';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { formatNumber } from '../../ui/format';
import type { Glyph } from '../../ui/Icon';
import { LAYOUT, MARGIN } from '../../ui/tokens';
import { ItemListScreen } from './ItemListScreen';

interface Props {
  title?: string;
  shelf: Pick<ItemView, 'collectionId' | 'tagId'>;
  icon: Glyph;
  /** How to put something here. */
  hint: string;
}

/** The items of one collection or tag, with its archived ones a tap away. */
export function ShelfScreen({ title, shelf, icon, hint }: Props): ReactNode {
  const [wantsArchive, setWantsArchive] = useState(false);
  const { data: archivedCount = 0 } = useLibraryQuery(
    ['archived-count', shelf],
    (library) => countItems(library, { ...shelf, archived: true }),
    ['items', 'tags', 'collections'],
  );
  const archived = wantsArchive && archivedCount > 0;
  return (
    <ItemListScreen
      title={title}
      view={{ ...shelf, archived }}
      empty={
        <EmptyState
          icon={icon}
          title={archivedCount > 0 ? 'Everything here is archived' : 'Nothing here yet'}
          detail={hint}
        />
      }
      filters={
        archivedCount > 0 && (
          <View style={[LAYOUT.line, { paddingHorizontal: MARGIN }]}>
            <Chip
              icon={Archive}
              label={`Archived · ${formatNumber(archivedCount)}`}
              selected={archived}
              onPress={() => setWantsArchive(!archived)}
            />
          </View>
        )
      }
    />
  );
}
