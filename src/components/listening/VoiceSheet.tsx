import { type ReactNode, useState } from 'react';
import { baseLanguage } from '../../core/listening/choose-voice';
import type { Voice } from '../../core/listening/speech';
import type { Playback } from '../../core/listening/track';
import { usePreferences } from '../../state/preferences';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { LAYOUT } from '../../ui/tokens';

interface Props {
  playback: Playback;
  onClose: () => void;
}

export function VoiceSheet({ playback, onClose }: Props): ReactNode {
  const [{ ttsVoices }, change] = usePreferences();
  const [doubtful, setDoubtful] = useState<Voice | null>(null);
  const choose = ({ language, id }: Voice): void =>
    change({ ttsVoices: { ...ttsVoices, [baseLanguage(language)]: id } });

  return (
    <>
      <Sheet title="Voice" onClose={onClose}>
        {playback.voices.map((voice) => (
          <Row
            key={voice.id}
            label={voice.name}
            detail={describeVoice(voice)}
            checked={voice.id === playback.voice?.id}
            onPress={() => (voice.isKnownOnDevice ? choose(voice) : setDoubtful(voice))}
          />
        ))}
        <Text variant="quiet" tone="muted" style={LAYOUT.block}>
          Add voices in the system’s speech settings. Those known to use the internet are left out.
        </Text>
      </Sheet>
      {doubtful && (
        <ConfirmSheet
          title="Use this voice?"
          message="The system does not say whether this voice works offline. If it does not, its maker receives the text that you listen to."
          confirmLabel="Use this voice"
          onConfirm={() => choose(doubtful)}
          onClose={() => setDoubtful(null)}
        />
      )}
    </>
  );
}

function describeVoice({ language, isKnownOnDevice }: Voice): string {
  return isKnownOnDevice ? language : `${language} · May send text to its maker`;
}
