import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { AccessDenied } from '../../components/AccessDenied';
import { MEMO_MAX_SECONDS } from '../../core/capture/save-memo';
import type { ScreenProps } from '../../state/routes';
import { EmptyState } from '../../ui/EmptyState';
import { RoundButton } from '../../ui/RoundButton';
import { Screen } from '../../ui/Screen';
import { Deck } from './Deck';
import { RunningRecorder } from './RunningRecorder';
import { useRecorder } from './use-recorder';

export function RecorderScreen({ navigation }: ScreenProps<'Recorder'>): ReactNode {
  const { state, start, discard } = useRecorder(() => navigation.isFocused() && navigation.goBack());

  function content(): ReactNode {
    switch (state.kind) {
      case 'denied':
        return (
          <AccessDenied
            icon={MicOff}
            title="Microphone access is off"
            reason="Read Later needs the microphone to record a memo, which stays on this device."
            onRetry={start}
          />
        );
      case 'unsaved':
        return (
          <EmptyState
            icon={CircleAlert}
            title="The memo is not saved yet"
            detail={state.reason}
            action={{ label: 'Try again', onPress: state.retry }}
          />
        );
      case 'running':
      case 'saving':
        return (
          <RunningRecorder recorder={state.recorder} isSaving={state.kind === 'saving'} onDiscard={discard} />
        );
      default:
        return (
          <Deck seconds={0} levels={[]} status={`Up to ${MEMO_MAX_SECONDS / 60} minutes`}>
            <RoundButton
              isMain
              isNamed
              icon={Mic}
              label="Record"
              disabled={state.kind === 'starting'}
              onPress={start}
            />
          </Deck>
        );
    }
  }
  return <Screen title="Record memo">{content()}</Screen>;
}
