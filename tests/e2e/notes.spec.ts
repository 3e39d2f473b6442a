import { expect } from '@playwright/test';
import { addFiles, chooseFromAdd, search } from './support/capture-steps';
import { button, openItem, row } from './support/steps';
import { test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'], colorScheme: 'dark' });

test('a note is saved as it is typed, light on dark, each paragraph in its own direction', async ({
  page,
}) => {
  const text = 'Seeds to order\nبذور الريحان';
  await page.goto('/');
  await chooseFromAdd(page, 'New note');
  const field = page.getByRole('textbox', { name: 'Note' });
  await field.fill(text);
  await expect(field).toHaveCSS('unicode-bidi', 'plaintext');
  await expect(field).toHaveCSS('color', 'rgb(233, 236, 233)');
  await button(page, 'Copy to clipboard').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  await button(page, 'More').click();
  await expect(page.getByRole('dialog', { name: 'Seeds to order' })).toBeVisible();

  await page.reload();
  await openItem(page, 'Seeds to order');
  await expect(field).toHaveValue(text);
  await field.fill('Seeds to order\nmint');
  await button(page, 'Back').click();
  await openItem(page, 'Seeds to order');
  await expect(field).toHaveValue('Seeds to order\nmint');
});

test('a note on an item is listed with it, and finds it', async ({ page }) => {
  await page.goto('/');
  await addFiles(page, [{ name: 'plan.dwg', mimeType: 'application/acad', buffer: Buffer.from('lines') }]);
  await openItem(page, 'plan.dwg');
  await button(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask about the greenhouse');
  await button(page, 'Back').click();
  await row(page, 'Ask about the greenhouse').click();
  await button(page, 'Delete note').click();
  await button(page, 'Undo').click();
  await expect(row(page, 'Ask about the greenhouse')).toBeVisible();

  await button(page, 'Back').click();
  await search(page, 'greenhouse');
  await expect(row(page, 'plan.dwg')).toBeVisible();
});
