import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HAIRLINE, MARGIN } from './tokens';
import { useTheme } from './use-theme';

export function Hairline({ edgeToEdge }: { edgeToEdge?: boolean }): ReactNode {
  const backgroundColor = useTheme().colors.hairline;
  return <View style={{ height: HAIRLINE, backgroundColor, marginHorizontal: edgeToEdge ? 0 : MARGIN }} />;
}
