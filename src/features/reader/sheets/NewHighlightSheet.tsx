import { type ReactNode, useState } from 'react';
import { HighlightColors } from '../../../components/highlights/HighlightColors';
import { Quote } from '../../../components/highlights/Quote';
import { TextSheet } from '../../../components/TextSheet';
import { addHighlight, type HighlightColor } from '../../../core/highlights/highlights';
import type { TextRange } from '../../../core/search/find-folded';

interface Props {
  itemId: number;
  /** The article's text, and the part of it that was selected. */
  text: string;
  range: TextRange;
  onClose: () => void;
}

export function NewHighlightSheet({ itemId, text, range, onClose }: Props): ReactNode {
  const [color, setColor] = useState<HighlightColor>('yellow');
  return (
    <TextSheet
      title="New highlight"
      label="Comment"
      multiline
      save={(library, comment) => addHighlight(library, itemId, { ...range, color, comment })}
      onClose={onClose}
    >
      <Quote text={text.slice(range.start, range.end).trim()} color={color} lines={2} />
      <HighlightColors role="radio" chosen={[color]} onChoose={setColor} />
    </TextSheet>
  );
}
