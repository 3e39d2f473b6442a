import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportOf, sample, SAMPLES } from '../../../tests/support/importing';
import { testDevice, testLibrary } from '../../../tests/support/library';
import { importAndReadBack } from '../../../tools/node/read-back';
import { systemClock } from '../clock';
import { AppError } from '../errors';
import { planImport } from './plan-import';

const NOW = '2027-01-02T03:04:05.000Z';
const names = readdirSync(SAMPLES).filter((name) => !name.endsWith('.expected.json'));

interface Result {
  items: { url: string; tags: string[]; createdAt: string | null }[];
}

function inOrder({ items, ...counts }: Result) {
  const dated = items.map((item) => ({
    ...item,
    tags: item.tags.toSorted(),
    createdAt: item.createdAt ?? NOW,
  }));
  return { ...counts, items: dated.toSorted((a, b) => (a.url < b.url ? -1 : 1)) };
}

test.each(names)('imports %s exactly, and adds nothing the second time', async (name) => {
  const library = await testLibrary(testDevice({ clock: { ...systemClock, now: () => Date.parse(NOW) } }));
  const expected = JSON.parse(sample(`${parse(name).name}.expected.json`).toString());
  const importIt = async () => inOrder((await importAndReadBack(library, exportOf(sample(name)))) as Result);

  expect(await importIt()).toMatchObject(inOrder(expected));
  const duplicates = expected.duplicates + expected.items.length;
  expect(await importIt()).toMatchObject({ ...inOrder(expected), duplicates });
});

test('a sample with a piece cut out or overwritten is read, or refused with a reason', async () => {
  const library = await testLibrary();
  const damage = [fc.nat(), fc.nat(300), fc.uint8Array({ maxLength: 6 })] as const;
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...names), ...damage, async (name, at, length, junk) => {
      const bytes = sample(name);
      const start = at % bytes.length;
      const damaged = Buffer.concat([bytes.subarray(0, start), junk, bytes.subarray(start + length)]);
      await planImport(library, exportOf(damaged)).then(
        ({ links }) => links.forEach(({ url }) => expect(url).toMatch(/^https?:\/\//i)),
        (error) => expect(error).toBeInstanceOf(AppError),
      );
    }),
    { seed: 6, numRuns: 600 },
  );
});
