import type { ReactNode } from 'react';
import { cutTo } from '../core/names';
import { alignByScript } from '../platform/display';
import { Text } from '../ui/Text';

const MAX_LENGTH = 600;
const MAX_PARAGRAPHS = 8;

/** The start of a plain text, with each paragraph running in its own direction. */
export function Paragraphs({ text }: { text: string }): ReactNode {
  const start = cutTo(text, MAX_LENGTH);
  const all = start.split('\n').filter((line) => line.trim());
  const shown = all.slice(0, MAX_PARAGRAPHS);
  const isCut = start !== text || shown.length < all.length;
  return shown.map((line, index) => (
    <Text key={index} style={alignByScript(line)}>
      {isCut && index === shown.length - 1 ? `${line}…` : line}
    </Text>
  ));
}
