import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figures } from '../../ui/Figures';
import { Text } from '../../ui/Text';
import { LAYOUT } from '../../ui/tokens';

interface Props {
  heading: string;
  detail: string;
  /** By label. Together they account for every entry of the file. */
  counts: Record<string, number>;
}

export function Tally({ heading, detail, counts }: Props): ReactNode {
  return (
    <View style={LAYOUT.block}>
      <View role="status" aria-live="polite">
        <Text role="heading" aria-level={2} variant="heading">
          {heading}
        </Text>
        <Text tone="muted">{detail}</Text>
      </View>
      <Figures counts={counts} />
    </View>
  );
}
