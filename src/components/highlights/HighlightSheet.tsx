import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Highlight } from '../../core/db/schema';
import { changeHighlight, removeHighlight, restoreHighlight } from '../../core/highlights/highlights';
import { copyOut, shareOut } from '../../state/send-text';
import { useAction, useSoleAction } from '../../state/use-action';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { LAYOUT } from '../../ui/tokens';
import { TextSheet } from '../TextSheet';
import { HighlightColors } from './HighlightColors';
import { Quote } from './Quote';

interface Props {
  highlight: Highlight;
  onClose: () => void;
  children?: ReactNode;
}

/** A new colour applies at once, and the comment on Save. */
export function HighlightSheet({ highlight, onClose, children }: Props): ReactNode {
  const act = useAction();
  const actOnce = useSoleAction();
  const { id, text, color, comment, startOffset } = highlight;

  const remove = (): void =>
    actOnce(async (library) => {
      await removeHighlight(library, id);
      onClose();
      showToast('Highlight removed', {
        label: 'Undo',
        onPress: () => act(() => restoreHighlight(library, highlight)),
      });
    });

  return (
    <TextSheet
      title="Highlight"
      label="Comment"
      multiline
      autoFocus={false}
      initial={comment ?? ''}
      save={(library, typed) => changeHighlight(library, id, { comment: typed })}
      onClose={onClose}
    >
      {/* A passage that has no place in the text can be read in full only here. */}
      <Quote text={text} color={color} lines={startOffset === null ? undefined : 4} />
      <View style={[LAYOUT.wrap, styles.tools]}>
        <HighlightColors
          role="radio"
          chosen={[color]}
          onChoose={(chosen) => act((library) => changeHighlight(library, id, { color: chosen }))}
        />
        <View style={styles.actions}>
          <IconButton icon={Copy} size={20} label="Copy highlight" onPress={() => copyOut(text)} />
          <IconButton icon={Share} size={20} label="Share highlight" onPress={() => shareOut(text)} />
          <IconButton icon={Trash} size={20} tone="danger" label="Remove highlight" onPress={remove} />
        </View>
      </View>
      {children}
    </TextSheet>
  );
}

const styles = StyleSheet.create({
  tools: { justifyContent: 'space-between', marginHorizontal: -8 },
  actions: { flexDirection: 'row' },
});
