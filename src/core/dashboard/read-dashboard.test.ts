import { afterEach, expect, test, vi } from 'vitest';
import { fakeClock } from '../../../tests/support/clock';
import { addItem, testDevice, testLibrary } from '../../../tests/support/library';
import { deleteItems } from '../items/delete-items';
import { readDashboard } from './read-dashboard';

afterEach(() => vi.unstubAllEnvs());

/** Times are local to the zone. */
async function libraryAt(now: string, readings: (string | number)[] = [], zone = 'Europe/Berlin') {
  vi.stubEnv('TZ', zone);
  const library = await testLibrary(testDevice({ clock: fakeClock(Date.parse(now)) }));
  const events = readings.map((time) => ({ at: new Date(time).getTime(), secondsRead: 60 }));
  if (events.length > 0) await library.db.insertInto('readingEvents').values(events).execute();
  return library;
}

test.each([
  ['no reading', '2027-01-06T12:00', [], 0],
  [
    'this week and the last, across New Year',
    '2027-01-06T12:00',
    ['2027-01-04T00:00', '2026-12-28T00:00'],
    2,
  ],
  ['a Sunday night and the Monday after', '2027-01-04T08:00', ['2027-01-03T23:59', '2027-01-04T00:01'], 2],
  ['twice in one week', '2027-01-10T23:59', ['2027-01-04T00:00', '2027-01-10T23:00'], 1],
  ['a run that ended last week', '2027-01-06T12:00', ['2026-12-31T10:00', '2026-12-24T10:00'], 2],
  ['a run that ended two weeks ago', '2027-01-06T12:00', ['2026-12-27T23:59', '2026-12-17T10:00'], 0],
  ['a gap', '2027-01-06T12:00', ['2027-01-05T10:00', '2026-12-24T10:00'], 1],
  [
    'the short week of spring',
    '2027-03-29T00:30',
    ['2027-03-29T00:10', '2027-03-22T00:10', '2027-03-21T23:30'],
    3,
  ],
  ['the long week of autumn', '2026-10-26T00:30', ['2026-10-25T23:30', '2026-10-19T00:30'], 1],
])('the streak for %s', async (_, now, readings, streak) => {
  expect((await readDashboard(await libraryAt(now, readings))).streak).toBe(streak);
});

test('weeks are those of the owner’s time zone', async () => {
  const readings = [Date.UTC(2027, 0, 3, 20), Date.UTC(2027, 0, 5)];
  expect((await readDashboard(await libraryAt('2027-01-06T12:00', readings, 'America/Chicago'))).streak).toBe(
    2,
  );
  expect(
    (await readDashboard(await libraryAt('2027-01-06T12:00', readings, 'Pacific/Auckland'))).streak,
  ).toBe(1);
});

test('a streak can run for years, and the chart ends with this week', async () => {
  const readings = Array.from({ length: 130 }, (_, week) => Date.UTC(2027, 0, 6 - 7 * week));
  const { streak, weeks } = await readDashboard(
    await libraryAt('2027-01-06T12:00', [...readings, '2027-01-05T09:00']),
  );
  expect(streak).toBe(130);
  expect(weeks.map(({ secondsRead }) => secondsRead)).toEqual([60, 60, 60, 60, 60, 60, 60, 120]);
});

test('shows five started items and ten new ones, none archived or deleted', async () => {
  const library = await libraryAt('2027-01-06T12:00');
  const ids = [];
  for (const [at, progress] of [0.5, 0.5, 0.01, 0.99, 0.5, 0.5, 0, 0.005, 1, 0, 0].entries()) {
    ids.push(await addItem(library, { progress, lastOpenedAt: at, createdAt: at }));
  }
  const latest = { progress: 0.5, lastOpenedAt: 99, createdAt: 99, readAt: Date.parse('2027-01-04T00:00') };
  await addItem(library, { ...latest, archived: 1 });
  await addItem(library, { ...latest, archived: 1, readAt: latest.readAt - 1 });
  await deleteItems(library, [await addItem(library, latest)]);

  const { started, recent, total, readThisWeek } = await readDashboard(library);
  expect(started.map(({ id }) => id)).toEqual(ids.slice(1, 6).reverse());
  expect(recent.map(({ id }) => id)).toEqual(ids.slice(1).reverse());
  expect({ total, readThisWeek }).toEqual({ total: 13, readThisWeek: 1 });
});
