import { isByline } from '../about/byline';
import { isThread } from '../about/claims';
import { keyOf } from '../about/wording';
import { isHeading } from '../parse/tags';
import { type Steps, inBatches } from '../steps';
import { maskOf } from './hints';
import { type Region, holds } from './outline';
import { isCredit, isSignpost } from './phrases';
import { type Selection, totalKept } from './selection';

const COMMENTS = maskOf('comments');
const QUOTE = maskOf('quote');
const SWITCHED = maskOf('hidden', 'teaser');
const LEAST_ARTICLE_SIZE = 1000;
const LEAST_COMMENT_PARTS = 4;
const OPENING_BLOCKS = 4;

/** Comments under an article are no part of it, however well they are written. */
export function* dropComments(selection: Selection): Steps<void> {
  const { outline, subject, kept } = selection;
  if (isThread(subject.claims, subject.url)) return;
  const comments: Region[] = [];
  yield* inBatches(outline.regions, (region) => {
    const isNamed = region.hints & COMMENTS && outline.hintsOf(region.element) & COMMENTS;
    if (isNamed && outline.prose(region) > 40 && !holds(region, subject.headline)) comments.push(region);
  });
  const start = comments[0]?.start ?? 0;
  if (
    comments.length < LEAST_COMMENT_PARTS ||
    totalKept(selection)({ start: 0, end: start }) < LEAST_ARTICLE_SIZE
  )
    return;
  for (const { start, end } of comments) kept.fill(false, start, end);
}

/** Drops signposts, and the second copy of text that a page holds for two sizes of screen. */
export function* dropFiller({ outline: { blocks, homes }, kept }: Selection): Steps<void> {
  const seen = new Map<string, Region>();
  yield* inBatches(blocks, (block, index) => {
    if (!kept[index]) return;
    const home = homes[index] as Region;
    const first = seen.get(block.text) ?? home;
    seen.set(block.text, first);
    const mayRepeat = first.wider === home.wider || block.owner.tag === 'pre' || (home.hints & QUOTE) !== 0;
    const isCopy = !mayRepeat && block.size > ((first.hints | home.hints) & SWITCHED ? 30 : 300);
    kept[index] = !isCopy && !isSignpost(block);
  });
}

/** The reader shows the title and the byline itself, so the article must not open by repeating them. */
export function* trimOpening({ outline: { blocks }, subject, kept }: Selection): Steps<void> {
  const title = keyOf(subject.title);
  const last = kept.lastIndexOf(true);
  let seen = 0;
  yield* inBatches(blocks, (block, index) => {
    const { text, owner } = block;
    const isOpening = seen < OPENING_BLOCKS;
    if (!kept[index] || (!isOpening && index !== subject.headline)) return;
    const isTitle = title !== '' && keyOf(text.slice(0, 600)) === title;
    if (isHeading(owner.tag))
      kept[index] =
        !isTitle && !(isOpening && owner === blocks[subject.headline]?.owner && text.length < 300);
    else if (index < last)
      kept[index] = !isTitle && !isCredit(block) && (owner.tag === 'pre' || !isByline(text));
    seen += block.size > 300 ? OPENING_BLOCKS : 1;
  });
}
