import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../ui/format';
import { Text } from '../../ui/Text';
import { LAYOUT } from '../../ui/tokens';

interface Props {
  heading: string;
  detail: string;
  /** By label. Together they account for every entry of the file. */
  counts: Record<string, number>;
}

export function Tally({ heading, detail, counts }: Props): ReactNode {
  return (
    <View style={LAYOUT.block}>
      <View role="status" aria-live="polite">
        <Text role="heading" aria-level={2} variant="heading">
          {heading}
        </Text>
        <Text tone="muted">{detail}</Text>
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: 72, alignItems: 'flex-start' } });
