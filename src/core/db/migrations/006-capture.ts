const QUEUE = `new.filePath IS NOT NULL AND new.type IN ('image', 'video', 'audio', 'memo', 'pdf')
  BEGIN INSERT INTO filesToInspect (itemId) VALUES (new.id) ON CONFLICT DO UPDATE SET tries = 0; END`;

export const captureTables: string[] = [
  `CREATE TABLE filesToInspect (itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
     tries INTEGER NOT NULL DEFAULT 0)`,
  `CREATE TRIGGER inspect_file_added AFTER INSERT ON items WHEN ${QUEUE}`,
  `CREATE TRIGGER inspect_file_replaced AFTER UPDATE OF filePath ON items
     WHEN old.filePath IS NOT new.filePath AND ${QUEUE}`,
  'CREATE INDEX items_code ON items (codeValue) WHERE codeValue IS NOT NULL',
];
