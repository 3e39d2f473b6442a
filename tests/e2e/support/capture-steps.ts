import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { drawPicture } from '../../support/draw-picture';
import { button, openTab } from './steps';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const HILLS = {
  name: 'hills.png',
  mimeType: 'image/png',
  buffer: drawPicture([200, 220, 240], [20, 80, 40]),
};

export async function chooseFromAdd(page: Page, entry: string): Promise<void> {
  await openTab(page, 'Library');
  await button(page, 'Add').click();
  await page.getByRole('dialog').getByRole('button', { name: entry, exact: true }).click();
}

export async function addFiles(page: Page, files: TestFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await chooseFromAdd(page, 'Files');
  await (await chooser).setFiles(files);
}

/** Pastes or drops something on the app, which opens the share sheet. */
export async function handOver(page: Page, how: 'paste' | 'drop', what: string | TestFile[]): Promise<void> {
  await page.getByRole('tab', { name: 'Library', includeHidden: true }).waitFor();
  const sent = typeof what === 'string' ? what : what.map((file) => ({ ...file, buffer: [...file.buffer] }));
  await page.evaluate(
    ([how, sent]) => {
      const data = new DataTransfer();
      if (typeof sent === 'string') data.setData('text/plain', sent);
      else
        for (const { name, mimeType, buffer } of sent)
          data.items.add(new File([Uint8Array.from(buffer)], name, { type: mimeType }));
      const options = { bubbles: true, cancelable: true, clipboardData: data, dataTransfer: data };
      document.body.dispatchEvent(
        how === 'paste' ? new ClipboardEvent(how, options) : new DragEvent(how, options),
      );
    },
    [how, sent] as const,
  );
}

export async function download(page: Page, buttonName: string): Promise<{ name: string; bytes: Buffer }> {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

export async function search(page: Page, words: string): Promise<void> {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill(words);
}
