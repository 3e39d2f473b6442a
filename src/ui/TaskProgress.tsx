import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeepRunning } from '../platform/use-keep-running';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { LAYOUT, MARGIN } from './tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  onStop: () => unknown;
}

export function TaskProgress({ label, value, onStop }: Props): ReactNode {
  useKeepRunning();
  return (
    <View style={[LAYOUT.line, styles.line]}>
      <View style={[LAYOUT.fill, styles.bar]}>
        <Text aria-live="polite">{label}…</Text>
        <ProgressBar label={label} value={value} />
      </View>
      <Button kind="plain" label="Stop" onPress={() => onStop()} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingStart: MARGIN, paddingEnd: 4, paddingVertical: 12 },
  bar: { gap: 8 },
});
