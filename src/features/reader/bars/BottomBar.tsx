import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Headphones from 'lucide-react-native/icons/headphones';
import Highlighter from 'lucide-react-native/icons/highlighter';
import List from 'lucide-react-native/icons/list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MiniPlayer } from '../../../components/listening/MiniPlayer';
import type { Item } from '../../../core/db/schema';
import { lengthSecOf } from '../../../core/items/length';
import { canListen } from '../../../core/listening/can-listen';
import type { Place } from '../../../reader-page/protocol';
import { useListening } from '../../../state/listening';
import { Button } from '../../../ui/Button';
import { formatMinutes } from '../../../ui/format';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/use-theme';
import type { OpenSheet, ReaderState } from '../reader-state';
import type { Page } from '../use-page';

interface Props {
  item: Item;
  page: Page;
  state: ReaderState;
  open: (sheet: OpenSheet) => void;
  place: () => Place;
  onArchive: () => void;
}

export function BottomBar({ item, page, state, open, place, onArchive }: Props): ReactNode {
  const { listen } = useListening();
  const { colors } = useTheme();
  const { percent, headings, returnTo } = state;
  const secondsLeft = (lengthSecOf(item) ?? 0) * (1 - percent / 100);
  return (
    <>
      <MiniPlayer />
      {returnTo !== null && (
        <Button
          kind="secondary"
          icon={Undo2}
          label={returnTo > 0 ? 'Return to where you were' : 'Go to the start'}
          onPress={() => page?.send({ type: 'read-from', offset: returnTo })}
          style={styles.return}
        />
      )}
      <View style={{ backgroundColor: colors.hairline }}>
        <View style={{ height: 2, width: `${percent}%`, backgroundColor: colors.accent }} />
      </View>
      <View style={styles.bar}>
        <IconButton
          icon={List}
          mirrored
          label="Contents"
          disabled={headings.length === 0}
          onPress={() => open({ kind: 'contents' })}
        />
        <IconButton icon={Highlighter} label="Highlights" onPress={() => open({ kind: 'highlights' })} />
        <Text variant="quiet" tone="muted" style={styles.progress}>
          {secondsLeft > 0 ? `${percent}% · ${formatMinutes(secondsLeft)} left` : `${percent}%`}
        </Text>
        <IconButton
          icon={Headphones}
          label="Listen"
          disabled={!canListen(item)}
          onPress={() => listen(item.id, place().offset)}
        />
        <IconButton
          icon={item.archived ? ArchiveRestore : Archive}
          label={item.archived ? 'Restore' : 'Archive'}
          onPress={onArchive}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  return: { minHeight: 44, borderRadius: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 8, gap: 4 },
  progress: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
