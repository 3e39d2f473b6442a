import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { alignByScript, LAYOUT_DIRECTION, STYLE_FONT_SCALE } from '../platform/display';
import type { Colors } from './themes';
import { TYPE } from './tokens';
import { useTheme } from './use-theme';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: keyof Colors };

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactNode {
  const type = heldTo(TYPE[variant], props.maxFontSizeMultiplier);
  // In a right-to-left layout, the app's own English stays at the right too.
  const side =
    LAYOUT_DIRECTION === 'ltr' && typeof props.children === 'string' && alignByScript(props.children);
  return <NativeText {...props} style={[type, side, { color: useTheme().colors[tone] }, style]} />;
}

/** Only a phone heeds `maxFontSizeMultiplier` by itself. */
function heldTo(type: (typeof TYPE)['body'], most?: number | null): TextProps['style'] {
  if (!most || most >= STYLE_FONT_SCALE) return type;
  const share = most / STYLE_FONT_SCALE;
  return [type, { fontSize: type.fontSize * share, lineHeight: type.lineHeight * share }];
}
