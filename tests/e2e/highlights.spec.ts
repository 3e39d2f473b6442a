import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { BASIL, serveArticles } from '../support/articles';
import { articleOf, highlightText, pressInBar, selectText } from './support/reader-steps';
import { button, openItem, openTab, saveLink } from './support/steps';
import { test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const marks = (page: Page) => articleOf(page).getByRole('mark');

async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('acceptance 5: two highlights export as Markdown, in order and with their colours', async ({
  page,
  site,
}) => {
  await saveLink(page, site.url(BASIL.path));
  await openItem(page, BASIL.title);
  await highlightText(page, 'blue', 'Water in the morning, from below');
  await selectText(page, 'Give them room');
  await button(page, 'Highlight with a comment').click();
  await page.getByRole('radio', { name: 'Pink' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Repot on *Sunday*');
  await button(page, 'Save').click();
  await expect(marks(page)).toHaveText(['Give them room', 'Water in the morning, from below']);

  await pressInBar(page, 'More');
  await button(page, 'Export highlights').click();
  const markdown = [
    '# Growing Basil Indoors',
    `Source: [Garden Notes](${site.url(BASIL.path)})`,
    '> Give them room',
    '**Pink**: Repot on \\*Sunday\\*',
    '> Water in the morning, from below',
    '**Blue**\n',
  ].join('\n\n');
  const file = await download(page, 'Save file');
  expect([file.name, file.bytes.toString()]).toEqual(['Growing Basil Indoors.md', markdown]);
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(markdown);
});

test('highlights cross paragraphs, emoji and each other, and can be changed and removed', async ({
  page,
  site,
}) => {
  const arabic = 'يحتاج الريحان إلى ست ساعات من الضوء كل يوم، وإلى تربة لا تجف ولا تغرق.';
  const paragraphs = BASIL.paragraphs.toSpliced(
    1,
    0,
    'The whole family 👩‍👩‍👧 can help, as my neighbour says.',
    arabic,
  );
  serveArticles(site, [{ ...BASIL, paragraphs }]);
  await saveLink(page, site.url(BASIL.path));
  await openItem(page, BASIL.title);
  await highlightText(page, 'yellow', 'family', 'الريحان');
  await highlightText(page, 'green', 'my neighbour');
  const overlapping = ['family 👩‍👩‍👧 can help, as ', 'my neighbour', ' says.', 'يحتاج الريحان'];
  await expect(marks(page)).toHaveText(overlapping);

  await marks(page).nth(1).click();
  await page.getByRole('radio', { name: 'Purple' }).click();
  await expect(page.getByRole('radio', { name: 'Purple' })).toBeChecked();
  await button(page, 'Remove highlight').click();
  await expect(marks(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(marks(page)).toHaveText(overlapping);
  await expect(marks(page).nth(1)).toHaveCSS('background-color', 'rgb(220, 203, 247)');
});

test('highlights survive a refetch, and the library lists, opens and zips them', async ({ page, site }) => {
  await saveLink(page, site.url(BASIL.path));
  await openItem(page, BASIL.title);
  await highlightText(page, 'pink', 'They will sulk for three days');
  await highlightText(page, 'green', 'a glass of water');

  const paragraphs = BASIL.paragraphs.with(1, 'An editor has rewritten this part, and it is shorter now.');
  serveArticles(site, [{ ...BASIL, paragraphs }]);
  await pressInBar(page, 'More');
  await button(page, 'Refetch').click();
  await expect(articleOf(page).getByRole('article')).toContainText('An editor');
  await expect(marks(page)).toHaveText(['a glass of water']);

  await pressInBar(page, 'Back');
  await openTab(page, 'Collections');
  await page.getByRole('button', { name: /^Highlights/ }).click();
  await expect(page.getByRole('button', { name: /They will sulk.*Not in the saved text/ })).toBeVisible();
  await button(page, 'Export all').click();
  const files = Object.values(unzipSync((await download(page, 'Save zip')).bytes));
  expect(files.map((bytes) => strFromU8(bytes))).toEqual([
    expect.stringMatching(/^---\ntitle: "Growing Basil Indoors"\n.*> a glass of water.*> They will sulk/s),
  ]);
  await page.getByRole('button', { name: /a glass of water/ }).click();
  await expect(marks(page)).toBeInViewport();
});
