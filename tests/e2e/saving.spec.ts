import { expect } from '@playwright/test';
import { BASIL, TIDES } from '../support/articles';
import { articleOf } from './support/reader-steps';
import { button, chip, confirmShare, openItem, openTab, row, saveLink, share } from './support/steps';
import { readStorage } from './support/stored-bytes';
import { test } from './support/test';

test('acceptance 1: empty app, save a link', async ({ page, site }) => {
  await page.goto('/');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await saveLink(page, site.url(BASIL.path));

  await openTab(page, 'Library');
  await chip(page, 'Origin', 'Manual').click();
  await expect(page.getByText('No items match these filters')).toBeVisible();
  await chip(page, 'Origin', 'Share').click();
  await expect(row(page, BASIL.title)).toContainText(BASIL.siteName);
  await row(page, BASIL.title).click();
  await expect(articleOf(page).getByText(BASIL.paragraphs[2])).toBeVisible();
  await expect(articleOf(page).getByText('Subscribe today')).toHaveCount(0);
});

test.describe('without a network', () => {
  test.use({ serviceWorkers: 'allow' });
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  });

  test('acceptance 2: offline save and retry', async ({ page, context, site }) => {
    await context.setOffline(true);
    await saveLink(page, site.url(BASIL.path));
    await openTab(page, 'Library');
    await expect(row(page, site.url(BASIL.path))).toContainText('Pending');
    await page.goto('about:blank');
    expect(site.requests).toEqual([]);

    await context.setOffline(false);
    await page.goto('/');
    await openItem(page, BASIL.title);
    await expect(articleOf(page).getByText(BASIL.paragraphs[2])).toBeVisible();
  });

  test('an article and its picture can be read with the server stopped', async ({
    page,
    context,
    site,
    appServer,
  }) => {
    await saveLink(page, site.url(BASIL.path));
    await openTab(page, 'Library');
    await expect(row(page, BASIL.title).locator('img')).toBeAttached();
    await appServer.stop();
    await context.setOffline(true);

    await page.reload();
    await openItem(page, BASIL.title);
    await expect(articleOf(page).getByText(BASIL.paragraphs[2])).toBeVisible();
    await expect(articleOf(page).getByAltText(BASIL.picture.caption)).toHaveJSProperty('naturalWidth', 720);
  });
});

test('a share works while the app is open in another tab, which can take the library back', async ({
  page,
  context,
  site,
}) => {
  await page.goto('/');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  const second = await context.newPage();
  await share(second, { url: site.url(BASIL.path) });
  await confirmShare(second);
  await expect(second).toHaveURL('/');

  await button(page, 'Use it here').click();
  await expect(row(page, BASIL.title)).toBeVisible();
  await expect(second.getByText('Read Later is open in another tab')).toBeVisible();
});

test('no stored byte shows a title, an address or the text', async ({ page, site }) => {
  await saveLink(page, site.url(BASIL.path));
  await openItem(page, BASIL.title);
  await expect(articleOf(page).getByText(BASIL.paragraphs[2])).toBeVisible();
  await share(page, { url: site.url(TIDES.path), title: TIDES.title });
  await expect(button(page, 'Save')).toBeVisible();

  const stored = await readStorage(page);
  expect(stored.length).toBeGreaterThan(100_000);
  expect(stored.match(/basil|tides|127\.0\.0\.1|windowsill|SQLite format|PNG\r\n/i)).toBeNull();
});

test('without its key the library is not opened or overwritten, and a backup can be imported', async ({
  page,
  site,
}) => {
  await saveLink(page, site.url(BASIL.path));
  await page.goto('/app.webmanifest');
  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('vault').onsuccess = resolve)),
  );
  await page.goto('/');
  await expect(page.getByText('Library cannot be opened')).toBeVisible();

  await button(page, 'Import from a backup').click();
  await expect(page.getByRole('heading', { name: 'Import', exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  expect(/set-aside-\d+-library\.db/.test(await readStorage(page))).toBe(true);
});

test('a link that fails shows its address and the reason, and can be retried', async ({ page, site }) => {
  site.serve('/loop', { status: 302, headers: { location: '/loop' } });
  await saveLink(page, site.url('/loop'));
  await openTab(page, 'Library');
  await expect(row(page, site.url('/loop'))).toContainText('Failed · The site redirects in circles.');

  site.serve('/loop', { status: 302, headers: { location: BASIL.path } });
  await button(page, 'Retry').click();
  await expect(row(page, BASIL.title)).toBeVisible();
});

test('a short link to a saved page says so once it is fetched, and makes no second item', async ({
  page,
  site,
}) => {
  site.serve('/short', { status: 301, headers: { location: BASIL.path } });
  await saveLink(page, site.url(BASIL.path));
  await expect(row(page, BASIL.title)).toBeVisible();
  await saveLink(page, site.url('/short'));
  await expect(page.getByText('Already saved')).toBeVisible();
  await openTab(page, 'Library');
  await expect(row(page, BASIL.title)).toHaveCount(1);
  await expect(row(page, site.url('/short'))).toHaveCount(0);
});
