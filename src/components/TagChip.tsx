import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

const styles = StyleSheet.create({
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
