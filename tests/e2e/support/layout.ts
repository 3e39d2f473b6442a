import type { Page } from '@playwright/test';

/** Controls that are too small or out of reach, and words that are cut through, on the screen in front. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    const all = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
      );
    const report = (element: HTMLElement, fault: string) =>
      faults.push(`“${element.ariaLabel ?? element.textContent.slice(0, 40)}” ${fault}`);

    /** Whether it is inside the window, or in something there that scrolls or slides. */
    function canBeSeen(element: HTMLElement, axis: 'X' | 'Y'): boolean {
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        const style = getComputedStyle(outer);
        if (/auto|scroll/.test(style[`overflow${axis}`]))
          return outer.clientHeight >= 44 && canBeSeen(outer, axis);
        if (axis === 'Y' && new DOMMatrix(style.transform).f !== 0) return true;
      }
      const { left, right, top, bottom } = element.getBoundingClientRect();
      return axis === 'X' ? left > -1 && right < innerWidth + 1 : top > -1 && bottom < innerHeight + 1;
    }

    for (const control of all('button, input, textarea, [role=tab], [aria-checked]')) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) < 44) report(control, `is only ${width} by ${height}`);
      if (!canBeSeen(control, 'X') || !canBeSeen(control, 'Y')) report(control, 'is out of reach');
    }
    for (const text of all('div[dir=auto], [role=heading]')) {
      if (!canBeSeen(text, 'X') || !canBeSeen(text, 'Y')) report(text, 'is off the screen');
      const isShortened = getComputedStyle(text).textOverflow === 'ellipsis';
      if (!isShortened && text.scrollWidth > text.clientWidth + 1) report(text, 'overflows its place');
    }
    return faults;
  });
}
