import { Directory, type File } from 'expo-file-system';

export type Entry = Directory | File;

/** Empty for a file, and for a folder that is not there. */
export function entriesOf(folder: Entry): Entry[] {
  return folder instanceof Directory && folder.exists ? folder.list() : [];
}
