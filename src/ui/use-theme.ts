import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { type Theme, type ThemeName, THEMES } from './themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useChosenTheme(choice: ThemeName | 'system'): Theme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[choice === 'system' ? system : choice];
}
