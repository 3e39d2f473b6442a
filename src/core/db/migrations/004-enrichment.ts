const OF_ITEM = 'REFERENCES items ON DELETE CASCADE';
const URGENCY = `new.aiState IN ('queued', 'running') AND new.origin != 'import'`;

function queue(itemId: string, urgency: string): string {
  return `INSERT INTO enrichQueue (itemId, urgency) VALUES (${itemId}, ${urgency})
    ON CONFLICT DO UPDATE SET revision = revision + 1, urgency = max(urgency, excluded.urgency);`;
}

/** A first text brings suggestions only to an item that has had none, so that a restored one keeps its own. */
function followText(table: string, column: string, when: string): string[] {
  const work = (states: string): string => `BEGIN ${queue('new.itemId', '0')}
    UPDATE items SET aiState = 'queued' WHERE id = new.itemId AND aiState ${states}; END`;
  return [
    `CREATE TRIGGER enrich_${table}_added AFTER INSERT ON ${table} WHEN ${when} ${work(`= 'none'`)}`,
    `CREATE TRIGGER enrich_${table}_changed AFTER UPDATE OF ${column} ON ${table}
       WHEN old.${column} != new.${column} AND ${when} ${work(`!= 'queued'`)}`,
  ];
}

function adoptOn(name: string, event: string, tagId: string): string {
  return `CREATE TRIGGER enrich_${name} AFTER ${event} BEGIN DELETE FROM inventedTags WHERE tagId = ${tagId}; END`;
}

export const enrichmentTables: string[] = [
  `CREATE TABLE enrichQueue (itemId INTEGER PRIMARY KEY ${OF_ITEM}, urgency INTEGER NOT NULL,
     revision INTEGER NOT NULL DEFAULT 0)`,
  'CREATE INDEX enrichQueue_order ON enrichQueue (urgency)',
  ...followText('bodies', 'text', 'true'),
  ...followText('notes', 'body', `(SELECT type FROM items WHERE id = new.itemId) = 'note'`),
  `CREATE TRIGGER enrich_items_added AFTER INSERT ON items WHEN new.aiState IN ('queued', 'running')
     BEGIN ${queue('new.id', '0')} END`,
  `CREATE TRIGGER enrich_items_queued AFTER UPDATE OF aiState ON items WHEN new.aiState = 'queued'
     BEGIN ${queue('new.id', URGENCY)} END`,

  `CREATE TABLE profiles (id INTEGER PRIMARY KEY AUTOINCREMENT, itemId INTEGER NOT NULL UNIQUE ${OF_ITEM},
     language TEXT NOT NULL, space TEXT NOT NULL, signature BLOB NOT NULL, vector BLOB NOT NULL,
     terms BLOB NOT NULL)`,
  'CREATE INDEX profiles_signature ON profiles (space, id, itemId, signature)',
  'CREATE INDEX profiles_language ON profiles (language, space)',
  `CREATE TRIGGER enrich_items_retitled AFTER UPDATE OF title ON items
     WHEN new.titleSource = 'owner' AND new.id IN (SELECT itemId FROM profiles)
     BEGIN ${queue('new.id', '0')} END`,

  'CREATE TABLE inventedTags (tagId INTEGER PRIMARY KEY REFERENCES tags ON DELETE CASCADE)',
  adoptOn('tag_used', `INSERT ON itemTags WHEN new.source = 'user'`, 'new.tagId'),
  adoptOn('tag_kept', `UPDATE OF source ON itemTags WHEN new.source = 'user'`, 'new.tagId'),
  adoptOn('tag_edited', 'UPDATE OF name, color ON tags', 'new.id'),
  // A backup does not say which tags were invented. They are those with nothing but suggestions.
  `CREATE TRIGGER enrich_tag_restored AFTER INSERT ON itemTags
     WHEN new.source = 'ai' AND new.itemId NOT IN (SELECT itemId FROM profiles)
       AND (SELECT aiState FROM items WHERE id = new.itemId) != 'running'
       AND NOT EXISTS (SELECT 1 FROM itemTags WHERE tagId = new.tagId AND source = 'user')
     BEGIN INSERT INTO inventedTags SELECT id FROM tags WHERE id = new.tagId AND color IS NULL
       ON CONFLICT DO NOTHING; END`,
  `CREATE TRIGGER enrich_tag_unused AFTER DELETE ON itemTags
     WHEN old.tagId IN inventedTags AND NOT EXISTS (SELECT 1 FROM itemTags WHERE tagId = old.tagId)
     BEGIN DELETE FROM tags WHERE id = old.tagId; END`,
];
