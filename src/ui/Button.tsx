import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { LAYOUT, RADIUS } from './tokens';
import { Touch, type TouchProps } from './Touch';
import { useTheme } from './use-theme';

const KINDS = {
  primary: { ground: 'accent', ink: 'background' },
  danger: { ground: 'danger', ink: 'background' },
  secondary: { ground: 'surface', ink: 'accent' },
  plain: { ground: null, ink: 'accent' },
} as const;

type Props = TouchProps & { label: string; kind?: keyof typeof KINDS; icon?: Glyph; busy?: boolean };

export function Button({ label, kind = 'primary', icon, busy, disabled, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const { ground, ink } = KINDS[kind];
  return (
    <Touch
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[LAYOUT.line, styles.button, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={ink} />
      )}
      <Text variant="strong" tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
    justifyContent: 'center',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
