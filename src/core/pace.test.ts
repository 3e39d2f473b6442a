import { expect, onTestFinished, test, vi } from 'vitest';
import { createPacer, makeWayForTouch } from './pace';

test.each([
  ['until a touch has had its answer', () => vi.advanceTimersByTimeAsync(100)],
  ['no longer when the clock is set back', () => vi.setSystemTime(Date.now() - 3_600_000)],
])('long work waits %s', async (_, moveOn) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  makeWayForTouch();
  const nextStep = vi.fn();
  const paced = createPacer()().then(nextStep);
  await vi.advanceTimersByTimeAsync(200);
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect(nextStep).not.toHaveBeenCalled();
  await moveOn();
  await paced;
  expect(nextStep).toHaveBeenCalled();
});
