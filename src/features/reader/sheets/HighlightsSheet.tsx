import Highlighter from 'lucide-react-native/icons/highlighter';
import { type ReactNode, useState } from 'react';
import { HighlightRow } from '../../../components/highlights/HighlightRow';
import { HighlightSheet } from '../../../components/highlights/HighlightSheet';
import type { Highlight } from '../../../core/db/schema';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { Sheet } from '../../../ui/Sheet';

interface Props {
  highlights: Highlight[];
  onGoTo: (offset: number) => void;
  onExport: () => void;
  onClose: () => void;
}

export function HighlightsSheet({ highlights, onGoTo, onExport, onClose }: Props): ReactNode {
  const [editedId, setEditedId] = useState<number | null>(null);
  const edited = highlights.find(({ id }) => id === editedId);
  if (highlights.length === 0) {
    return (
      <Sheet title="Highlights" onClose={onClose}>
        <EmptyState
          icon={Highlighter}
          title="No highlights yet"
          detail="Select some text, then pick a colour."
        />
      </Sheet>
    );
  }
  const goTo = ({ id, startOffset }: Highlight): void =>
    startOffset === null ? setEditedId(id) : onGoTo(startOffset);
  return (
    <Sheet
      title="Highlights"
      tall
      onClose={onClose}
      footer={<Button label="Export as Markdown" onPress={onExport} />}
    >
      <List
        data={highlights}
        keyExtractor={({ uuid }) => uuid}
        renderItem={({ item }) => (
          <HighlightRow highlight={item} onPress={() => goTo(item)} onEdit={() => setEditedId(item.id)} />
        )}
      />
      {edited && <HighlightSheet highlight={edited} onClose={() => setEditedId(null)} />}
    </Sheet>
  );
}
