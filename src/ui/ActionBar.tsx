import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../platform/display';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { MARGIN, RADIUS } from './tokens';
import { Touch } from './Touch';
import { useTheme } from './use-theme';

export interface Action {
  icon: Glyph;
  label: string;
  onPress: () => void;
  filled?: boolean;
  danger?: boolean;
}

const LEAST_WIDTH = 48;

/** A few actions side by side, each an icon over its name. With large text they take more lines. */
export function ActionBar({
  actions,
  disabled,
}: {
  actions: readonly Action[];
  disabled?: boolean;
}): ReactNode {
  const tile = { backgroundColor: useTheme().colors.surface, flexBasis: LEAST_WIDTH * useFontScale() ** 1.5 };
  return (
    <View style={styles.bar}>
      {actions.map(({ icon, label, onPress, filled, danger }) => (
        <Touch key={label} onPress={onPress} disabled={disabled} style={[styles.action, tile]}>
          <Icon icon={icon} tone={danger ? 'danger' : 'accent'} filled={filled} />
          <Text variant="tiny" style={styles.label}>
            {label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: MARGIN, paddingVertical: 8 },
  action: { flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: 11, borderRadius: RADIUS },
  label: { textAlign: 'center', letterSpacing: -0.35 },
});
