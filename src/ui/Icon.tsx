import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { LAYOUT_DIRECTION } from '../platform/display';
import type { Colors } from './themes';
import { useTheme } from './use-theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

export interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: keyof Colors;
  filled?: boolean;
  /** It points along the line, and so turns around in a right-to-left layout. */
  mirrored?: boolean;
}

const MIRROR = { transform: [{ scaleX: LAYOUT_DIRECTION === 'rtl' ? -1 : 1 }] };

export const Icon = memo(function Icon({
  icon: Shape,
  size = 22,
  tone = 'text',
  filled,
  mirrored,
}: IconProps): ReactNode {
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden style={mirrored && MIRROR}>
      <Shape size={size} color={color} fill={filled ? color : 'none'} strokeWidth={1.8} />
    </View>
  );
});
