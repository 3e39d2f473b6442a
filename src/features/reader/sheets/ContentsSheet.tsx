import type { ReactNode } from 'react';
import type { Heading } from '../../../reader-page/protocol';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { MARGIN } from '../../../ui/tokens';

const INDENT = 16;

interface Props {
  headings: Heading[];
  topOffset: number;
  onGoTo: (offset: number) => void;
  onClose: () => void;
}

export function ContentsSheet({ headings, topOffset, onGoTo, onClose }: Props): ReactNode {
  const current = headings.findLast(({ offset }) => offset <= topOffset);
  return (
    <Sheet title="Contents" onClose={onClose}>
      {headings.map((heading) => (
        <Row
          key={heading.offset}
          label={
            <Text
              variant={heading.depth === 0 ? 'strong' : 'body'}
              tone={heading === current ? 'accent' : 'text'}
              numberOfLines={2}
            >
              {heading.text}
            </Text>
          }
          value={heading === current ? 'Reading' : undefined}
          onPress={() => onGoTo(heading.offset)}
          style={{ paddingStart: MARGIN + heading.depth * INDENT }}
        />
      ))}
    </Sheet>
  );
}
