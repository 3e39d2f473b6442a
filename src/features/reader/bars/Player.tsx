import { useAtomValue } from 'jotai';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Rewind from 'lucide-react-native/icons/rewind';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionsButton } from '../../../components/listening/OptionsButton';
import { PlayButton } from '../../../components/listening/PlayButton';
import { usePlaying } from '../../../components/listening/use-playing';
import type { Playback } from '../../../core/listening/track';
import { playbackAtom, useListening } from '../../../state/listening';
import { usePreferences } from '../../../state/preferences';
import { formatRate } from '../../../ui/format';
import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { LAYOUT, TARGET } from '../../../ui/tokens';
import { Touch } from '../../../ui/Touch';

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

/** The reader's controls, while this item is in the player. */
export function Player({ itemId }: { itemId: number }): ReactNode {
  const playback = useAtomValue(playbackAtom);
  return playback?.itemId === itemId && <Controls playback={playback} />;
}

function Controls({ playback }: { playback: Playback }): ReactNode {
  const { skip, stop } = useListening();
  const [{ ttsRate }, change] = usePreferences();
  const { status } = usePlaying(playback);
  const nextRate = RATES.find((rate) => rate > ttsRate) ?? RATES[0];

  return (
    <View role="group" aria-label="Player" style={[LAYOUT.column, styles.player]}>
      {playback.problem ? (
        <Text role="alert" variant="quiet" tone="danger" style={styles.status}>
          {status}
        </Text>
      ) : (
        <View style={[LAYOUT.line, styles.status]}>
          <View style={LAYOUT.fill}>
            <ProgressBar label="Listened" value={playback.progress} />
          </View>
          <Text variant="quiet" tone="muted">
            {status}
          </Text>
        </View>
      )}
      <View style={LAYOUT.line}>
        <View style={styles.side}>
          <Touch
            aria-label={`Speed ${formatRate(ttsRate)}`}
            onPress={() => change({ ttsRate: nextRate })}
            style={styles.rate}
          >
            <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {formatRate(ttsRate)}
            </Text>
          </Touch>
        </View>
        <IconButton icon={Rewind} mirrored label="Previous sentence" onPress={() => skip(-1)} />
        <PlayButton isPlaying={playback.isPlaying} />
        <IconButton icon={FastForward} mirrored label="Next sentence" onPress={() => skip(1)} />
        <View style={[styles.side, styles.end]}>
          <OptionsButton playback={playback} />
          <IconButton icon={X} label="Stop listening" onPress={() => void stop()} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: 8, paddingTop: 10, paddingBottom: 8, gap: 6 },
  status: { paddingHorizontal: 12, gap: 12 },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end', minWidth: 2 * TARGET },
  rate: { minWidth: TARGET, minHeight: TARGET, paddingStart: 12, justifyContent: 'center' },
});
