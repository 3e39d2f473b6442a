import type { Migration } from '../migrate';
import { libraryTables } from './001-library';
import { searchTables } from './002-search';

/** In order. A released migration is never edited: add another. */
export const LIBRARY_MIGRATIONS: Migration[] = [libraryTables, searchTables];
