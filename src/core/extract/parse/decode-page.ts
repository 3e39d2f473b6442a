import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

/** The standard says 1,024, but browsers honour a later declaration, and real pages rely on that. */
const PRESCAN_BYTES = 16_384;

export function decodePage(bytes: Uint8Array, contentType: string | null): string {
  const encoding = sniffEncoding(bytes, {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w.:-]+)/i.exec(contentType ?? '')?.[1],
    maxPrescanBytes: PRESCAN_BYTES,
    defaultEncoding: 'UTF-8',
  });
  return legacyHookDecode(bytes, encoding);
}
