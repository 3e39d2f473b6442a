import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Colors } from './themes';
import { TYPE } from './tokens';
import { useTheme } from './use-theme';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: keyof Colors };

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactNode {
  return <NativeText {...props} style={[TYPE[variant], { color: useTheme().colors[tone] }, style]} />;
}
