import type * as phone from './device-lock';

/** A lock drawn by a page would keep out nobody who can open the browser's tools. */
export const deviceLock: typeof phone.deviceLock = null;
