import { printLine } from '../json-lines';
import { withTemporaryLibrary } from '../node/device';
import { openFileSource } from '../node/file-source';
import { importAndReadBack } from '../node/read-back';

export async function run(files: string[]): Promise<void> {
  for (const file of files) {
    try {
      const source = await openFileSource(file);
      printLine(
        await withTemporaryLibrary((library) => importAndReadBack(library, source)).finally(() =>
          source.release(),
        ),
      );
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      printLine({ format: 'unknown', items: [], invalid: 0, duplicates: 0, error: message });
    }
  }
}
