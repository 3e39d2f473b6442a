import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { sql } from 'kysely';
import type { Library } from '../db/library';
import { type ListedItem, readItemRows } from '../items/item-rows';
import { listItemIds } from '../items/list-items';
import { type ReadingWeek, readRecentWeeks, readStreak } from './weeks';

export interface Dashboard {
  readThisWeek: number;
  /** Archived items too. */
  total: number;
  streak: number;
  weeks: ReadingWeek[];
  started: ListedItem[];
  recent: ListedItem[];
}

const STARTED_SHOWN = 5;
const RECENT_SHOWN = 10;
const WEEKS_SHOWN = 8;

export async function readDashboard(library: Library): Promise<Dashboard> {
  const { rows } = await sql<{ readThisWeek: number; total: number; startedIds: string }>`SELECT
    (SELECT count(*) FROM items
     WHERE readAt >= ${startOfISOWeek(library.clock.now()).getTime()} AND deletedAt IS NULL) AS readThisWeek,
    (SELECT total(count) FROM typeCounts) AS total,
    (SELECT json_group_array(id) FROM (
       SELECT id FROM items INDEXED BY items_started
       WHERE deletedAt IS NULL AND archived = 0 AND progress BETWEEN 0.01 AND 0.99
       ORDER BY lastOpenedAt DESC LIMIT ${STARTED_SHOWN})) AS startedIds`.execute(library.db);
  const { readThisWeek = 0, total = 0, startedIds = '[]' } = rows[0] ?? {};
  const started = JSON.parse(startedIds) as number[];
  const recent = await listItemIds(library, {}, RECENT_SHOWN);
  const listed = await readItemRows(library, [...started, ...recent]);
  const rowOf = (id: number): ListedItem | [] => listed.find((item) => item.id === id) ?? [];
  return {
    readThisWeek,
    total,
    streak: await readStreak(library),
    weeks: await readRecentWeeks(library, WEEKS_SHOWN),
    started: started.flatMap(rowOf),
    recent: recent.flatMap(rowOf),
  };
}
