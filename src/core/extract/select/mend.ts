import { keyOf } from '../about/title-candidates';
import { isHeading, tagSet } from '../parse/tags';
import { type Element, closest, elementsNamed, labelOf } from '../parse/tree';
import type { Page } from '../read-page';
import { type Steps, inBatches } from '../steps';
import type { Subject } from './block-features';
import type { Block } from './blocks';
import { CLUTTER, maskOf } from './hints';
import { type Outline, type Region, groupOf, totalOf } from './outline';
import { isSignpost } from './phrases';

/** Which blocks are kept so far. The model counts words; these rules look after what a reader would miss. */
export interface Selection {
  page: Page;
  outline: Outline;
  subject: Subject;
  chances: number[];
  kept: boolean[];
}

const WHOLES = tagSet('ul ol dl blockquote');
const FLOW = tagSet('p ul ol dl blockquote pre table');
const NOT_FLOW = CLUTTER | maskOf('byline', 'control', 'form', 'contents', 'hidden', 'teaser', 'caption');
const QUOTE = maskOf('quote');
const SWITCHED = maskOf('hidden', 'teaser');
/** Below this, no company saves a block. */
const HOPELESS = 0.1;
const FOOTNOTE_MARK = /^[[(]?(?:\d{1,3}|[a-z*†‡]|note \d+)[\])]?$/;
const MAX_FOOTNOTE_BLOCKS = 8;
const BLOCKS_BEFORE_TEXT = 3;

/** A list or quotation that is mostly kept has no holes. */
export function* keepWholes({ outline, chances, kept }: Selection): Steps<void> {
  const keptSize = totalOf(outline.blocks, ({ size }, index) => (kept[index] ? size : 0));
  let done = 0;
  yield* inBatches(outline.regions, (region) => {
    if (
      region.start < done ||
      !WHOLES.has(region.element.tag) ||
      keptSize(region) < 0.6 * outline.size(region)
    )
      return;
    for (done = region.start; done < region.end; done++) kept[done] ||= (chances[done] as number) > HOPELESS;
  });
}

/** Plain text, lists, tables and code in the midst of the article are part of it, however short. */
export function* fillGaps({ outline, chances, kept }: Selection): Steps<void> {
  const { blocks, size } = outline;
  const keptSize = totalOf(blocks, ({ size }, index) => (kept[index] ? size : 0));
  const links = totalOf(blocks, ({ linkSize }) => linkSize);
  yield* inBatches(outline.regions, (region) => {
    const { wider, start, end, element } = region;
    if (!wider || !FLOW.has(element.tag) || region.hints & ~wider.hints & NOT_FLOW) return;
    const isMidst =
      keptSize({ start: wider.start, end: start }) > 0 && keptSize({ start: end, end: wider.end }) > 0;
    if (
      !isMidst ||
      keptSize(wider) < 0.7 * (size(wider) - size(region)) ||
      links(region) > 0.6 * size(region)
    )
      return;
    if (element.tag !== 'p' || (chances[start] as number) > HOPELESS) kept.fill(true, start, end);
  });
}

/** Drops signposts, and the second copy of text that a page holds for two sizes of screen. */
export function* dropFiller({ outline: { blocks, homes }, kept }: Selection): Steps<void> {
  const seen = new Map<string, Region>();
  yield* inBatches(blocks, (block, index) => {
    if (!kept[index]) return;
    const home = homes[index] as Region;
    const first = seen.get(block.text);
    if (!first) seen.set(block.text, home);
    const isCopy =
      first &&
      first.wider !== home.wider &&
      block.owner.tag !== 'pre' &&
      !(home.hints & QUOTE) &&
      block.size > ((first.hints | home.hints) & SWITCHED ? 30 : 300);
    kept[index] = !isCopy && !isSignpost(block);
  });
}

/** A note is kept if the kept text refers to it, wherever the page puts it. */
export function* keepFootnotes({ page, outline, kept }: Selection): Steps<void> {
  const regionNear = (element: Element): Region | undefined =>
    outline.regionOf.get(closest(element, 4, (outer) => outline.regionOf.has(outer)) ?? element);
  const wanted = new Set<string | undefined>();
  yield* inBatches(elementsNamed(page.tree, 'a'), (link) => {
    const { href } = link.attributes;
    if (!href?.startsWith('#') || !kept[regionNear(link)?.start ?? -1]) return;
    if (FOOTNOTE_MARK.test(labelOf(link)) && !/comment|respond|^#$/.test(href)) wanted.add(href.slice(1));
  });
  if (wanted.size === 0) return;
  yield* inBatches(page.tree.elements, (element) => {
    const note = wanted.has(element.attributes.id ?? element.attributes.name) && regionNear(element);
    if (note && note.end - note.start <= MAX_FOOTNOTE_BLOCKS) kept.fill(true, note.start, note.end);
  });
}

/** A heading stays with the text under it, and goes when it would be left hanging. */
export function* settleHeadings({
  outline: { blocks, homes },
  subject,
  chances,
  kept,
}: Selection): Steps<void> {
  let nextKept = Infinity;
  yield* inBatches(blocks, (_, fromEnd) => {
    const index = blocks.length - 1 - fromEnd;
    const { owner, linkSize } = blocks[index] as Block;
    const chance = chances[index] as number;
    if (isHeading(owner.tag)) {
      const hasText = nextKept < groupOf(homes[index] as Region).end;
      if (nextKept === index + 1)
        kept[index] ||= hasText && index > subject.headline && chance > (linkSize ? HOPELESS : HOPELESS / 2);
      else if (!hasText && chance < 0.7) kept[index] = false;
    }
    if (kept[index]) nextKept = index;
  });
}

/** The reader shows the title above the article, so the article must not begin by repeating it. */
export function* dropTitle({ outline: { blocks }, subject, kept }: Selection): Steps<void> {
  const title = keyOf(subject.title);
  let seen = 0;
  yield* inBatches(blocks, ({ text, owner }, index) => {
    if (!kept[index] || (seen++ >= BLOCKS_BEFORE_TEXT && index !== subject.headline)) return;
    const isHeadline = owner === blocks[subject.headline]?.owner && isHeading(owner.tag) && text.length < 300;
    if ((isHeadline && seen <= BLOCKS_BEFORE_TEXT) || keyOf(text.slice(0, 600)) === title)
      kept[index] = false;
  });
}
