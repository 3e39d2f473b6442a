export type EnrichmentTables = Record<never, never>;
