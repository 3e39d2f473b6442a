export const backupTables: string[] = [];
