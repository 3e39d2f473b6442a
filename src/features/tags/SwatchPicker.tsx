import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { SWATCH_NAMES, VIVID } from '../../ui/themes';
import { MARGIN } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { useTheme } from '../../ui/use-theme';

export function SwatchPicker({
  chosen,
  onChoose,
}: {
  chosen: string | null;
  onChoose: (swatch: string | null) => void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {[null, ...SWATCH_NAMES].map((name) => (
        <Touch
          key={name ?? 'none'}
          role="radio"
          aria-label={name ?? 'No colour'}
          aria-checked={name === chosen}
          onPress={() => onChoose(name)}
          style={[styles.ring, name === chosen && { borderColor: colors.text }]}
        >
          <View style={[styles.swatch, { backgroundColor: name ? VIVID[name] : colors.surface }]}>
            {!name && <Icon icon={Ban} size={18} tone="muted" />}
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
    paddingHorizontal: MARGIN - 4,
    paddingVertical: 8,
  },
  ring: { padding: 2, borderRadius: 24, borderWidth: 2, borderColor: 'transparent' },
  swatch: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
});
