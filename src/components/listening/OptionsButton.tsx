import ListMusic from 'lucide-react-native/icons/list-music';
import { type ReactNode, useState } from 'react';
import type { Playback } from '../../core/listening/track';
import { IconButton } from '../../ui/IconButton';
import { ListeningSheet } from './ListeningSheet';

export function OptionsButton({ playback }: { playback: Playback }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={ListMusic} label="Speed, voice and queue" onPress={() => setOpen(true)} />
      {isOpen && <ListeningSheet playback={playback} onClose={() => setOpen(false)} />}
    </>
  );
}
