import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Tick } from './Tick';
import { LAYOUT, MARGIN } from './tokens';
import { Touch, type TouchProps } from './Touch';

export interface RowProps extends Partial<Pick<TouchProps, 'onPress' | 'disabled' | 'style'>> {
  label: ReactNode;
  /** A second line. */
  detail?: string | null;
  /** A short value at the end. */
  value?: string;
  icon?: Glyph;
  danger?: boolean;
  /** It leads to another screen. */
  leadsOn?: boolean;
  /** Makes it a choice, with a tick when chosen. */
  checked?: boolean;
  role?: 'radio' | 'checkbox' | 'switch';
  /** Shown at the end in place of the tick. Nothing in it can be tapped by itself. */
  end?: ReactNode;
}

/** A line of a menu, a picker or a settings page. */
export function Row({
  label,
  detail,
  value,
  icon,
  danger,
  leadsOn,
  checked,
  role,
  end,
  onPress,
  disabled,
  style,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} size={20} tone={danger ? 'danger' : 'muted'} />}
      <View style={[LAYOUT.fill, styles.words]}>
        {typeof label === 'string' ? (
          <Text tone={danger ? 'danger' : 'text'} style={styles.text}>
            {label}
          </Text>
        ) : (
          label
        )}
        {detail ? (
          <Text variant="quiet" tone="muted" style={styles.text}>
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {end ??
        (role === 'checkbox' ? (
          <Tick checked={checked} />
        ) : (
          checked && <Icon icon={Check} size={20} tone="accent" />
        ))}
      {leadsOn && <Icon icon={ChevronRight} size={18} tone="muted" mirrored />}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touch
      feedback="shade"
      role={role ?? (checked === undefined ? 'button' : 'radio')}
      aria-checked={checked}
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, style]}
    >
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 48,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
  },
  words: { alignItems: 'flex-start', gap: 1 },
  text: { maxWidth: '100%' },
  value: { maxWidth: '45%' },
});
