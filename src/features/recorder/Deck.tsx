import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatClock } from '../../ui/format';
import { Text } from '../../ui/Text';
import { LAYOUT, MARGIN, ROOMY_HEIGHT } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

export const BAR_COUNT = 50;
const BAR_STEP = 7;
const WAVE_HEIGHT = 140;
const SILENCE = new Array<number>(BAR_COUNT).fill(0);

interface Props {
  seconds: number;
  /** From 0 to 1, the latest last. */
  levels: number[];
  status: string;
  isLive?: boolean;
  children: ReactNode;
}

/** The recorder's face: a timer and a waveform over its buttons. */
export function Deck({ seconds, levels, status, isLive, children }: Props): ReactNode {
  const { colors } = useTheme();
  const isShort = useWindowDimensions().height < ROOMY_HEIGHT;
  return (
    <>
      <View style={styles.face}>
        <Text role="timer" maxFontSizeMultiplier={1.3} style={styles.timer}>
          {formatClock(seconds)}
        </Text>
        <View style={LAYOUT.line}>
          {isLive && <View style={[styles.lamp, { backgroundColor: colors.danger }]} />}
          <Text tone="muted" aria-live="polite">
            {status}
          </Text>
        </View>
        <View
          accessible
          role="img"
          aria-label="Waveform"
          style={[styles.wave, isShort && { marginVertical: 0 }]}
        >
          <Svg
            width="100%"
            height={isShort ? WAVE_HEIGHT / 2.5 : WAVE_HEIGHT}
            viewBox={`0 0 ${BAR_COUNT * BAR_STEP} ${WAVE_HEIGHT}`}
            strokeWidth={3.5}
            strokeLinecap="round"
          >
            <Path d={barsOf(SILENCE)} stroke={colors.hairline} />
            <Path d={barsOf(levels)} stroke={isLive ? colors.accent : colors.muted} />
          </Svg>
        </View>
      </View>
      <View style={styles.buttons}>{children}</View>
    </>
  );
}

function barsOf(levels: number[]): string {
  const bars = levels.map((level, index) => {
    const height = 0.1 + level * (WAVE_HEIGHT - BAR_STEP);
    return `M${(BAR_COUNT - levels.length + index + 0.5) * BAR_STEP} ${(WAVE_HEIGHT - height) / 2}v${height}`;
  });
  return bars.join('');
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: MARGIN, gap: 4 },
  timer: { fontSize: 64, lineHeight: 76, fontWeight: '300', fontVariant: ['tabular-nums'] },
  lamp: { width: 10, height: 10, borderRadius: 5 },
  wave: { alignSelf: 'stretch', marginVertical: 24 },
  buttons: { flexDirection: 'row', justifyContent: 'center', padding: MARGIN, gap: 8 },
});
