import { randomFillSync, randomUUID } from 'node:crypto';

export default { getRandomValues: (array: Uint8Array) => randomFillSync(array), randomUUID };
