import type { UseQueryResult } from '@tanstack/react-query';
import type { Note } from '../core/db/schema';
import { readNotes } from '../core/notes/notes';
import { useLibraryQuery } from './use-library-query';

export function useNotes(itemId: number): UseQueryResult<Note[]> {
  return useLibraryQuery(['notes', itemId], (library) => readNotes(library, itemId), ['notes']);
}
