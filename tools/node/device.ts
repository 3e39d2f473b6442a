import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '../../src/core/clock';
import type { Library } from '../../src/core/db/library';
import { type Device, openLibrary } from '../../src/core/db/open-library';
import type { KeyStore } from '../../src/core/ports';
import { createSqlStore } from './sql-store';

/** A device whose databases are in `folder`, and whose key store starts with `key`. */
export function createDevice(folder: string, key: string | null = null): Device {
  return { sqlStore: createSqlStore(folder), keyStore: createKeyStore(key), clock: systemClock };
}

/** Runs `work` on a new encrypted library, and deletes that afterwards. */
export async function withTemporaryLibrary<Result>(
  work: (library: Library) => Promise<Result>,
): Promise<Result> {
  const folder = mkdtempSync(join(tmpdir(), 'read-later-'));
  return withLibrary(createDevice(folder), work).finally(() => rmSync(folder, { recursive: true }));
}

/** Keeps a device's library open for as long as `work` takes. */
export async function withLibrary<Result>(
  device: Device,
  work: (library: Library) => Promise<Result>,
): Promise<Result> {
  const library = await openLibrary(device);
  return work(library).finally(() => library.close());
}

function createKeyStore(initial: string | null): KeyStore {
  let key = initial;
  return {
    read: () => Promise.resolve(key),
    create() {
      key = randomBytes(32).toString('hex');
      return Promise.resolve();
    },
  };
}
