import type { Page } from '@playwright/test';
import { openTab } from './steps';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function button(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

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
  await page.getByRole('tab', { name: 'Library' }).waitFor();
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
