import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { LAYOUT, MARGIN, RADIUS } from './tokens';
import { useTheme } from './use-theme';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A row with a number that moves in exact steps. */
export function Stepper({ label, value, min, max, step, format = String, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const move = (by: number): void => onChange(Math.min(max, Math.max(min, Number((value + by).toFixed(2)))));
  const name = label.toLowerCase();
  return (
    <View style={[LAYOUT.wrap, styles.row]}>
      <Text>{label}</Text>
      <View style={[LAYOUT.line, { backgroundColor: colors.surface, borderRadius: RADIUS }]}>
        <IconButton
          icon={Minus}
          size={18}
          label={`Decrease ${name}`}
          disabled={value <= min}
          onPress={() => move(-step)}
        />
        <Text aria-live="polite" variant="strong" style={styles.value}>
          {format(value)}
        </Text>
        <IconButton
          icon={Plus}
          size={18}
          label={`Increase ${name}`}
          disabled={value >= max}
          onPress={() => move(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: MARGIN, paddingVertical: 4 },
  value: { minWidth: 48, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
