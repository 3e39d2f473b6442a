import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createCollection } from '../core/collections/collections';
import { tidyLine } from '../core/names';
import { narrowByName } from '../core/tags/read-tags';
import { describeFailure } from '../state/failure';
import { useLibrary } from '../state/library';
import { useCollectionTree } from '../state/queries';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { LAYOUT, MARGIN } from '../ui/tokens';
import { Loaded } from './Loaded';

interface Props {
  title?: string;
  /** What choosing no collection is called. */
  noneLabel?: string;
  chosen?: number | null;
  /** When it throws, the message is shown and the sheet stays open. */
  onChoose: (collectionId: number | null) => unknown;
  onClose: () => void;
}

const DEEPEST_INDENT = 6;

export function CollectionPicker({
  title = 'Collection',
  noneLabel = 'No collection',
  chosen,
  onChoose,
  onClose,
}: Props): ReactNode {
  const library = useLibrary();
  const tree = useCollectionTree();
  const [typed, setTyped] = useState('');
  const { mutate: choose, error } = useMutation({
    mutationFn: async (choice: number | null | 'new') =>
      onChoose(choice === 'new' ? await createCollection(library, typed) : choice),
    onSuccess: () => onClose(),
  });
  const name = tidyLine(typed);
  const listed = narrowByName(tree.data ?? [], name);
  const isNew = name !== '' && !listed.some((one) => one.name.toLowerCase() === name.toLowerCase());

  return (
    <Sheet tall title={title} onClose={onClose}>
      <View style={LAYOUT.block}>
        <TextField
          label="Find or create a collection"
          hideLabel
          placeholder="Find or create a collection"
          value={typed}
          error={error && describeFailure(error)}
          onChangeText={setTyped}
          onSubmitEditing={() => isNew && choose('new')}
        />
      </View>
      {isNew && <Row icon={FolderPlus} label={`Create “${name}”`} onPress={() => choose('new')} />}
      {name === '' && (
        <Row icon={Inbox} label={noneLabel} checked={chosen === null} onPress={() => choose(null)} />
      )}
      <Loaded query={tree}>
        {(all) => (
          <FlashList
            data={listed}
            keyExtractor={({ id }) => String(id)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <Row
                icon={Folder}
                label={item.name}
                detail={name && all.find(({ id }) => id === item.parentId)?.name}
                checked={chosen === item.id}
                onPress={() => choose(item.id)}
                style={name === '' && indentOf(item.depth)}
              />
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export function indentOf(depth: number, from = MARGIN): ViewStyle {
  return { paddingStart: from + Math.min(depth, DEEPEST_INDENT) * MARGIN };
}
