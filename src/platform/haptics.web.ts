import type * as phone from './haptics';

export const feelGrip: typeof phone.feelGrip = () => {};

export const feelSuccess: typeof phone.feelSuccess = () => {};
