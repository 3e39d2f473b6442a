import type { Library } from '../db/library';
import { fillSink } from '../files/fill-sink';
import { createPacer, type Task } from '../pace';
import type { FileSink } from '../ports';
import { type ExportedItem, readExportedItems } from './exported-items';

interface Layout {
  only?: 'links';
  start: string;
  item: (item: ExportedItem) => string;
  end?: () => string;
}

/** Streams the items into the sink as UTF-8. Returns their number, or null when the owner cancelled the dialog. */
export async function writeExport(
  library: Library,
  sink: FileSink,
  layout: Layout,
  { signal, onProgress }: Task,
): Promise<number | null> {
  const pace = createPacer(signal);
  const encoder = new TextEncoder();
  let written = 0;
  const isSaved = await fillSink(sink, async () => {
    const { count, pages } = await readExportedItems(library, layout.only);
    await sink.write(encoder.encode(layout.start));
    for await (const items of pages) {
      await sink.write(encoder.encode(items.map(layout.item).join('')));
      written += items.length;
      onProgress?.(written / count);
      await pace();
    }
    if (layout.end) await sink.write(encoder.encode(layout.end()));
  });
  return isSaved ? written : null;
}
