import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { outOfReach } from '../platform/focus';

/** For a web view that works in the background. It has a place on the screen, or a phone would not start it. */
export function OutOfSight({ children }: { children: ReactNode }): ReactNode {
  return (
    <View {...outOfReach(true)} style={styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
