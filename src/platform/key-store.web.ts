import { toHex } from '@exodus/bytes/hex.js';
import type { KeyStore } from '../core/ports';
import { seal, unseal, withVault } from './web/vault';

const KEY_NAME = 'library';

export const keyStore: KeyStore = {
  async read() {
    const sealed = await withVault((vault) => vault.get('keys', KEY_NAME));
    if (!sealed) return null;
    // Without this a browser may evict the library when the disk runs low. Firefox asks the owner.
    void navigator.storage.persist();
    return toHex(new Uint8Array(await unseal(sealed)));
  },

  async create() {
    const sealed = await seal(crypto.getRandomValues(new Uint8Array(32)));
    await withVault(async (vault) => {
      // The key must be on the disk before anything is encrypted with it.
      const tx = vault.transaction('keys', 'readwrite', { durability: 'strict' });
      await Promise.all([tx.store.put(sealed, KEY_NAME), tx.done]);
    });
  },
};
