const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+/g;
const WORD = /[\p{L}\p{M}]+/gu;
const BLOCKS = 'p, h1, h2, h3, h4, h5, h6, ul, ol, dl, blockquote, figcaption, table, td, th';

/**
 * The direction of most of the words. `dir="auto"` goes by the first letter alone, and so turns an Arabic
 * paragraph around when it opens with a brand's name.
 */
export function directionOf(text: string): 'ltr' | 'rtl' {
  const rightToLeft = text.match(RIGHT_TO_LEFT)?.length ?? 0;
  return rightToLeft > 0 && rightToLeft * 2 >= (text.match(WORD)?.length ?? 0) ? 'rtl' : 'ltr';
}

export function directParagraphs(root: HTMLElement): void {
  root.dir = directionOf(root.textContent);
  if (root.textContent.search(RIGHT_TO_LEFT) < 0) return;
  for (const block of root.querySelectorAll<HTMLElement>(BLOCKS)) {
    if (!block.dir && block.textContent.search(WORD) >= 0) block.dir = directionOf(block.textContent);
  }
}
