import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { testLibrary } from '../../../tests/support/library';
import { warmCache } from './warm-cache';

test('reads a large index in several steps, and stops when the library closes', async () => {
  const library = await testLibrary();
  await sql`WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT 20000)
    INSERT INTO items (type, origin, title, titleSource, createdAt, updatedAt)
    SELECT 'link', 'import', n, 'import', n, n FROM numbers`.execute(library.db);
  const steps = vi.spyOn(library, 'write');
  await warmCache(library, new AbortController().signal);
  // Two for the items, and one for each of the empty indexes.
  expect(steps).toHaveBeenCalledTimes(4);
  await expect(warmCache(library, AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
});
