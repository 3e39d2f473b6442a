import { Linking } from 'react-native';

/** Opens the app's page in the system's settings. Null in a browser, where a page cannot do that. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
