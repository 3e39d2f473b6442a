const LIVE = 'WHERE deletedAt IS NULL';
const LENGTH_SEC = 'coalesce(durationSec, nullif(wordCount, 0) / 4)';
/** With these in each order's index, no filter has to read an item's row. */
const FILTERED = 'id, type, origin, favorite, readAt, collectionId, durationSec, wordCount, deletedAt';

const countType = (row: 'old' | 'new'): string =>
  `INSERT INTO typeCounts SELECT ${row}.type, ${row === 'new' ? 1 : -1} WHERE ${row}.deletedAt IS NULL
     ON CONFLICT DO UPDATE SET count = count + excluded.count;`;

export const listIndexes: string[] = [
  `CREATE INDEX items_by_date ON items (archived, createdAt, ${FILTERED}) ${LIVE}`,
  `CREATE INDEX items_by_length ON items (archived, ${LENGTH_SEC}, ${FILTERED}) ${LIVE}`,
  `CREATE INDEX items_by_title ON items (archived, title COLLATE NOCASE, ${FILTERED}) ${LIVE}`,
  `CREATE INDEX items_started ON items (lastOpenedAt) ${LIVE} AND archived = 0 AND progress BETWEEN 0.01 AND 0.99`,
  `CREATE INDEX items_read ON items (readAt, deletedAt) WHERE readAt IS NOT NULL`,

  // Counting 50,000 items would be most of a launch's work.
  'CREATE TABLE typeCounts (type TEXT PRIMARY KEY, count INTEGER NOT NULL) WITHOUT ROWID',
  `INSERT INTO typeCounts SELECT type, count(*) FROM items ${LIVE} GROUP BY type`,
  `CREATE TRIGGER count_added AFTER INSERT ON items BEGIN ${countType('new')} END`,
  `CREATE TRIGGER count_removed AFTER DELETE ON items BEGIN ${countType('old')} END`,
  `CREATE TRIGGER count_changed AFTER UPDATE OF type, deletedAt ON items
     BEGIN ${countType('old')} ${countType('new')} END`,
];
