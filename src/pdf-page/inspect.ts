import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { send } from './open-document';
import { TEXT_MAX_LENGTH } from './protocol';

const THUMBNAIL_LONG_SIDE_PIXELS = 272;

export async function inspect(pdf: PDFDocumentProxy): Promise<void> {
  const jpegBase64 = await drawFirstPage(pdf).catch(() => null);
  let text = '';
  for (let number = 1; number <= pdf.numPages && text.length < TEXT_MAX_LENGTH; number++) {
    // One damaged page does not keep the others from being found.
    text += await readPage(pdf, number).catch(() => '');
  }
  send({ type: 'inspected', text: text.slice(0, TEXT_MAX_LENGTH).trim(), jpegBase64 });
}

async function readPage(pdf: PDFDocumentProxy, number: number): Promise<string> {
  const page = await pdf.getPage(number);
  const { items } = await page.getTextContent();
  page.cleanup();
  const lines = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  return `${joinBrokenWords(lines)}\n\n`;
}

function joinBrokenWords(lines: string): string {
  return lines.replace(/(\p{Ll})[-\u00ad\u2010]\n(?=\p{Ll})/gu, '$1');
}

async function drawFirstPage(pdf: PDFDocumentProxy): Promise<string> {
  const page = await pdf.getPage(1);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: THUMBNAIL_LONG_SIDE_PIXELS / Math.max(width, height) });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  // Drawing for the screen waits for animation frames, which a hidden page does not get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  return canvas.toDataURL('image/jpeg', 0.8).replace(/^.*,/, '');
}
