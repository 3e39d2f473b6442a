import { AnnotationEditorType, AnnotationMode, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFFindController, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { send } from './open-document';
import { listenForZoom } from './zoom-gestures';

const MAX_ZOOM = 8;
const REDRAW_AFTER_MS = 250;
/** Phones end a web view whose canvases grow much past this. */
const MAX_CANVAS_PIXELS = 5 * 1024 * 1024;
/** pdf.js appends the name of an icon, which the "#" makes harmless: every comment gets this one. */
const COMMENT_ICON = `data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path d='M3 4h18v13H9l-6 5z' fill='gold' stroke='dimgray'/></svg>#`;

export interface ShownPdf {
  turnTo(page: number): void;
  zoomBy(factor: number): void;
}

/** Lays the pages out one under the other, at `firstPage` or at the next match of `words`. */
export async function show(pdf: PDFDocumentProxy, firstPage: number, words: string[]): Promise<ShownPdf> {
  // Some damage shows only now.
  await pdf.getPage(1);
  const container = Object.assign(document.createElement('div'), { id: 'pages', tabIndex: 0 });
  container.append(Object.assign(document.createElement('div'), { className: 'pdfViewer' }));
  document.body.append(container);

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    findController: new PDFFindController({ eventBus, linkService }),
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    imageResourcesPath: COMMENT_ICON,
    removePageBorders: true,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
  });

  let fittingScale = 1;
  let fittedWidth = 0;
  let zoom = 1;
  function fit(): void {
    // A screen that is covered has no width.
    if (container.offsetWidth === 0 || container.offsetWidth === fittedWidth) return;
    viewer.currentScaleValue = 'page-width';
    [fittingScale, fittedWidth, zoom] = [viewer.currentScale, container.offsetWidth, 1];
  }

  function zoomBy(factor: number, origin?: number[]): void {
    zoom = Math.min(MAX_ZOOM, Math.max(1, zoom * factor));
    viewer.updateScale({
      scaleFactor: (zoom * fittingScale) / viewer.currentScale,
      origin,
      drawingDelay: REDRAW_AFTER_MS,
    });
  }

  let isReading = words.length === 0;
  for (const name of ['pointerdown', 'wheel', 'keydown'])
    container.addEventListener(name, () => (isReading = true), { passive: true });

  function tellPlace(): void {
    const { scrollTop, scrollHeight, clientHeight } = container;
    if (clientHeight === 0) return;
    const progress = scrollHeight > clientHeight ? scrollTop / (scrollHeight - clientHeight) : 1;
    send({ type: 'place', page: viewer.currentPageNumber, pageCount: pdf.numPages, progress, isReading });
  }

  function turnTo(page: number): void {
    viewer.currentPageNumber = Math.min(pdf.numPages, Math.max(1, Math.round(page)));
    tellPlace();
  }

  eventBus.on('pagesinit', () => {
    fit();
    turnTo(firstPage);
    if (words.length > 0) eventBus.dispatch('find', { type: '', query: words, highlightAll: true });
    eventBus.on('updateviewarea', tellPlace);
    window.addEventListener('resize', fit);
  });
  listenForZoom(container, zoomBy);
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  return {
    zoomBy,
    turnTo(page) {
      isReading = true;
      turnTo(page);
    },
  };
}
