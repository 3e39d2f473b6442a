import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { type Device, openLibrary } from '../../src/core/db/open-library';
import { createDevice } from '../../tools/node/device';

/** A device with a folder of its own, which is deleted after the test. */
export function testDevice(overrides: Partial<Device> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'read-later-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return { ...createDevice(folder), ...overrides, folder };
}

/** A real encrypted library, closed after the test. */
export async function testLibrary(device: Device = testDevice()) {
  const library = await openLibrary(device);
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= library.close());
  onTestFinished(close);
  return { ...library, close };
}

export { addItem } from './add-item';
