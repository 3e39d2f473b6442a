import { filetypeinfo } from 'magic-bytes.js';
import mime from 'mime';
import { essenceOf } from '../files/file-type';
import { tidyLine } from '../names';
import type { FileSource } from '../ports';

const SIGNATURE_BYTES = 1024;
const UNKNOWN = 'application/octet-stream';

/** A file's type by its sender, else by its name, else by its first bytes; and a name that ends to match. */
export async function identifyFile(
  file: Omit<FileSource, 'release'>,
): Promise<{ fileName: string; mimeType: string }> {
  const name = tidyLine(file.name) || 'File';
  const declared = definite(file.mimeType);
  const named = definite(/\.\w+$/.test(name) ? mime.getType(name) : null);
  if (named) return { fileName: name, mimeType: declared ?? named };

  const guesses = filetypeinfo(file.sizeBytes > 0 ? await file.read(0, SIGNATURE_BYTES) : []);
  const mimeType = declared ?? guesses.map((guess) => definite(guess.mime)).find(Boolean);
  if (!mimeType) return { fileName: name, mimeType: UNKNOWN };
  // Players and other apps go by the ending. One that is only unknown to us, as in "notes.sketch", stays.
  const ending = /\.[a-z]\w{0,11}$/i.test(name)
    ? null
    : (guesses.find((guess) => guess.mime === mimeType)?.extension ?? mime.getExtension(mimeType));
  return { fileName: ending ? `${name}.${ending}` : name, mimeType };
}

/** Senders that don't know say "image/*" or "application/octet-stream". */
function definite(contentType: string | null = null): string | null {
  const type = essenceOf(contentType);
  return /^\w+\/[^*]+$/.test(type) && !type.endsWith('/octet-stream') ? type : null;
}
