export const listIndexes: string[] = [];
