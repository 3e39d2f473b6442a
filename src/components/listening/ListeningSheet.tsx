import { type ReactNode, useState } from 'react';
import type { Playback } from '../../core/listening/track';
import { usePreferences } from '../../state/preferences';
import { formatRate } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { Queue } from './Queue';
import { VoiceSheet } from './VoiceSheet';

interface Props {
  playback: Playback;
  onClose: () => void;
}

export function ListeningSheet({ playback, onClose }: Props): ReactNode {
  const [{ ttsRate }, change] = usePreferences();
  const [isChoosingVoice, setChoosingVoice] = useState(false);
  return (
    <>
      <Sheet title="Listening" onClose={onClose}>
        <Stepper
          label="Speed"
          value={ttsRate}
          min={0.5}
          max={2}
          step={0.05}
          format={formatRate}
          onChange={(rate) => change({ ttsRate: rate })}
        />
        <Row
          label="Voice"
          value={playback.voice?.name ?? 'None'}
          leadsOn
          onPress={() => setChoosingVoice(true)}
        />
        <Queue />
      </Sheet>
      {isChoosingVoice && <VoiceSheet playback={playback} onClose={() => setChoosingVoice(false)} />}
    </>
  );
}
