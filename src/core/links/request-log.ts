import type { Library, Tx } from '../db/library';
import type { Schema } from '../db/schema';

export type Purpose = Schema['requests']['purpose'];

export interface LoggedRequest {
  id: number;
  at: number;
  url: string;
  purpose: Purpose;
  /** Null when no answer came. */
  status: number | null;
  itemId: number;
  itemTitle: string;
}

/** The latest requests, newest first. */
export function listRequests(library: Library, limit: number): Promise<LoggedRequest[]> {
  return (
    library.db
      .selectFrom('requests')
      // A cross join fixes the order of the tables, so that only the listed rows are read.
      .crossJoin('items')
      .select(['requests.id', 'at', 'requests.url', 'purpose', 'status', 'itemId', 'title as itemTitle'])
      .whereRef('items.id', '=', 'itemId')
      .where('deletedAt', 'is', null)
      .orderBy('requests.id', 'desc')
      .limit(limit)
      .execute()
  );
}

export async function logRequest(
  library: Library,
  entry: Pick<LoggedRequest, 'itemId' | 'purpose' | 'url'>,
): Promise<number> {
  const { id } = await writeLog(library, (tx) =>
    tx
      .insertInto('requests')
      .values({ ...entry, at: library.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  return id;
}

export async function logAnswer(library: Library, id: number, status: number): Promise<void> {
  await writeLog(library, (tx) => tx.updateTable('requests').set({ status }).where('id', '=', id).execute());
}

/** For a request that was refused before anything was sent. */
export async function unlogRequest(library: Library, id: number): Promise<void> {
  await writeLog(library, (tx) => tx.deleteFrom('requests').where('id', '=', id).execute());
}

function writeLog<Result>(library: Library, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  return library.write((tx, changed) => {
    changed('requests');
    return work(tx);
  });
}
