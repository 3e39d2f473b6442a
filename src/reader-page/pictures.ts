// The page never loads a picture's address. It asks the app for the bytes as the picture nears the view.
import { keepingPlace } from './anchor';
import { create } from './elements';
import { send } from './send';

/** A picture up to this size sits in its line, like an emoji or a formula. */
const INLINE_PX = 48;

const waiting = new Map<string, HTMLElement[]>();
const observer = new IntersectionObserver(askForPictures, { root: document, rootMargin: '150% 100%' });

/** Puts a placeholder, of the right shape where that is known, in each picture's place. */
export function preparePictures(fragment: DocumentFragment): void {
  observer.disconnect();
  waiting.clear();
  for (const image of fragment.querySelectorAll('img')) {
    const holder = create('span', { className: 'picture waiting' });
    Object.assign(holder.dataset, { src: image.getAttribute('src') ?? '', alt: image.alt });
    const [width = 0, height = 0] = ['width', 'height'].map((side) => Number(image.getAttribute(side)));
    if (width > 0 && height > 0) setSize(holder, width, height);
    image.replaceWith(holder);
    observer.observe(holder);
  }
}

export async function showPicture(src: string, dataUrl: string | null): Promise<void> {
  const holders = waiting.get(src) ?? [];
  if (dataUrl !== null) waiting.delete(src);
  for (const holder of holders) {
    const image = dataUrl === null ? null : await load(dataUrl, holder.dataset.alt ?? '');
    keepingPlace(() => {
      holder.classList.remove('waiting');
      holder.classList.toggle('missing', !image);
      if (!image) return;
      const width = Number.parseFloat(holder.style.width) || image.naturalWidth;
      setSize(holder, width, (width * image.naturalHeight) / image.naturalWidth);
      if (!holder.matches('.inline')) image.tabIndex = 0;
      holder.replaceChildren(image);
    }, holder);
  }
}

function askForPictures(entries: IntersectionObserverEntry[]): void {
  for (const { target, isIntersecting } of entries) {
    if (!isIntersecting || !(target instanceof HTMLElement)) continue;
    observer.unobserve(target);
    const src = target.dataset.src ?? '';
    const others = waiting.get(src) ?? [];
    waiting.set(src, [...others, target]);
    if (src.startsWith('data:')) void showPicture(src, src);
    else if (!others.some((other) => other.matches('.waiting'))) send({ type: 'need-picture', src });
  }
}

/** Null for bytes that are no picture. */
function load(src: string, alt: string): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = create('img', { alt, decoding: 'async', draggable: false, src });
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
  });
}

function setSize(holder: HTMLElement, width: number, height: number): void {
  holder.style.width = `${width}px`;
  holder.style.aspectRatio = `${width} / ${height}`;
  holder.classList.toggle('inline', height <= INLINE_PX);
}
