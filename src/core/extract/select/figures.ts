import { EMBED_TAGS, MEDIA_TAGS, tagSet } from '../parse/tags';
import { type Element, closest, contains, descendants, namesOf } from '../parse/tree';
import { type Steps, inBatches, mapInBatches } from '../steps';
import { describeEmbed } from '../write/embeds';
import { choosePicture } from '../write/pictures';
import type { Block } from './blocks';
import { CLUTTER, maskOf } from './hints';
import type { Selection } from './selection';
import { type Outline, type Region, type Run, holds } from './outline';
import { isCredit } from './phrases';

/** A lone picture or player, and the text blocks that are its caption. */
interface Figure {
  block: Block;
  caption: Run;
}

const WRAPPERS = tagSet('div p span dl tbody');
const CAPTION = maskOf('caption');
const BESIDE_THE_ARTICLE = (CLUTTER & ~maskOf('overlay')) | maskOf('byline');
const ORNAMENT = /(?:^|[^a-z])(?:(?:gr)?avatars?|icons?|spinner|loader|badge|button)(?:[^a-z]|$)/i;
const MAX_ORNAMENT_PIXELS = 80;
const MAX_CAPTION_BLOCKS = 4;
const MAX_CAPTION_SIZE = 900;

/** Returns the lone pictures that stand among kept text. A caption is kept or not with its picture. */
export function* keepFigures(selection: Selection): Steps<Block[]> {
  const { page, outline, subject, kept } = selection;
  const figures: Figure[] = [];
  let next = 0;
  yield* inBatches(page.blocksAndPictures, (block) => {
    if (block.size > 0) next++;
    else figures.push({ block, caption: findCaption(outline, block.holder, next) });
  });
  for (const { caption } of figures) kept.fill(false, caption.start, caption.end);
  const first = kept.indexOf(true);
  const span = {
    start: subject.headline >= 0 && (first < 0 || subject.headline < first) ? subject.headline : first,
    end: kept.lastIndexOf(true) + 1,
  };
  const captions = new Set(
    figures.flatMap(({ caption }) => outline.blocks.slice(caption.start, caption.end)),
  );
  const texts = [...outline.blocks.keys()].filter((index) => !captions.has(outline.blocks[index] as Block));
  const shown = new Set<string | null | undefined>();
  let place = 0;
  const chosen = yield* mapInBatches(figures, ({ block, caption }) => {
    while ((texts[place] ?? Infinity) < caption.start) place++;
    const neighbours = [texts[place - 1] ?? -1, texts[place] ?? -1];
    const media = block.nodes.filter((node): node is Element => node.tag !== null);
    for (const element of media) element.dropped = isOrnament(element);
    const picture = media.find(({ dropped }) => !dropped);
    if (!picture || (first >= 0 && !belongs(selection, picture, neighbours, span))) return [];
    for (const element of media) {
      const address = element.dropped ? null : addressOf(element, page.base);
      element.dropped = !address || shown.has(address);
      shown.add(address);
    }
    if (media.every(({ dropped }) => dropped)) return [];
    for (let index = caption.start; index < caption.end; index++)
      kept[index] = !isCredit(outline.blocks[index] as Block);
    markUpFigure(selection, picture, caption);
    return [block];
  });
  return chosen.flat();
}

function addressOf(media: Element, base: string): string | null | undefined {
  return EMBED_TAGS.has(media.tag) ? describeEmbed(media, base)?.href : choosePicture(media, base);
}

function findCaption({ blocks, homes }: Outline, picture: Element, start: number): Run {
  const figure = closest(picture, 6, ({ tag }) => tag === 'figure');
  const isCaption = (index: number): boolean => {
    const block = blocks[index];
    if (!block || block.size > MAX_CAPTION_SIZE) return false;
    return figure ? contains(figure, block.holder) : ((homes[index] as Region).hints & CAPTION) !== 0;
  };
  let end = start;
  while (end - start <= MAX_CAPTION_BLOCKS && isCaption(end)) end++;
  return { start, end: end - start > MAX_CAPTION_BLOCKS ? start : end };
}

function isOrnament(element: Element): boolean {
  const { width, height, src = '' } = element.attributes;
  const names = `${namesOf(element)} ${src.slice(0, 300)}`;
  if (EMBED_TAGS.has(element.tag) || /math|latex|equation/i.test(names)) return false;
  const sizes = [width, height].map(Number).filter((size) => size > 2);
  const longest = Math.max(...sizes);
  if (sizes.length > 0 && longest <= MAX_ORNAMENT_PIXELS) return true;
  return longest < 300 && ORNAMENT.test(names);
}

function belongs(
  { outline, subject, kept }: Selection,
  picture: Element,
  neighbours: number[],
  span: Run,
): boolean {
  let element: Element | null = picture;
  let isLinkedAway = false;
  for (; element; element = element.parent) {
    const region = outline.regionOf.get(element);
    const beside = region ? neighbours.filter((index) => holds(region, index)) : [];
    if (region && beside.length > 0) {
      const [before = -1, after = -1] = neighbours;
      const isWithin = holds(span, before) && holds(span, after);
      const isLoose = element.tag === 'body' || !element.parent;
      if (beside.some((index) => kept[index])) return isWithin || !isLinkedAway;
      if (isLinkedAway) return false;
      if (beside.includes(subject.headline)) return isWithin || !isLoose;
      return isWithin && (holds(region, span.start) || holds(region, span.end - 1));
    }
    if (outline.hintsOf(element) & BESIDE_THE_ARTICLE) return false;
    isLinkedAway ||=
      element.tag === 'a' &&
      !/^#|\.(?:jpe?g|png|gif|webp)\b|attachment|^$/i.test(element.attributes.href ?? '');
  }
  return true;
}

/** Gives a picture and its caption the tags that the reader styles, whatever the page used. */
function markUpFigure({ page, outline }: Selection, picture: Element, caption: Run): void {
  let around: Region | null = null;
  for (let index = caption.start; index < caption.end; index++) {
    let region = outline.homes[index] as Region;
    while (region.parent && region.parent.end <= caption.end && !contains(region.parent.element, picture))
      region = region.parent;
    if (
      region.end > caption.end ||
      descendants(page.tree, region.element, 50).some(({ tag }) => MEDIA_TAGS.has(tag))
    )
      continue;
    region.element.tag = 'figcaption';
    around = region.parent;
  }
  const isExact = around?.start === caption.start && around.end === caption.end;
  if (
    around &&
    WRAPPERS.has(around.element.tag) &&
    isExact &&
    !closest(picture, 8, ({ tag }) => tag === 'figure')
  )
    around.element.tag = 'figure';
}
