import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, TARGET } from './tokens';
import { Touch } from './Touch';
import { useTheme } from './use-theme';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  /** `radio` where only one of a group can be chosen, `button` where it opens something. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ label, selected, onPress, icon, role = 'checkbox' }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? 'background' : 'text';
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: selected ? colors.accent : colors.surface }]}>
        {icon && <Icon icon={icon} size={15} tone={ink} />}
        <Text variant="label" tone={ink}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, paddingVertical: 4, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
});
