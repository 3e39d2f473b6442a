import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { testLibrary } from '../../../tests/support/library';
import { makeAdts, makeSilentAdts } from '../../../tests/support/make-media';
import { readItem } from '../items/read-item';
import { adtsToM4a } from './adts-to-m4a';
import { saveMemo } from './save-memo';

function recording(bytes: Uint8Array) {
  return {
    uuid: crypto.randomUUID(),
    startedAt: new Date(2027, 0, 6, 9, 5).getTime(),
    mimeType: 'audio/aac',
    read: async () => bytes,
    remove: vi.fn(async () => {}),
  };
}

test('makes an M4A memo of a recording that a crash cut off', async () => {
  const library = await testLibrary();
  const left = recording(makeSilentAdts(10).subarray(0, -3));
  expect(await readItem(library, (await saveMemo(library, left))!)).toMatchObject({
    type: 'memo',
    origin: 'memo',
    title: 'Voice memo, 6 Jan 2027, 09:05',
    fileName: 'Voice memo 2027-01-06 09.05.m4a',
    durationSec: expect.closeTo(10, 1),
  });
  expect(left.remove).toHaveBeenCalled();
});

test('saves a recording once, also when it is found again after a crash', async () => {
  const library = await testLibrary();
  const left = recording(makeSilentAdts(1));
  expect(await saveMemo(library, left)).toBe(await saveMemo(library, left));
});

test('makes nothing of an empty recording', async () => {
  expect(await saveMemo(await testLibrary(), recording(new Uint8Array()))).toBeNull();
});

test('leaves the recording where it is when saving fails', async () => {
  const library = await testLibrary();
  vi.spyOn(library.files, 'put').mockRejectedValue(new Error('full'));
  const left = recording(makeSilentAdts(1));
  await expect(saveMemo(library, left)).rejects.toThrow('full');
  expect(left.remove).not.toHaveBeenCalled();
});

test('indexes every whole frame of a stream, wherever it was cut', async () => {
  const someFrames = fc.array(fc.uint8Array({ minLength: 1, maxLength: 3000, size: 'max' }), {
    minLength: 2,
  });
  await fc.assert(
    fc.asyncProperty(someFrames, fc.nat(), async (frames, cut) => {
      const stream = makeAdts(frames).subarray(0, -1 - (cut % (frames.at(-1)!.length + 7)));
      const m4a = Buffer.from((await adtsToM4a(stream))!.bytes);
      const sizes = m4a.lastIndexOf('stsz') + 12;
      let at = m4a.readUInt32BE(m4a.lastIndexOf('stco') + 12);
      expect(m4a.readUInt32BE(sizes)).toBe(frames.length - 1);
      return frames
        .slice(0, -1)
        .every((frame, n) => m4a.subarray(at, (at += m4a.readUInt32BE(sizes + 4 + n * 4))).equals(frame));
    }),
    { seed: 1, numRuns: 30 },
  );
});
