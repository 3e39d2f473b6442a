import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { MEMO_MAX_SECONDS } from '../../core/capture/save-memo';
import type { Recorder } from '../../platform/recorder';
import { useKeepRunning } from '../../platform/use-keep-running';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { formatClock } from '../../ui/format';
import { RoundButton } from '../../ui/RoundButton';
import { BAR_COUNT, Deck } from './Deck';

const BAR_EVERY_MS = 100;
const SILENCE_DECIBELS = -55;
const WARNING_SECONDS = 120;

interface Props {
  recorder: Recorder;
  isSaving: boolean;
  onDiscard: () => void;
}

export function RunningRecorder({ recorder, isSaving, onDiscard }: Props): ReactNode {
  useKeepRunning();
  const [{ isPaused, seconds }, setStatus] = useState({ isPaused: false, seconds: 0 });
  const [levels, setLevels] = useState<number[]>([]);
  const [isAsking, setAsking] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => {
      const status = recorder.status();
      const level = Math.min(1, Math.max(0, 1 - status.decibels / SILENCE_DECIBELS));
      setStatus(status);
      if (!status.isPaused) setLevels((earlier) => [...earlier, level ** 1.5].slice(-BAR_COUNT));
    }, BAR_EVERY_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  const running =
    MEMO_MAX_SECONDS - seconds > WARNING_SECONDS
      ? 'Recording'
      : `Stops and saves at ${formatClock(MEMO_MAX_SECONDS)}`;
  const each = { isNamed: true, disabled: isSaving };
  return (
    <Deck
      seconds={seconds}
      levels={levels}
      isLive={!isPaused && !isSaving}
      status={isSaving ? 'Saving' : isPaused ? 'Paused' : running}
    >
      <RoundButton {...each} icon={Trash} label="Discard" onPress={() => setAsking(true)} />
      {isPaused ? (
        <RoundButton {...each} isMain icon={Mic} label="Resume" onPress={() => recorder.resume()} />
      ) : (
        <RoundButton {...each} isMain filled icon={Pause} label="Pause" onPress={() => recorder.pause()} />
      )}
      <RoundButton {...each} icon={Check} label="Stop & Save" onPress={() => recorder.stop()} />
      {isAsking && (
        <ConfirmSheet
          title="Discard this recording?"
          message="It cannot be brought back."
          confirmLabel="Discard recording"
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </Deck>
  );
}
