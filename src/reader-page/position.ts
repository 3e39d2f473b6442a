// Where the owner is in the article: reports it, moves it, and holds it still while the layout changes.
import { article } from './elements';
import { send } from './send';
import { characterAt, offsetBelow } from './text-map';

const REPORT_EVERY_MS = 150;
const BARS_TURN_PX = 24;
/** An article that needs no scrolling counts as read once it has been in view this long. */
const SHORT_ARTICLE_MS = 5000;
/** How long the spoken sentence leaves the view alone after the owner scrolled. */
const FOLLOW_PAUSE_MS = 4000;

let topInset = 0;
/** The character that is held still, its distance from the top of the view, and the width it was seen at. */
let anchor = { offset: 0, y: 0, width: 0 };
/** Where the anchor was taken. Any other position is the owner's doing. */
let anchoredScrollY = 0;
/** A look at a passage, such as a match or a footnote. It neither moves progress nor marks the item read. */
let detour: { from: number; to: number } | null = null;
let isGliding = false;
let ownerScrolledAt = -Infinity;
let barsTurnY = 0;
let areBarsShown = true;
let reportTimer: number | undefined;
let shortArticleTimer: number | undefined;

export function watchPosition(): void {
  addEventListener('scroll', noticeScroll, { passive: true });
  for (const type of ['wheel', 'touchmove', 'keydown']) {
    addEventListener(type, () => (isGliding = false), { passive: true });
  }
  // A turn of the phone, or a browser showing the frame again after another screen.
  new ResizeObserver(() => !isAsAnchored() && restoreAnchor()).observe(article);
}

export function setTopInset(pixels: number): void {
  topInset = pixels;
}

export function startAt(offset: number): void {
  detour = null;
  if (offset > 0) place(offset, topInset);
  else jumpTo(0);
  report(false);
  clearTimeout(shortArticleTimer);
  shortArticleTimer = window.setTimeout(() => {
    if (scrollableHeight() <= 0) report(true);
  }, SHORT_ARTICLE_MS);
}

export function readFrom(offset: number): void {
  detour = null;
  place(offset, topInset + 12);
  report(true);
}

export function lookAt(offset: number): void {
  detour = { from: detour?.from ?? offsetBelow(topInset), to: offset };
  // This also scrolls a table or a block of code sideways.
  characterAt(offset)?.startContainer.parentElement?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  place(offset, passageY());
  report(false);
}

export function follow(start: number, end: number): void {
  if (performance.now() - ownerScrolledAt < FOLLOW_PAUSE_MS) return;
  const first = characterAt(start)?.getBoundingClientRect();
  const last = characterAt(end - 1)?.getBoundingClientRect() ?? first;
  if (!first || !last || (first.top >= topInset && last.bottom <= innerHeight * 0.7)) return;
  isGliding = true;
  const behavior = matchMedia('(prefers-reduced-motion: reduce)').matches ? 'auto' : 'smooth';
  scrollBy({ top: first.top - passageY(), behavior });
}

/** Runs a change of layout without moving the line that is being read. Safari has no scroll anchoring. */
export function keepingPlace(change: () => void): void {
  if (scrollY !== anchoredScrollY && isAsAnchored()) takeAnchor();
  change();
  restoreAnchor();
}

function noticeScroll(): void {
  if (scrollY === anchoredScrollY || !isAsAnchored()) return;
  if (!isGliding) {
    ownerScrolledAt = performance.now();
    turnBars();
  }
  reportTimer ??= window.setTimeout(() => {
    if (isAsAnchored()) takeAnchor();
    report(!isGliding);
  }, REPORT_EVERY_MS);
}

function turnBars(): void {
  const isAtAnEnd = scrollY <= topInset || scrollY >= document.body.offsetHeight - innerHeight - 2;
  if (!isAtAnEnd && Math.abs(scrollY - barsTurnY) < BARS_TURN_PX) return;
  const show = isAtAnEnd || scrollY < barsTurnY;
  barsTurnY = scrollY;
  // The first step of a scroll always tells, since a tap may have turned the bars meanwhile.
  if (show !== areBarsShown || reportTimer === undefined) send({ type: 'bars', show });
  areBarsShown = show;
}

function report(isOwnersDoing: boolean): void {
  clearTimeout(reportTimer);
  reportTimer = undefined;
  if (isHidden()) return;
  // The owner has come back, or is reading on from the passage.
  if (detour && (isNear(detour.from) || !isNear(detour.to))) detour = null;
  const height = scrollableHeight();
  const progress = height <= 0 ? 1 : Math.min(1, Math.max(0, scrollY / height));
  const isReading = isOwnersDoing && !detour;
  send({
    type: 'position',
    position: { offset: anchor.offset, progress, isReading, returnTo: detour?.from ?? null },
  });
}

function isNear(offset: number): boolean {
  return Math.abs(topOf(offset)) < innerHeight;
}

function topOf(offset: number): number {
  return characterAt(offset)?.getBoundingClientRect().top ?? article.getBoundingClientRect().bottom;
}

/** How far the view must scroll to show the article's last line. */
function scrollableHeight(): number {
  return article.offsetTop + article.offsetHeight - innerHeight;
}

function passageY(): number {
  return topInset + (innerHeight - topInset) * 0.2;
}

function takeAnchor(): void {
  const offset = offsetBelow(topInset);
  anchor = { offset, y: topOf(offset), width: article.offsetWidth };
  anchoredScrollY = scrollY;
}

function isHidden(): boolean {
  return article.offsetWidth === 0;
}

/** False from a change of width until the anchor is back in its place. */
function isAsAnchored(): boolean {
  return article.offsetWidth === anchor.width;
}

function restoreAnchor(): void {
  if (isHidden()) return;
  // Keeping the same character stops the text from creeping over many changes of size.
  anchor.width = article.offsetWidth;
  const shift = topOf(anchor.offset) - anchor.y;
  if (anchoredScrollY > 0 && Math.abs(shift) >= 1) scrollBy(0, shift);
  anchoredScrollY = barsTurnY = scrollY;
}

function place(offset: number, y: number): void {
  jumpTo(scrollY + topOf(offset) - y);
}

function jumpTo(y: number): void {
  scrollTo(0, y);
  barsTurnY = scrollY;
  takeAnchor();
}
