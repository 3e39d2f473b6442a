import { useIsFocused, useTheme } from '@react-navigation/native';
import { View, type ViewStyle } from 'react-native';
import type * as phone from './Stacked';

// Under an ordinary screen, the navigator sets `display: none`. A list then measures each of its rows
// as flat and mounts them all, and going back lays the whole screen out again.
export const STACK_OPTIONS: typeof phone.STACK_OPTIONS = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** Hidden this way, a covered screen keeps its layout. */
export const Stacked: typeof phone.Stacked = ({ children }) => {
  const backgroundColor = useTheme().colors.background;
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <View style={{ flex: 1, backgroundColor, contentVisibility } as ViewStyle}>{children}</View>;
};
