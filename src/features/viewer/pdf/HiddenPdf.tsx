import { fromBase64 } from '@exodus/bytes/base64.js';
import { type ReactNode, useEffect } from 'react';
import type { Findings } from '../../../core/capture/inspect-files';
import type { FromPdfPage } from '../../../pdf-page/protocol';
import { OutOfSight } from '../../../ui/OutOfSight';
import { PdfPage } from './PdfPage';

const TIMEOUT_MS = 5 * 60_000;

export interface PdfJob {
  filePath: string;
  resolve: (findings: Findings) => void;
  reject: (error: unknown) => void;
}

/** Gets a PDF's text and thumbnail out of sight. Phones can run pdf.js only in a web view. */
export function HiddenPdf({ filePath, resolve, reject }: PdfJob): ReactNode {
  useEffect(() => {
    const timer = setTimeout(() => reject(new Error('The PDF took too long.')), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [reject]);

  function receive(message: FromPdfPage): void {
    if (message.type !== 'inspected') return resolve({});
    const { text, jpegBase64 } = message;
    resolve({
      text,
      thumbnail: jpegBase64 ? { bytes: fromBase64(jpegBase64), mimeType: 'image/jpeg' } : null,
    });
  }

  return (
    <OutOfSight>
      <PdfPage
        filePath={filePath}
        label="PDF text"
        onReady={(page, sizeBytes) => page.send({ type: 'inspect', sizeBytes })}
        onMessage={receive}
        onFailure={reject}
      />
    </OutOfSight>
  );
}
