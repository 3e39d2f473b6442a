import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from './Row';
import { useTheme } from './use-theme';

interface Props extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { accent, muted, surface, background } = useTheme().colors;
  const track = value
    ? ({ backgroundColor: accent, borderColor: accent, alignItems: 'flex-end' } as const)
    : { backgroundColor: surface, borderColor: muted };
  return (
    <Row
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      end={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: value ? background : muted }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
