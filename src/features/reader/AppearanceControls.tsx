import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemePicker } from '../../components/ThemePicker';
import type { Preferences } from '../../core/preferences/preferences';
import { usePreferences } from '../../state/preferences';
import { Chip } from '../../ui/Chip';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { LAYOUT, MARGIN } from '../../ui/tokens';
import { FONTS } from './fonts';

const FAMILIES = Object.keys(FONTS) as Preferences['fontFamily'][];

export function AppearanceControls(): ReactNode {
  const [chosen, change] = usePreferences();
  return (
    <>
      <View style={[LAYOUT.wrap, styles.row]}>
        <Text>Font</Text>
        <View role="radiogroup" aria-label="Font" style={[LAYOUT.wrap, LAYOUT.shrink]}>
          {FAMILIES.map((fontFamily) => (
            <Chip
              key={fontFamily}
              role="radio"
              label={FONTS[fontFamily].label}
              selected={fontFamily === chosen.fontFamily}
              onPress={() => change({ fontFamily })}
            />
          ))}
        </View>
      </View>
      <Stepper
        label="Font size"
        value={chosen.fontSize}
        min={12}
        max={28}
        step={1}
        onChange={(fontSize) => change({ fontSize })}
      />
      <Stepper
        label="Line height"
        value={chosen.lineHeight}
        min={1.2}
        max={2.2}
        step={0.05}
        format={(value) => value.toFixed(2)}
        onChange={(lineHeight) => change({ lineHeight })}
      />
      <ThemePicker />
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: MARGIN, paddingVertical: 4 },
});
