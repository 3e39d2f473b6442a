import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A screen that others may cover. A phone hides it by itself. */
export function Stacked({ children }: { children: ReactNode }): ReactNode {
  return children;
}
