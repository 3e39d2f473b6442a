import type * as phone from './keyboard';

/** A browser makes room for its keyboard by itself. */
export const useKeyboardLift: typeof phone.useKeyboardLift = () => 0;
