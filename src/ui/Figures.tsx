import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from './format';
import { Text } from './Text';
import { LAYOUT } from './tokens';

/** Large numbers side by side, each above its label. */
export function Figures({ counts }: { counts: Record<string, number> }): ReactNode {
  return (
    <View style={LAYOUT.wrap}>
      {Object.entries(counts).map(([label, count]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(count)}`}
          style={styles.figure}
        >
          <Text variant="title">{formatNumber(count)}</Text>
          <Text variant="quiet" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: 72, alignItems: 'flex-start' } });
