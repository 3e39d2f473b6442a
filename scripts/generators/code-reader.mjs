import { cpSync } from 'node:fs';

/** The browser edition serves the barcode reader itself, which would otherwise come from a CDN. */
export default function copyCodeReader() {
  cpSync(
    new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    'public/generated/zxing_reader.wasm',
  );
}
