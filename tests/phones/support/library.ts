import { systemClock } from '../../../src/core/clock';
import { openLibrary } from '../../../src/core/db/open-library';
import { keyStore } from '../../../src/platform/key-store';
import { sqlStore } from '../../../src/platform/sql';

export const device = { sqlStore, keyStore, clock: systemClock };

/** The phone's library without the screens. Close it before launching the app. */
export function openPhoneLibrary() {
  return openLibrary(device);
}
