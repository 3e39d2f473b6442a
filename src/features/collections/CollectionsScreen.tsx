import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Folders from 'lucide-react-native/icons/folders';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { type CountedCollection, readCountedTree } from '../../core/collections/collection-tree';
import { useNavigator } from '../../state/routes';
import { useLibraryQuery } from '../../state/use-library-query';
import { EmptyState } from '../../ui/EmptyState';
import { Hairline } from '../../ui/Hairline';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { toggled } from '../../ui/toggled';
import { CollectionMenu } from './CollectionMenu';
import { CollectionRow } from './CollectionRow';
import { NewCollectionSheet } from './NewCollectionSheet';

export function CollectionsScreen(): ReactNode {
  const { navigate } = useNavigator();
  const query = useLibraryQuery(['counted-tree'], readCountedTree, ['collections', 'items']);
  const [folded, setFolded] = useState<readonly number[]>([]);
  const [sheet, setSheet] = useState<'new' | CountedCollection | null>(null);
  const create = { label: 'New collection', onPress: () => setSheet('new') };
  const close = (): void => setSheet(null);

  const elsewhere = (
    <View>
      <Row icon={Tag} label="Tags" leadsOn onPress={() => navigate('Tags')} />
      <Row icon={Highlighter} label="Highlights" leadsOn onPress={() => navigate('Highlights')} />
      <Hairline />
    </View>
  );
  return (
    <Screen
      large
      title="Collections"
      scrolls={false}
      actions={query.data?.length ? <IconButton icon={FolderPlus} tone="accent" {...create} /> : null}
    >
      <Loaded query={query}>
        {(tree) =>
          tree.length === 0 ? (
            <>
              {elsewhere}
              <EmptyState icon={Folders} title="No collections yet" action={create} />
            </>
          ) : (
            <List
              data={withoutFolded(tree, folded)}
              keyExtractor={({ id }) => String(id)}
              ListHeaderComponent={elsewhere}
              renderItem={({ item }) => (
                <CollectionRow
                  collection={item}
                  isFolded={folded.includes(item.id)}
                  onFold={() => setFolded(toggled(folded, item.id))}
                  onOpen={() => navigate('Collection', { collectionId: item.id })}
                  onEdit={() => setSheet(item)}
                />
              )}
            />
          )
        }
      </Loaded>
      {sheet === 'new' ? (
        <NewCollectionSheet onClose={close} />
      ) : (
        sheet && <CollectionMenu collection={sheet} tree={query.data ?? []} onClose={close} />
      )}
    </Screen>
  );
}

function withoutFolded(tree: CountedCollection[], folded: readonly number[]): CountedCollection[] {
  let foldedAt = Infinity;
  return tree.filter(({ id, depth }) => {
    if (depth > foldedAt) return false;
    foldedAt = folded.includes(id) ? depth : Infinity;
    return true;
  });
}
