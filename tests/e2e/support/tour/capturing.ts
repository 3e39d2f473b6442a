import { makePdf, makeWav } from '../../../support/make-media';
import { HILLS } from '../capture-steps';
import { CAMERA_FILM, writeCodeFilm } from '../code-film';
import { button, row } from '../steps';
import type { Visitor } from './visitor';

export async function capture({ page, site, press, stop, peek, openTab }: Visitor): Promise<void> {
  await writeCodeFilm(CAMERA_FILM, site.url('/only-scanned'), 'QRCode');
  await openTab('Dashboard');
  await press('Scan');
  await stop('Scanner', row(page, 'QR code · Saved'));
  await press(row(page, 'QR code · Saved'));
  await stop('QR code');

  await press('Back', 'Back', 'Record memo');
  await stop('Record memo');
  await press('Record');
  await stop('Recording', page.getByRole('timer').filter({ hasNotText: '0:00' }));
  await peek('Discard this recording?', 'Pause', 'Discard');
  await press('Stop & Save', row(page, 'Voice memo'));
  await stop('A memo', page.getByRole('slider'));

  await press('Back', 'New note');
  await page.getByRole('textbox').fill(`Seeds to order\nبذور الريحان\n${site.url('/only-noted')}`);
  await stop('New note');
  await press('Back');
}

export async function viewFiles({ page, press, stop, peek, openTab, pickFiles }: Visitor): Promise<void> {
  async function open(name: string, mimeType: string, buffer: Buffer) {
    await press('Add');
    await pickFiles('Files', { name, mimeType, buffer });
    await press(row(page, name));
  }
  await openTab('Library');
  await open(HILLS.name, HILLS.mimeType, HILLS.buffer);
  await stop('A picture', button(page, 'Zoom in'));
  await press('Back');
  // A player takes sound alone as a video, and there is no encoder here to make a real one.
  await open('talk.mp4', 'video/mp4', makeWav(5));
  await stop('A video', page.getByRole('slider'));
  await press('Back');
  await open('guide.pdf', 'application/pdf', makePdf(['Sowing', 'Watering']));
  await stop('A PDF', page.frameLocator('iframe[title=Pages]').getByText('Sowing'));
  await peek('Go to', /^Page \d/);
  await press('Back');
  await open('bank.pdf', 'application/pdf', makePdf(['Balance'], 'sesame'));
  await stop('A locked PDF', button(page, 'Unlock'));
  await press('Back');
  await open('plan.dwg', 'application/acad', Buffer.from('lines'));
  await stop('Another file', button(page, 'Save a copy'));
  await press('Back');
}
