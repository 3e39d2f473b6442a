import type { Library } from '../db/library';
import type { Picture } from '../ports';

/** The stored bytes of an article's `<img src>`, or null when they were not downloaded. */
export async function readPicture(library: Library, itemId: number, src: string): Promise<Picture | null> {
  const picture = await library.db
    .selectFrom('pictures')
    .select(['filePath', 'mimeType'])
    .where('itemId', '=', itemId)
    .where('src', '=', src)
    .executeTakeFirst();
  return picture ? { bytes: await library.files.read(picture.filePath), mimeType: picture.mimeType } : null;
}
