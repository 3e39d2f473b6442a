import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import './page.css';
import { listenToApp } from '../sandbox-page/connect';
import { inspect } from './inspect';
import { openDocument, send, takeAnswer, tryPassword } from './open-document';
import type { ToPdfPage } from './protocol';
import { show, type ShownPdf } from './show';

let shown: ShownPdf | undefined;
const reportDamage = (): void => send({ type: 'damaged' });

// No link may take the page anywhere. pdf.js follows those within the document by itself.
document.addEventListener(
  'click',
  (event) => {
    const link = event.target instanceof Element && event.target.closest('a');
    if (!link) return;
    event.preventDefault();
    const url = link.getAttribute('href');
    if (url && !url.startsWith('#')) send({ type: 'link', url });
  },
  true,
);

// Opening is not awaited, since it depends on the answers that come after it.
listenToApp<ToPdfPage>((message) => {
  switch (message.type) {
    case 'show':
      return void openDocument(message.sizeBytes)
        .then(async (pdf) => (shown = await show(pdf, message.page, message.words)))
        .catch(reportDamage);
    case 'inspect':
      return void openDocument(message.sizeBytes).then(inspect).catch(reportDamage);
    case 'answer':
      return takeAnswer(message.id, message.base64);
    case 'password':
      return tryPassword(message.password);
    case 'turn-to':
      return shown?.turnTo(message.page);
    case 'zoom':
      return shown?.zoomBy(message.factor);
    case 'look':
      document.documentElement.style.background = message.background;
      document.documentElement.style.colorScheme = message.isDark ? 'dark' : 'light';
  }
});
