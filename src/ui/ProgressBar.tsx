import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './use-theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2, alignSelf: 'stretch' } });
