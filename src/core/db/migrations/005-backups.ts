const ONE_ROW = 'id INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (id = 1)';

export const backupTables: string[] = [
  `CREATE TABLE lastBackup (${ONE_ROW}, madeAt INTEGER NOT NULL)`,
  `CREATE TABLE backupSchedule (${ONE_ROW}, folderToken TEXT NOT NULL, folderName TEXT NOT NULL,
     passphrase TEXT NOT NULL, everyDays INTEGER NOT NULL, failure TEXT, failedAt INTEGER)`,
  `CREATE TABLE automaticBackups (id INTEGER PRIMARY KEY AUTOINCREMENT, fileId TEXT NOT NULL,
     madeAt INTEGER NOT NULL, readBack INTEGER NOT NULL DEFAULT 0)`,
];
