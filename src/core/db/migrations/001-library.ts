const UUID = `(lower(printf('%s-%s-4%s-%s%s-%s', hex(randomblob(4)), hex(randomblob(2)),
  substr(hex(randomblob(2)), 2), substr('89ab', 1 + (random() & 3), 1),
  substr(hex(randomblob(2)), 2), hex(randomblob(6)))))`;

// AUTOINCREMENT keeps a deleted row's id from naming another row later.
const ENTITY = `id INTEGER PRIMARY KEY AUTOINCREMENT, uuid TEXT NOT NULL UNIQUE DEFAULT ${UUID}`;
const OF_ITEM = 'itemId INTEGER NOT NULL REFERENCES items ON DELETE CASCADE';

/** Indexes a column that names a stored file, and releases the file when the column lets it go. */
function fileColumn(table: string, column: string): string[] {
  const release = `BEGIN INSERT INTO releasedFiles VALUES (old.${column}) ON CONFLICT DO NOTHING; END`;
  return [
    `CREATE INDEX ${table}_${column} ON ${table} (${column}) WHERE ${column} IS NOT NULL`,
    `CREATE TRIGGER ${table}_${column}_deleted AFTER DELETE ON ${table}
       WHEN old.${column} IS NOT NULL ${release}`,
    `CREATE TRIGGER ${table}_${column}_replaced AFTER UPDATE OF ${column} ON ${table}
       WHEN old.${column} IS NOT NULL AND old.${column} IS NOT new.${column} ${release}`,
  ];
}

export const libraryTables: string[] = [
  `CREATE TABLE collections (${ENTITY}, name TEXT NOT NULL, parentId INTEGER REFERENCES collections,
     sortOrder INTEGER NOT NULL, createdAt INTEGER NOT NULL)`,
  'CREATE INDEX collections_parent ON collections (parentId, sortOrder)',

  // Small columns come first, since SQLite reads a row from its start.
  `CREATE TABLE items (${ENTITY},
     type TEXT NOT NULL, origin TEXT NOT NULL,
     createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL, deletedAt INTEGER,
     archived INTEGER NOT NULL DEFAULT 0, archivedAt INTEGER, favorite INTEGER NOT NULL DEFAULT 0,
     collectionId INTEGER REFERENCES collections ON DELETE SET NULL,
     progress REAL NOT NULL DEFAULT 0, anchor REAL, lastOpenedAt INTEGER, readAt INTEGER,
     fetchState TEXT NOT NULL DEFAULT 'none', fetchTries INTEGER NOT NULL DEFAULT 0,
     fetchAfter INTEGER NOT NULL DEFAULT 0, fetchUrgent INTEGER NOT NULL DEFAULT 0,
     allowPrivate INTEGER NOT NULL DEFAULT 0, failureReason TEXT,
     aiState TEXT NOT NULL DEFAULT 'none',
     wordCount INTEGER, durationSec REAL, sizeBytes INTEGER, publishedAt INTEGER,
     language TEXT, direction TEXT, mimeType TEXT, filePath TEXT, thumbnailPath TEXT,
     titleSource TEXT NOT NULL, title TEXT NOT NULL, host TEXT, siteName TEXT, author TEXT, url TEXT,
     fileName TEXT, coverSrc TEXT, codeFormat TEXT, codeValue TEXT,
     excerpt TEXT, summarySource TEXT, summary TEXT)`,
  'CREATE INDEX items_collection ON items (collectionId, archived, deletedAt) WHERE collectionId IS NOT NULL',
  'CREATE INDEX items_deleted ON items (deletedAt) WHERE deletedAt IS NOT NULL',
  `CREATE INDEX items_pending ON items (fetchUrgent, createdAt, fetchAfter, host, failureReason)
     WHERE fetchState = 'pending' AND deletedAt IS NULL`,
  `CREATE INDEX items_waiting ON items (fetchAfter)
     WHERE fetchState = 'pending' AND deletedAt IS NULL AND fetchAfter > 0`,

  `CREATE TABLE bodies (itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
     text TEXT NOT NULL, html TEXT)`,

  `CREATE TABLE addresses (key TEXT PRIMARY KEY, ${OF_ITEM}) WITHOUT ROWID`,
  'CREATE INDEX addresses_item ON addresses (itemId)',

  `CREATE TABLE pictures (${OF_ITEM}, src TEXT NOT NULL, filePath TEXT NOT NULL, mimeType TEXT NOT NULL,
     PRIMARY KEY (itemId, src)) WITHOUT ROWID`,

  `CREATE TABLE tags (${ENTITY}, name TEXT NOT NULL, key TEXT NOT NULL UNIQUE, color TEXT,
     createdAt INTEGER NOT NULL)`,
  `CREATE TABLE itemTags (${OF_ITEM}, tagId INTEGER NOT NULL REFERENCES tags ON DELETE CASCADE,
     source TEXT NOT NULL, PRIMARY KEY (itemId, tagId)) WITHOUT ROWID`,
  'CREATE INDEX itemTags_tag ON itemTags (tagId, source)',
  `CREATE TABLE dismissedTags (${OF_ITEM}, key TEXT NOT NULL, PRIMARY KEY (itemId, key)) WITHOUT ROWID`,

  `CREATE TABLE aiSettings (itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
     tags INTEGER NOT NULL, title INTEGER NOT NULL, summary INTEGER NOT NULL)`,

  `CREATE TABLE highlights (${ENTITY}, ${OF_ITEM}, startOffset INTEGER, endOffset INTEGER,
     color TEXT NOT NULL, createdAt INTEGER NOT NULL, text TEXT NOT NULL,
     prefix TEXT NOT NULL DEFAULT '', suffix TEXT NOT NULL DEFAULT '', comment TEXT)`,
  'CREATE INDEX highlights_item ON highlights (itemId, startOffset)',

  `CREATE TABLE notes (${ENTITY}, ${OF_ITEM}, createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL,
     body TEXT NOT NULL)`,
  'CREATE INDEX notes_item ON notes (itemId)',

  `CREATE TABLE readingEvents (${ENTITY}, itemId INTEGER REFERENCES items ON DELETE SET NULL,
     at INTEGER NOT NULL, secondsRead INTEGER NOT NULL)`,
  'CREATE INDEX readingEvents_at ON readingEvents (at, secondsRead)',
  'CREATE INDEX readingEvents_item ON readingEvents (itemId)',

  'CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',

  `CREATE TABLE stagedShares (id INTEGER PRIMARY KEY AUTOINCREMENT, title TEXT, url TEXT, filePath TEXT,
     fileName TEXT, mimeType TEXT, sizeBytes INTEGER, text TEXT)`,

  `CREATE TABLE requests (id INTEGER PRIMARY KEY, ${OF_ITEM}, at INTEGER NOT NULL, purpose TEXT NOT NULL,
     status INTEGER, url TEXT NOT NULL)`,
  'CREATE INDEX requests_item ON requests (itemId)',

  'CREATE TABLE releasedFiles (path TEXT PRIMARY KEY) WITHOUT ROWID',
  ...fileColumn('items', 'filePath'),
  ...fileColumn('items', 'thumbnailPath'),
  ...fileColumn('pictures', 'filePath'),
  ...fileColumn('stagedShares', 'filePath'),
];
