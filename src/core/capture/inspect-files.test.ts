import { expect, onTestFinished, test, vi } from 'vitest';
import { addItem, testLibrary } from '../../../tests/support/library';
import type { Library } from '../db/library';
import { readBody } from '../items/body';
import { changeItems } from '../items/change-items';
import { readItem } from '../items/read-item';
import { type Inspect, inspectAgain, startInspector } from './inspect-files';

const thumbnail = { bytes: Uint8Array.of(1, 2, 3), mimeType: 'image/webp' };
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000, interval: 10 });
const queueEmpties = (library: Library) =>
  eventually(async () =>
    expect(await library.db.selectFrom('filesToInspect').selectAll().execute()).toEqual([]),
  );

test('gives a link that turned out to be a PDF its text and thumbnail', async () => {
  const library = await testLibrary();
  onTestFinished(startInspector(library, async () => ({ text: 'Basil needs light', thumbnail })));
  const id = await addItem(library, { type: 'link' });
  await changeItems(library, [id], { type: 'pdf', filePath: '90' });

  await queueEmpties(library);
  expect(await readBody(library, id)).toEqual({ text: 'Basil needs light', html: null });
  expect([...(await library.files.read((await readItem(library, id))!.thumbnailPath!))]).toEqual([1, 2, 3]);
});

test('looks once at a file that gives nothing, and not at one that is known', async () => {
  const library = await testLibrary();
  const id = await addItem(library, { type: 'image', filePath: '90' });
  await addItem(library, { type: 'memo', filePath: '91', durationSec: 4 });
  const inspect = vi.fn<Inspect>(async () => ({}));
  onTestFinished(startInspector(library, inspect));
  await queueEmpties(library);
  expect(inspect.mock.calls.map(([item]) => item.id)).toEqual([id]);
});

test('passes over a file that three launches died on, until it is asked for again', async () => {
  const library = await testLibrary();
  const good = await addItem(library, { type: 'audio', filePath: '90' });
  const fatal = await addItem(library, { type: 'image', filePath: '91' });
  const seen: number[] = [];
  for (let launch = 1; launch <= 4; launch++) {
    const stop = startInspector(library, ({ id }) => new Promise(() => seen.push(id)));
    await eventually(() => expect(seen).toHaveLength(launch));
    stop();
  }
  expect(seen).toEqual([fatal, fatal, fatal, good]);

  await inspectAgain(library, fatal);
  onTestFinished(startInspector(library, async () => ({})));
  await queueEmpties(library);
});
