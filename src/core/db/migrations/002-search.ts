/** Text reaches these tables folded and spaced (see core/search/tokens.ts), so the simplest tokenizer will do. */
const INDEX = `content = '', contentless_delete = 1, tokenize = 'ascii'`;

/** Queues the items that `ids` selects, once an event has changed what they are found by. */
function queueOn(name: string, event: string, part: 'details' | 'text', ids: string): string {
  return `CREATE TRIGGER search_${name} AFTER ${event} BEGIN
    INSERT INTO searchQueue SELECT '${part}', * FROM (${ids}) WHERE true ON CONFLICT DO NOTHING; END`;
}

function updateOf(table: string, columns: string[]): string {
  const changes = columns.map((column) => `old.${column} IS NOT new.${column}`);
  return `UPDATE OF ${columns.join(', ')} ON ${table} WHEN ${changes.join(' OR ')}`;
}

function queueRowsOf(table: string, part: 'details' | 'text', columns: string[]): string[] {
  return [
    queueOn(`${table}_added`, `INSERT ON ${table}`, part, 'SELECT new.itemId'),
    queueOn(`${table}_changed`, updateOf(table, columns), part, 'SELECT new.itemId'),
    queueOn(`${table}_removed`, `DELETE ON ${table}`, part, 'SELECT old.itemId'),
  ];
}

const ITEM_COLUMNS = 'title url host siteName author fileName codeValue excerpt summary collectionId';

export const searchTables: string[] = [
  // Everything but the body, so that a new tag or highlight does not index a whole article again.
  `CREATE VIRTUAL TABLE searchDetails USING fts5(title, site, other, prefix = '1 2 3', ${INDEX})`,
  // The body twice: with positions for phrases and ranking, and without them for quick prefixes.
  `CREATE VIRTUAL TABLE searchText USING fts5(text, ${INDEX})`,
  `CREATE VIRTUAL TABLE searchPrefixes USING fts5(text, detail = none, prefix = '1 2 3 4', ${INDEX})`,
  // FTS5 would merge in bursts of up to seconds. Each batch of indexing merges a little instead.
  ...['searchDetails', 'searchText', 'searchPrefixes'].map(
    (table) => `INSERT INTO ${table} (${table}, rank) VALUES ('automerge', 0)`,
  ),

  `CREATE TABLE searchQueue (part TEXT NOT NULL, itemId INTEGER NOT NULL, PRIMARY KEY (part, itemId))
     WITHOUT ROWID`,
  `CREATE TABLE searchScrubs (id INTEGER PRIMARY KEY AUTOINCREMENT, name TEXT NOT NULL UNIQUE,
     started INTEGER NOT NULL DEFAULT 0)`,
  `CREATE TABLE recentSearches (id INTEGER PRIMARY KEY AUTOINCREMENT, key TEXT NOT NULL UNIQUE,
     text TEXT NOT NULL)`,

  queueOn('items_added', 'INSERT ON items', 'details', 'SELECT new.id'),
  queueOn('items_changed', updateOf('items', ITEM_COLUMNS.split(' ')), 'details', 'SELECT new.id'),
  queueOn('items_removed', 'DELETE ON items', 'details', 'SELECT old.id'),
  ...queueRowsOf('bodies', 'text', ['text']),
  ...queueRowsOf('notes', 'details', ['body']),
  ...queueRowsOf('highlights', 'details', ['text', 'comment']),
  ...queueRowsOf('itemTags', 'details', ['tagId']),
  queueOn(
    'tag_renamed',
    updateOf('tags', ['name']),
    'details',
    'SELECT itemId FROM itemTags WHERE tagId = new.id',
  ),
  queueOn(
    'collection_renamed',
    updateOf('collections', ['name']),
    'details',
    'SELECT id FROM items WHERE collectionId = new.id',
  ),

  `INSERT INTO searchQueue SELECT 'details', id FROM items UNION ALL SELECT 'text', itemId FROM bodies`,
];
