import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { BackupDevice } from '../core/backup/ports';
import { sqlStore } from './sql';

// In a browser expo-crypto uses WebCrypto, so this file needs no twin.

export const backupDevice: BackupDevice = {
  sqlStore,
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
