import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { testLibrary } from '../../../../tests/support/library';
import { insertItem } from '../../items/insert-item';
import { DIMENSIONS, toVector } from '../model/vectors';
import { writeProfile } from '../profiles/profile-store';
import { shortlistNearest } from './shortlist';

test('a shortlist holds the item that a noisy vector came from, unless that is not allowed', async () => {
  const library = await testLibrary();
  const random = fc.noBias(fc.int8Array({ minLength: DIMENSIONS, maxLength: DIMENSIONS }));
  const vectors = await fc.sample(random, { seed: 1, numRuns: 300 });
  await library.write(async (tx, changed) => {
    for (const vector of vectors) {
      const item = { type: 'text', origin: 'manual', title: '', titleSource: 'text', createdAt: 0 } as const;
      const profile = { language: 'eng', space: 'test', vector, terms: Uint32Array.of(1) };
      await writeProfile(tx, await insertItem(tx, changed, item), profile);
    }
  });

  for (let id = 1; id < vectors.length; id += 20) {
    const vector = toVector(
      Float64Array.from(vectors[id - 1]!, (value, at) => value - 2 * vectors[id]![at]!),
    );
    const find = (allowed?: Uint8Array) =>
      shortlistNearest(library, { space: 'test', vector, count: 3, allowed }, async () => {});
    expect(await find()).toContain(id);
    expect(await find(new Uint8Array(301).fill(1).with(id, 0))).not.toContain(id);
  }
});
