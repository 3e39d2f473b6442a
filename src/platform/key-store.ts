import { toHex } from '@exodus/bytes/hex.js';
import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { KeyStore } from '../core/ports';

const KEY_NAME = 'library-key';
const KEY_BYTES = 32;

// Readable behind the lock screen, where listening goes on, and never part of a backup or a new phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keyStore: KeyStore = {
  read: () => SecureStore.getItemAsync(KEY_NAME, OPTIONS),

  async create() {
    // Not getRandomBytes, which falls back to Math.random in development builds.
    const key = await getRandomBytesAsync(KEY_BYTES);
    await SecureStore.setItemAsync(KEY_NAME, toHex(key), OPTIONS);
  },
};
