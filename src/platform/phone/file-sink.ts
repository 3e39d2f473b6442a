import { type Directory, FileMode } from 'expo-file-system';
import type { FileSink } from '../../core/ports';
import { explainWriteFailure } from '../write-failure';

/** Makes a new file. A folder that the owner picked on Android decides the file's URI itself. */
export function openFileSink(folder: Directory, name: string): Promise<{ uri: string; sink: FileSink }> {
  return explainWriteFailure(() => {
    // Given any other type, Android would add that type's extension to the name.
    const file = folder.createFile(name, 'application/octet-stream');
    const handle = file.open(FileMode.WriteOnly);
    const sink: FileSink = {
      write: (bytes) => explainWriteFailure(() => handle.writeBytes(bytes)),
      finish: () => explainWriteFailure(() => handle.close()).then(() => true),
      abort: () =>
        explainWriteFailure(() => {
          handle.close();
          if (file.exists) file.delete();
        }),
    };
    return { uri: file.uri, sink };
  });
}
