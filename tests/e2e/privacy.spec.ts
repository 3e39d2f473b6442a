import { expect } from '@playwright/test';
import { BASIL } from '../support/articles';
import { articleOf, highlightText, pressInBar } from './support/reader-steps';
import { button, openItem, openTab, row, saveLink } from './support/steps';
import { test } from './support/test';

// Every browser test also fails on any request that the page itself sends to another origin.
test('going through the app requests nothing but the saved link, and the log says so', async ({
  page,
  context,
  site,
}) => {
  const sent: string[] = [];
  context.on('request', (request) => request.method() !== 'GET' && sent.push(request.postDataJSON().url));
  const expected = [site.url(BASIL.path), site.url(`${BASIL.path}.png`)];
  await saveLink(page, site.url(BASIL.path));
  await openItem(page, BASIL.title);
  await expect(articleOf(page).getByRole('img', { name: BASIL.picture.caption })).toBeVisible();
  await highlightText(page, 'green', 'six hours');
  await pressInBar(page, 'Back');
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('windowsill');
  await expect(page.getByText('1 found')).toBeVisible();
  for (const tab of ['Dashboard', 'Collections', 'Settings'] as const) await openTab(page, tab);
  for (const name of [
    'Reader defaults',
    'On-device AI',
    'Save from other apps',
    'Import',
    'Export',
    'Backups',
  ]) {
    await page.getByRole('button', { name }).first().click();
    await button(page, 'Back').click();
  }

  await row(page, 'Privacy').click();
  await expect(row(page, 'Request log')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeHidden();
  await row(page, 'Request log').click();
  await expect(page.getByText(site.url('/')).filter({ visible: true })).toHaveText([...expected].reverse());
  expect(sent).toEqual(expected);
  expect(site.requests.map(({ path }) => site.url(path))).toEqual(expected);

  await row(page, BASIL.title).click();
  await pressInBar(page, 'More');
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No requests' })).toBeVisible();
});
