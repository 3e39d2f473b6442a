import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { indentOf } from '../../components/CollectionPicker';
import type { CountedCollection } from '../../core/collections/collection-tree';
import { formatNumber } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { TARGET } from '../../ui/tokens';

interface Props {
  collection: CountedCollection;
  isFolded: boolean;
  onFold: () => void;
  onOpen: () => void;
  onEdit: () => void;
}

const EDGE = 8;

export function CollectionRow({
  collection: { name, depth, childCount, itemCount },
  isFolded,
  onFold,
  onOpen,
  onEdit,
}: Props): ReactNode {
  return (
    <View style={[styles.line, indentOf(depth, EDGE)]}>
      {childCount > 0 ? (
        <IconButton
          icon={isFolded ? ChevronRight : ChevronDown}
          mirrored
          size={20}
          label={`${isFolded ? 'Expand' : 'Collapse'} ${name}`}
          onPress={onFold}
        />
      ) : (
        <View style={styles.leaf}>
          <Icon icon={Folder} size={20} tone="muted" />
        </View>
      )}
      <Row label={name} value={formatNumber(itemCount)} onPress={onOpen} style={styles.row} />
      <IconButton icon={Ellipsis} tone="muted" label={`Edit ${name}`} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingEnd: EDGE },
  leaf: { width: TARGET, alignItems: 'center' },
  row: { flex: 1, paddingHorizontal: 2 },
});
