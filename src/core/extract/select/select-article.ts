import { type Tree, contains } from '../parse/tree';
import type { Steps } from '../steps';
import { splitIntoBlocks } from './blocks';
import { createHintReader, maskOf } from './hints';

const CLUTTER = maskOf(
  'menu',
  'footer',
  'sidebar',
  'comments',
  'related',
  'share',
  'advert',
  'signUp',
  'byline',
  'overlay',
  'control',
  'form',
  'hidden',
);

/** Drops all but the container that holds the most prose and the least clutter. */
export function* selectArticle(tree: Tree): Steps<void> {
  const { elements } = tree;
  const blocks = yield* splitIntoBlocks(tree);
  const total = (valueOf: (block: (typeof blocks)[number]) => number): number[] => {
    const sums = elements.map(() => 0);
    for (const block of blocks) sums[block.holder.index] = (sums[block.holder.index] ?? 0) + valueOf(block);
    for (const { parent, index } of [...elements].reverse())
      if (parent) sums[parent.index] = (sums[parent.index] ?? 0) + (sums[index] ?? 0);
    return sums;
  };
  const prose = total((block) => block.size - block.linkSize);
  const hintsOf = createHintReader();
  const isClutter: boolean[] = [];
  for (const element of elements) {
    const isSmall = (prose[element.index] ?? 0) < (prose[0] ?? 0) / 2;
    isClutter.push(
      !!isClutter[element.parent?.index ?? 0] || (isSmall && (hintsOf(element) & CLUTTER) !== 0),
    );
  }
  const scores = total(({ holder, size, linkSize }) =>
    isClutter[holder.index] ? -size / 4 : size - 2 * linkSize - Math.min(size, 25),
  );
  const best = elements.reduce((a, b) =>
    (scores[b.index] ?? 0) > Math.max(200, scores[a.index] ?? 0) ? b : a,
  );
  for (const { holder, owner, nodes } of blocks) {
    if (!contains(best, holder) || isClutter[holder.index] || owner.tag === 'h1')
      for (const node of nodes) node.dropped = true;
  }
}
