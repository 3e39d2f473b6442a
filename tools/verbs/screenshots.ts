// Takes the README's picture from the browser edition, which `npm run build` must have made.
import { chromium, expect, type Page } from '@playwright/test';
import { startAppServer } from '../../tests/e2e/support/app-server';
import { CHROMIUM } from '../../tests/e2e/support/chromium';
import { articleOf } from '../../tests/e2e/support/reader-steps';
import { openWith } from '../../tests/e2e/support/seed';
import { button, openItem, openTab, row } from '../../tests/e2e/support/steps';
import { BASIL, NIGHT_TRAIN } from '../../tests/support/articles';
import { liveIn } from '../../tests/support/lived-in-library';
import { printLine } from '../json-lines';

const PATH = 'docs/screenshots.png';
const PHONE = { width: 390, height: 844 };
/** For pictures to load and sheets to rise. */
const SETTLE_MS = 1500;
const STRIP_STYLE = `
  body { margin: 0; display: flex; width: max-content; gap: 28px; padding: 40px; background: #dde8e2 }
  img { padding: 14px 0 10px; border: 7px solid #171b19; border-radius: 40px; object-fit: none }`;

export async function run(): Promise<void> {
  const server = await startAppServer();
  const browser = await chromium.launch({
    ...CHROMIUM,
    args: [...CHROMIUM.args, '--disable-lcd-text', '--font-render-hinting=none'],
  });
  try {
    const screens = await takeScreens(await browser.newPage({ baseURL: server.origin, viewport: PHONE }));
    const strip = await browser.newPage({ viewport: { width: 2400, height: 1000 } });
    await strip.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${screens.join('')}`);
    printLine({ path: PATH, bytes: (await strip.locator('body').screenshot({ path: PATH })).length });
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}

/** Each screen as an `img` element. */
async function takeScreens(page: Page): Promise<string[]> {
  const screens: string[] = [];
  async function take(): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    const ground = await page.evaluate(() => document.body.style.backgroundColor);
    const picture = (await page.screenshot()).toString('base64');
    screens.push(`<img style="background: ${ground}" src="data:image/png;base64,${picture}">`);
  }

  await openWith(page, liveIn);
  await expect(row(page, NIGHT_TRAIN.title).first()).toBeVisible();
  await take();
  await openTab(page, 'Library');
  await take();

  await openItem(page, NIGHT_TRAIN.title);
  await articleOf(page)
    .locator('mark')
    .first()
    .evaluate(() => scrollTo(0, 0));
  await take();
  await button(page, 'Back').click();

  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('water');
  await expect(page.getByText(/\d found/)).toBeVisible();
  await take();

  await page.emulateMedia({ colorScheme: 'dark' });
  await openItem(page, BASIL.title);
  await button(page, 'Appearance').click();
  await take();
  return screens;
}
