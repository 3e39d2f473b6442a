import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

/** Bytes under a key that the browser will use but never reveal to a script. */
export interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

interface Vault extends DBSchema {
  keys: { key: string; value: Sealed };
  /** Shares that the app has not dealt with yet: their words and file names, then each file in pieces. */
  inbox: { key: number; value: { description: Sealed; files: Sealed[][] } };
}

/** Opens the browser edition's only storage outside the databases, for the length of `work`. */
export async function withVault<T>(work: (vault: IDBPDatabase<Vault>) => Promise<T>): Promise<T> {
  const vault = await openDB<Vault>('vault', 1, {
    upgrade(created) {
      created.createObjectStore('keys');
      created.createObjectStore('inbox', { autoIncrement: true });
    },
  });
  return work(vault).finally(() => vault.close());
}

export async function seal(bytes: BufferSource): Promise<Sealed> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  return { key, iv, data: await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes) };
}

export function unseal({ key, iv, data }: Sealed): Promise<ArrayBuffer> {
  return crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, data);
}
