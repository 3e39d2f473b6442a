import { isIos, phoneState } from '../support/phone';

const ACCESS = { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };

/** To lose the key, as Android does with an entry that it cannot decrypt, clear `entries`. */
export const secureStore = phoneState(() => ({
  entries: new Map<string, { value: string; access: number }>(),
  isScreenLocked: false,
  /** This many reads throw before the store answers again. */
  failingReads: 0,
}));

export default {
  ...ACCESS,

  async getValueWithKeyAsync(key: string) {
    if (secureStore.failingReads-- > 0) throw new Error('Could not decrypt the value');
    const entry = secureStore.entries.get(key);
    if (isIos && secureStore.isScreenLocked && entry?.access === ACCESS.WHEN_UNLOCKED) {
      throw new Error('User interaction is not allowed.');
    }
    return entry?.value ?? null;
  },

  async setValueWithKeyAsync(value: string, key: string, { keychainAccessible = ACCESS.WHEN_UNLOCKED }) {
    secureStore.entries.set(key, { value, access: keychainAccessible });
  },
};
