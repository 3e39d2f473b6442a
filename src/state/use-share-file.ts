import { copyOut } from '../core/capture/copy-out';
import type { Item } from '../core/db/schema';
import { createFileSink, type SinkOptions } from '../platform/save-file';
import { useTransfer } from './transfers';
import { useAction } from './use-action';

/** Hands an item's file, exactly as it came in, to the system's share sheet or Save dialog. */
export function useShareFile(): (item: Item, destination: SinkOptions['destination']) => void {
  const act = useAction();
  const transfer = useTransfer();
  return (item, destination) =>
    act(async (library) => {
      const name = item.fileName ?? item.title;
      const sink = await createFileSink({
        destination,
        name,
        mimeType: item.mimeType ?? 'application/octet-stream',
      });
      try {
        await transfer('Preparing the file', [item], (options) =>
          copyOut(library, item.filePath ?? '', sink, options),
        );
      } catch (error) {
        await sink.abort();
        throw error;
      }
      await sink.finish();
    });
}
