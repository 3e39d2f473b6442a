import { expect, type Locator } from '@playwright/test';

const MOST_TABS = 120;

/** Reaches a control with the Tab key alone, checks that the focus shows there, and presses it. */
export async function pressByKeyboard(control: Locator): Promise<void> {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  const hasFocus = () => control.evaluate((element) => element.matches(':focus'));
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await keyboard.press((await control.getAttribute('aria-checked')) ? 'Space' : 'Enter');
}
