import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useHasWaited } from './use-has-waited';
import { useTheme } from './use-theme';

/** Most waits are over before this, and a spinner would only flash. */
const DELAY_MS = 300;

export function Spinner(): ReactNode {
  const { colors } = useTheme();
  const isLate = useHasWaited(DELAY_MS);
  return (
    <View style={styles.place}>
      {isLate && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({ place: { flexGrow: 1, minHeight: 64, justifyContent: 'center' } });
