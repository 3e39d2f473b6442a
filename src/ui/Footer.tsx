import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hairline } from './Hairline';
import { LAYOUT } from './tokens';

/** A screen's main buttons, under a line. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Hairline />
      <View style={LAYOUT.block}>{children}</View>
    </>
  );
}
