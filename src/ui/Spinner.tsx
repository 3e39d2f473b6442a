import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from './use-theme';

/** Most waits are over before this, and a spinner would only flash. */
const DELAY_MS = 300;

export function Spinner(): ReactNode {
  const { colors } = useTheme();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.place}>
      {isLate && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({ place: { flexGrow: 1, minHeight: 64, justifyContent: 'center' } });
