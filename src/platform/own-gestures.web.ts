import type * as Phone from './own-gestures';

export const OWN_GESTURES = { touchAction: 'none', userSelect: 'none' } as typeof Phone.OWN_GESTURES;
