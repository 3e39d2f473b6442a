import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HighlightColor } from '../../core/highlights/highlights';
import { Text } from '../../ui/Text';
import { VIVID } from '../../ui/themes';
import { LAYOUT } from '../../ui/tokens';

interface Props {
  text: string;
  color: HighlightColor;
  lines?: number;
  children?: ReactNode;
}

/** A highlighted passage beside a bar of its colour. */
export function Quote({ text, color, lines, children }: Props): ReactNode {
  return (
    <View style={styles.quote}>
      <View style={[styles.bar, { backgroundColor: VIVID[color] }]} />
      <View style={[LAYOUT.fill, styles.words]}>
        <Text numberOfLines={lines}>{text}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { flexDirection: 'row', gap: 12 },
  bar: { width: 4, borderRadius: 2 },
  words: { gap: 6 },
});
