import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ItemTag } from '../core/tags/read-tags';
import { Text } from '../ui/Text';
import { swatchOf } from '../ui/themes';
import { useTheme } from '../ui/use-theme';

interface Props {
  /** A suggestion, whose source is `ai`, has a dashed edge. */
  tag: Pick<ItemTag, 'name' | 'color'> & Partial<Pick<ItemTag, 'source'>>;
  large?: boolean;
}

export function TagChip({ tag, large }: Props): ReactNode {
  const { color, background } = swatchOf(useTheme(), tag.color);
  return (
    <View
      style={[
        styles.chip,
        large && styles.large,
        { backgroundColor: background },
        tag.source === 'ai' && { borderColor: color, borderStyle: 'dashed' },
      ]}
    >
      <Text variant={large ? 'label' : 'tiny'} numberOfLines={1} style={{ color }}>
        {tag.name}
      </Text>
    </View>
  );
}

interface ListProps {
  tags: readonly Props['tag'][];
  /** The rest are only counted. */
  most?: number;
  style?: ViewStyle;
}

export function TagChips({ tags, most = Infinity, style }: ListProps): ReactNode {
  if (tags.length === 0) return null;
  return (
    <View style={[styles.chips, style]}>
      {tags.slice(0, most).map((tag) => (
        <TagChip key={tag.name} tag={tag} />
      ))}
      {tags.length > most && <Text variant="tiny" tone="muted">{`+${tags.length - most}`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: 6 },
});
