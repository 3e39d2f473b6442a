import { expect, onTestFinished, test, vi } from 'vitest';
import { sleep, systemClock } from '../../src/core/clock';
import { givingWay, noteActivity } from '../../src/state/activity';
import { testDevice, testLibrary } from '../support/library';

async function writeAfterTouch() {
  const library = await testLibrary(testDevice({ clock: systemClock }));
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const write = vi.spyOn(library, 'write');
  noteActivity();
  return { write, done: givingWay(library).write(async () => {}) };
}

test('a background write waits until a tap has been answered', async () => {
  const { write, done } = await writeAfterTouch();
  await vi.advanceTimersByTimeAsync(200);
  expect(write).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(300);
  expect(write).toHaveBeenCalled();
  await done;
});

test('touches without end do not hold it back for ever', async () => {
  const { write, done } = await writeAfterTouch();
  setInterval(noteActivity, 100);
  await vi.advanceTimersByTimeAsync(2000);
  expect(write).toHaveBeenCalled();
  await done;
});

test('a tap in the middle of a long write is answered before the next, however many wait', async () => {
  const library = await testLibrary(testDevice({ clock: systemClock }));
  const order: string[] = [];
  async function answerTap() {
    noteActivity();
    for (const step of ['ids', 'rows']) await library.write(async () => order.push(step));
  }
  await Promise.all([
    givingWay(library).write(async () => {
      void answerTap();
      await sleep(systemClock, 500);
    }),
    givingWay(library).write(async () => order.push('background')),
  ]);
  expect(order).toEqual(['ids', 'rows', 'background']);
});
