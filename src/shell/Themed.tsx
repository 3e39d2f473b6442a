import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { ROOT_PROPS } from '../platform/display';
import { noteActivity } from '../state/activity';
import type { ThemeName } from '../ui/themes';
import { LAYOUT } from '../ui/tokens';
import { ThemeContext, useChosenTheme } from '../ui/use-theme';

export function Themed({
  choice,
  children,
}: {
  choice: ThemeName | 'system';
  children: ReactNode;
}): ReactNode {
  const theme = useChosenTheme(choice);
  const backgroundColor = theme.colors.background;
  // What shows behind the app while it rotates.
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View
        {...ROOT_PROPS}
        onPointerDown={noteActivity}
        onTouchStart={noteActivity}
        onKeyDownCapture={noteActivity}
        style={[LAYOUT.fill, { backgroundColor }]}
      >
        {children}
      </View>
    </ThemeContext>
  );
}
