import { createHash, randomFillSync, randomUUID } from 'node:crypto';

export default {
  getRandomValues: (array: Uint8Array) => randomFillSync(array),
  randomUUID,
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash(algorithm).update(data).digest()),
};
