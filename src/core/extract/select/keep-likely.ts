import { BLOCK_TAGS } from '../parse/tags';
import type { Element } from '../parse/tree';
import type { Page } from '../read-page';
import { type Steps, inBatches } from '../steps';
import type { Subject } from './block-features';
import type { Block } from './blocks';
import { keepFigures } from './figures';
import { fillGaps, keepFootnotes, keepWholes, settleHeadings } from './mend';
import type { Outline } from './outline';
import { dropComments, dropFiller, trimOpening } from './trim';

const RULES = [dropComments, keepWholes, fillGaps, dropFiller, keepFootnotes, settleHeadings, trimOpening];

/** Keeps the likely blocks and whatever belongs with them, and drops the rest of the tree. */
export function* keepLikely(
  page: Page,
  outline: Outline,
  subject: Subject,
  chances: number[],
): Steps<Block[]> {
  const { blocks } = outline;
  const threshold = chooseThreshold(blocks, chances);
  const kept = chances.map((chance) => chance >= threshold);
  const selection = { page, outline, subject, chances, kept };
  for (const rule of RULES) yield* rule(selection);
  const pictures = yield* keepFigures(selection);
  const text = blocks.filter((_, index) => kept[index]);
  yield* dropAllBut(page, new Set([...text, ...pictures]));
  return text;
}

/** F1 is highest when the cut is at half of it, so the less sure a page is, the more of it is kept. */
function chooseThreshold(blocks: readonly Block[], chances: number[]): number {
  let threshold = 0.25;
  for (let round = 0; round < 3; round++) {
    let found = 0;
    let total = 0;
    for (let index = 0; index < blocks.length; index++) {
      const { size } = blocks[index] as Block;
      const chance = chances[index] as number;
      if (chance >= threshold) found += size * chance;
      total += size * chance + (chance >= threshold ? size : 0);
    }
    threshold = found / total;
  }
  return threshold;
}

function* dropAllBut({ blocksAndPictures }: Page, kept: Set<Block>): Steps<void> {
  const needed = new Set<Element>();
  yield* inBatches([...kept], ({ owner }) => {
    for (let element: Element | null = owner; element && !needed.has(element); element = element.parent)
      needed.add(element);
  });
  yield* inBatches(blocksAndPictures, (block) => {
    if (kept.has(block)) return;
    for (const node of block.nodes) node.dropped = true;
    for (
      let element = block.owner;
      element.parent && !element.dropped && !needed.has(element);
      element = element.parent
    ) {
      element.dropped = BLOCK_TAGS.has(element.tag);
    }
  });
}
