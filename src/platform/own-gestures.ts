import type { ViewStyle } from 'react-native';

/** For a view that handles pinches and drags itself. A browser would otherwise zoom the whole app. */
export const OWN_GESTURES: ViewStyle = {};
