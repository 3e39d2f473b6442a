import { article } from './elements';
import { enlargePicture } from './lightbox';
import { lookAt } from './position';
import { hasSelection } from './selection';
import { send } from './send';
import { offsetAt } from './text-map';

/** What a footnote's mark looks like: 12, [3], (a), * or †. */
const FOOTNOTE_MARK = /^[[(]?(\d{1,4}|[a-z]|[*†‡§]+|note \d+)[\])]?$/i;
const BLOCK = 'li, p, dd, aside, blockquote, td';

export function watchPresses(): void {
  // The tap that dismisses a selection does nothing else.
  let hadSelection = false;
  addEventListener('pointerdown', () => (hadSelection = hasSelection()));
  // iOS sends no click from plain text to a listener on the window or the body.
  article.parentElement?.addEventListener('click', ({ target }) => {
    if (hadSelection || hasSelection() || !(target instanceof Element) || target.closest('button')) return;
    if (!press(target)) send({ type: 'bars', show: 'toggle' });
  });
  article.addEventListener('keydown', ({ key, target }) => {
    if (key === 'Enter' && target instanceof Element) press(target);
  });
}

function press(target: Element): boolean {
  const link = target.closest<HTMLElement>('[data-href]');
  const highlight = target.closest<HTMLElement>('[data-highlight]');
  const isFootnote = link?.dataset.href?.startsWith('#');
  if (target instanceof HTMLImageElement && !target.closest('.inline')) enlargePicture(target);
  else if (highlight && !isFootnote)
    send({ type: 'highlight-pressed', id: Number(highlight.dataset.highlight) });
  else if (link) followLink(link);
  else return false;
  return true;
}

function followLink(link: HTMLElement): void {
  const url = link.dataset.href ?? '';
  const text = link.textContent.trim();
  if (!url.startsWith('#')) return send({ type: 'link-pressed', url, text });
  const target = article.querySelector(`[id="${CSS.escape(url.slice(1))}"]`);
  if (!target) return;
  const offset = offsetAt(target, 0);
  const isForward = offset > offsetAt(link, 0);
  if (!isForward || !FOOTNOTE_MARK.test(text)) return lookAt(offset);
  const note = (target.closest(BLOCK) ?? target).textContent.replace(/[↩↑]\ufe0e?|^\s*\^/g, '');
  send({ type: 'footnote-pressed', text: note.replace(/\s+/g, ' ').trim(), offset });
}
