import Folder from 'lucide-react-native/icons/folder';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Filing } from '../core/items/insert-item';
import { useCollectionTree, useTags } from '../state/queries';
import { Row } from '../ui/Row';
import { LAYOUT } from '../ui/tokens';
import { CollectionPicker } from './CollectionPicker';
import { TagChip } from './TagChip';
import { TagPicker } from './TagPicker';

/** Two rows that choose the collection and the tags of something that is not saved yet. */
export function FilingFields({
  filing,
  onChange,
}: {
  filing: Filing;
  onChange: (filing: Filing) => void;
}): ReactNode {
  const { collectionId = null, tagIds = [] } = filing;
  const [picking, setPicking] = useState<'collection' | 'tags' | null>(null);
  const collection = useCollectionTree().data?.find(({ id }) => id === collectionId);
  const tags = useTags().data?.filter(({ id }) => tagIds.includes(id)) ?? [];
  const close = (): void => setPicking(null);

  function changeTag(tagId: number, isChosen: boolean): void {
    const others = tagIds.filter((id) => id !== tagId);
    onChange({ ...filing, tagIds: isChosen ? [...others, tagId] : others });
  }

  const chips = (
    <View style={[LAYOUT.wrap, styles.chips]}>
      {tags.map((tag) => (
        <TagChip key={tag.id} tag={tag} />
      ))}
    </View>
  );
  return (
    <>
      <Row
        icon={Folder}
        label="Collection"
        value={collection?.name ?? 'None'}
        leadsOn
        onPress={() => setPicking('collection')}
      />
      <Row
        icon={Tag}
        label="Tags"
        {...(tags.length > 0 ? { end: chips } : { value: 'None' })}
        leadsOn
        onPress={() => setPicking('tags')}
      />
      {picking === 'collection' && (
        <CollectionPicker
          chosen={collectionId}
          onChoose={(id) => onChange({ ...filing, collectionId: id })}
          onClose={close}
        />
      )}
      {picking === 'tags' && <TagPicker chosen={tagIds} onChange={changeTag} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '60%', justifyContent: 'flex-end', columnGap: 4, rowGap: 4 },
});
