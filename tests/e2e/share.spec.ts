import { expect } from '@playwright/test';
import { BASIL, TIDES } from '../support/articles';
import { drawPicture } from '../support/draw-picture';
import { button, chooseFromAdd, handOver } from './support/capture-steps';
import { confirmShare, openTab, share } from './support/steps';
import { test } from './support/test';

const HILLS = {
  name: 'hills.png',
  mimeType: 'image/png',
  buffer: drawPicture([200, 220, 240], [20, 80, 40]),
};

test('shares wait together across a reload, and nothing is fetched before Save', async ({ page, site }) => {
  await share(page, { url: site.url(BASIL.path), title: 'Basil' });
  await expect(page.getByRole('listitem')).toContainText(site.url(BASIL.path));
  await share(page, { text: 'Water on Sundays' });
  await expect(page.getByRole('dialog', { name: 'Save 2 items' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('listitem')).toHaveText([/Basil/, /Water on Sundays/]);
  expect(site.requests).toEqual([]);

  await confirmShare(page);
  await openTab(page, 'Library');
  for (const title of [BASIL.title, 'Water on Sundays'])
    await expect(page.getByText(title).last()).toBeVisible();
});

test('takes what is pasted or dropped, and saves only what the owner keeps', async ({ page }) => {
  await page.goto('/');
  await handOver(page, 'paste', 'A passing thought');
  await button(page, 'Close').click();
  await handOver(page, 'drop', [HILLS, { ...HILLS, name: 'blurred.png' }]);
  await button(page, 'Leave out blurred.png').click();
  await expect(page.getByRole('listitem')).toHaveText([/hills\.png/]);
  await confirmShare(page);
  await openTab(page, 'Library');
  await expect(page.getByText('hills.png').last()).toBeVisible();
  await expect(page.getByText(/blurred|passing thought/)).toHaveCount(0);
});

test('Paste link starts with the copied address, and refuses what is not one', async ({
  page,
  context,
  site,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  const url = site.url(TIDES.path);
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Look: ${url}`);
  await chooseFromAdd(page, 'Paste link');
  const field = page.getByRole('textbox', { name: 'Web address' });
  await expect(field).toHaveValue(url);

  await field.fill('javascript:alert(1)');
  await field.press('Enter');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('http://');
  await field.fill(url);
  await confirmShare(page);
  await expect(page.getByText(TIDES.title).last()).toBeVisible();
});
