import { Appearance } from 'react-native';

/** For what the system draws inside the app: pickers, share sheets, selection menus and scroll bars. */
export function setSystemLook(look: 'light' | 'dark' | 'auto'): void {
  Appearance.setColorScheme(look);
}
