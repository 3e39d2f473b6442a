import type { Library } from '../../src/core/db/library';
import { type ExportedItem, readExportedItems } from '../../src/core/export/exported-items';
import { planImport } from '../../src/core/import/plan-import';
import { runImport } from '../../src/core/import/run-import';
import type { FileSource } from '../../src/core/ports';

/** Imports a file as the Import screen does, and describes what the library then holds. */
export async function importAndReadBack(library: Library, source: FileSource): Promise<object> {
  const plan = await planImport(library, source);
  const { duplicates, failure } = await runImport(library, plan);
  if (failure) throw new Error('The import stopped.', { cause: failure });
  const items = (await readAllItems(library)).map((item) => ({
    url: item.url,
    title: item.title,
    tags: item.tags,
    collection: item.folders.map(({ name }) => name),
    createdAt: new Date(item.createdAt).toISOString(),
    archived: item.archived === 1,
    favorite: item.favorite === 1,
    note: item.notes[0] ?? null,
    highlights: item.highlights.map(({ text }) => text),
  }));
  const { format, skipped, unreadDates } = plan;
  return {
    format: format.id,
    items,
    invalid: skipped.length,
    duplicates,
    ...(unreadDates.length > 0 && { unreadDates }),
  };
}

export async function readAllItems(library: Library): Promise<ExportedItem[]> {
  const items: ExportedItem[] = [];
  for await (const page of (await readExportedItems(library)).pages) items.push(...page);
  return items;
}
