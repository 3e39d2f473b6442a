import type { ItemType } from '../items/kinds';

/** A content type without its parameters, in lower case; '' when there is none. */
export function essenceOf(contentType: string | null): string {
  return (contentType ?? '').replace(/;.*/s, '').trim().toLowerCase();
}

export function itemTypeOf(mimeType: string): ItemType {
  if (mimeType === 'application/pdf') return 'pdf';
  if (mimeType === 'text/plain' || mimeType === 'text/markdown') return 'text';
  // A player would follow a playlist's addresses, which is a request that the owner never made.
  if (/mpegurl|scpls|ms-asx/.test(mimeType)) return 'file';
  const [family] = mimeType.split('/');
  return family === 'image' || family === 'video' || family === 'audio' ? family : 'file';
}
