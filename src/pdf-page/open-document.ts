import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  getDocument,
  PasswordResponses,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// The sandbox allows no Worker. Once this is loaded, pdf.js does the worker's job in the page.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { sendToApp } from '../sandbox-page/connect';
import { ASKED_MAX_BYTES, type FromPdfPage, type Wanted } from './protocol';

const RANGE_BYTES = 256 * 1024;

export const send = sendToApp<FromPdfPage>;

const questions = new Map<number, (bytes: Uint8Array) => void>();
let lastId = 0;
let unlock: ((password: string) => void) | undefined;

export function openDocument(sizeBytes: number): Promise<PDFDocumentProxy> {
  const task = getDocument({
    range: new FileInApp(sizeBytes, null),
    rangeChunkSize: RANGE_BYTES,
    disableStream: true,
    disableAutoFetch: true,
    BinaryDataFactory: ResourcesInApp,
    // Warnings can quote the document.
    verbosity: VerbosityLevel.ERRORS,
  });
  task.onPassword = (answer: (password: string) => void, reason: number) => {
    unlock = answer;
    send({ type: 'locked', wasTried: reason === PasswordResponses.INCORRECT_PASSWORD });
  };
  return task.promise;
}

export function tryPassword(password: string): void {
  unlock?.(password);
}

export function takeAnswer(id: number, base64: string): void {
  questions.get(id)?.(fromBase64(base64));
  questions.delete(id);
}

function ask(wanted: Wanted): Promise<Uint8Array> {
  return new Promise((resolve) => {
    questions.set(++lastId, resolve);
    send({ type: 'ask', id: lastId, wanted });
  });
}

async function askForRange(start: number, end: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(end - start);
  for (let offset = start; offset < end; offset += ASKED_MAX_BYTES) {
    bytes.set(await ask({ offset, length: Math.min(ASKED_MAX_BYTES, end - offset) }), offset - start);
  }
  return bytes;
}

class FileInApp extends PDFDataRangeTransport {
  override requestDataRange(offset: number, end: number): void {
    void askForRange(offset, end).then(
      (bytes) => this.onDataRange(offset, bytes),
      () => send({ type: 'damaged' }),
    );
  }
}

class ResourcesInApp {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return ask({ resource: filename });
  }
}
