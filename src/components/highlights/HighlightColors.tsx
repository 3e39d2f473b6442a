import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR_NAMES, HIGHLIGHT_COLORS, type HighlightColor } from '../../core/highlights/highlights';
import { Icon } from '../../ui/Icon';
import { VIVID } from '../../ui/themes';
import { TARGET } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { useTheme } from '../../ui/use-theme';

interface Props {
  /** Buttons that each make a highlight, a choice of one colour, or a filter. */
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: readonly HighlightColor[];
  onChoose: (color: HighlightColor) => void;
}

export function HighlightColors({ role = 'button', chosen, onChoose }: Props): ReactNode {
  const darkTone = useTheme().isDark ? 'background' : 'text';
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label="Colour" style={styles.colors}>
      {HIGHLIGHT_COLORS.map((color) => (
        <Touch
          key={color}
          role={role}
          aria-label={role === 'button' ? `Highlight in ${color}` : COLOR_NAMES[color]}
          aria-checked={chosen?.includes(color)}
          onPress={() => onChoose(color)}
          style={styles.target}
        >
          <View style={[styles.dot, { backgroundColor: VIVID[color] }]}>
            {chosen?.includes(color) && <Icon icon={Check} size={18} tone={darkTone} />}
          </View>
        </Touch>
      ))}
    </View>
  );
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  colors: { flexDirection: 'row' },
  target: { ...CENTRED, width: TARGET, height: TARGET },
  dot: { ...CENTRED, width: 28, height: 28, borderRadius: 14 },
});
