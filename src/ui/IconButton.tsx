import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from './Icon';
import { TARGET } from './tokens';
import { Touch, type TouchProps } from './Touch';

type Props = TouchProps & IconProps & { label: string };

export function IconButton({ label, icon, size, tone, filled, mirrored, style, ...props }: Props): ReactNode {
  return (
    <Touch {...props} aria-label={label} style={[styles.button, style]}>
      <Icon {...{ icon, size, tone, filled, mirrored }} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
