const LIVE = 'WHERE deletedAt IS NULL';
const LENGTH_SEC = 'coalesce(durationSec, wordCount / 4)';
/** With these in each order's index, no filter has to read an item's row. */
const FILTERED = 'id, type, origin, favorite, readAt, collectionId, durationSec, wordCount, deletedAt';

export const listIndexes: string[] = [
  `CREATE INDEX items_by_date ON items (archived, createdAt, ${FILTERED}) ${LIVE}`,
  `CREATE INDEX items_by_length ON items (archived, ${LENGTH_SEC}, ${FILTERED}) ${LIVE}`,
  `CREATE INDEX items_by_title ON items (archived, title COLLATE NOCASE, ${FILTERED}) ${LIVE}`,
  `CREATE INDEX items_started ON items (lastOpenedAt) ${LIVE} AND archived = 0 AND progress BETWEEN 0.01 AND 0.99`,
  `CREATE INDEX items_read ON items (readAt) ${LIVE} AND readAt IS NOT NULL`,
];
