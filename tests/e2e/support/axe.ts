import type { Page } from '@playwright/test';
import axe from 'axe-core';

const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** What axe finds serious on the page and in its frames, first in the light theme and then in the dark. */
export async function findAxeFaults(page: Page): Promise<string[]> {
  const light = await runAxe(page, {});
  await changeScheme(page, 'dark');
  const dark = await runAxe(page, { runOnly: COLOR_RULES });
  await changeScheme(page, 'light');
  return [...light, ...dark.map((fault) => `in the dark, ${fault}`)];
}

async function runAxe(page: Page, rules: axe.RunOptions): Promise<string[]> {
  const options: axe.RunOptions = { ...rules, iframes: false, selectors: false, resultTypes: ['violations'] };
  const inFront = await page.locator('iframe:not([aria-hidden=true] *)').elementHandles();
  const found: axe.Result[] = [];
  for (const frame of [page.mainFrame(), ...(await Promise.all(inFront.map((one) => one.contentFrame())))]) {
    if (!(await frame!.evaluate('window.axe?.version'))) await frame!.evaluate(`${axe.source}; null`);
    found.push(
      ...(await frame!.evaluate(async (options) => (await window.axe.run(options)).violations, options)),
    );
  }
  return found
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

async function changeScheme(page: Page, colorScheme: 'light' | 'dark') {
  const before = await page.evaluate(() => document.body.style.backgroundColor);
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((before) => document.body.style.backgroundColor !== before, before);
}
