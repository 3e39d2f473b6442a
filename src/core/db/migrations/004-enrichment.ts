export const enrichmentTables: string[] = [];
