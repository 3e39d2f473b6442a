import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';
import { useTheme } from './use-theme';

type Props = TouchProps & {
  label: string;
  icon: Glyph;
  filled?: boolean;
  isMain?: boolean;
  /** Shows the label underneath. */
  isNamed?: boolean;
};

/** A control of the recorder or the player. */
export function RoundButton({ label, icon, filled, isMain, isNamed, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touch {...props} aria-label={label} style={isNamed && styles.named}>
      <View
        style={[
          styles.disc,
          !isMain && styles.lesser,
          { backgroundColor: isMain ? colors.accent : colors.surface },
        ]}
      >
        <Icon icon={icon} filled={filled} size={isMain ? 28 : 24} tone={isMain ? 'background' : 'accent'} />
      </View>
      {isNamed && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  named: { flex: 1, maxWidth: 140, alignItems: 'center', gap: 8 },
  disc: { width: 68, height: 68, borderRadius: 34, alignItems: 'center', justifyContent: 'center' },
  lesser: { width: 56, height: 56, margin: 6 },
  label: { textAlign: 'center' },
});
