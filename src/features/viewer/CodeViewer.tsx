import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CodeActions } from '../../components/CodeActions';
import type { Item } from '../../core/db/schema';
import { Text } from '../../ui/Text';
import { HAIRLINE, LAYOUT, RADIUS } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';
import { ItemPage } from './ItemPage';

export function CodeViewer({ item }: { item: Item }): ReactNode {
  const { colors } = useTheme();
  return (
    <ItemPage item={item}>
      <View role="group" aria-label="Value" style={LAYOUT.block}>
        <Text selectable style={[styles.value, { borderColor: colors.hairline }]}>
          {item.codeValue}
        </Text>
      </View>
      <CodeActions value={item.codeValue ?? ''} />
    </ItemPage>
  );
}

const styles = StyleSheet.create({
  value: {
    padding: 16,
    borderRadius: RADIUS,
    borderWidth: HAIRLINE,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
});
