import type * as phone from './screen-reader';

/** A browser does not tell, and react-native-web always answers yes. */
export const useHasScreenReader: typeof phone.useHasScreenReader = () => false;
