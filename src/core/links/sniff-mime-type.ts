import { essenceOf } from '../files/file-type';

const SIGNATURES: [mimeType: string, start: RegExp][] = [
  ['application/pdf', /^%PDF-/],
  ['image/png', /^\x89PNG/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/gif', /^GIF8[79]a/],
  ['image/webp', /^RIFF....WEBP/s],
  ['image/avif', /^....ftypavif/s],
];

/** The type of an answer, or '' for unlabelled text. Servers often mislabel PDFs and pictures. */
export function sniffMimeType(contentType: string | null, firstBytes: Uint8Array | null): string {
  const start = String.fromCharCode(...(firstBytes?.subarray(0, 64) ?? []));
  const signed = SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
  return signed ?? (essenceOf(contentType) || (start.includes('\0\0') ? 'application/octet-stream' : ''));
}
