import { createJudge } from '../model/network';
import weights from '../model/title.json';
import { isHeading } from '../parse/tags';
import type { Page } from '../read-page';
import type { Block } from '../select/blocks';
import { keyOf, listTitleCandidates } from './title-candidates';

const judge = createJudge(weights);

export function chooseTitle(page: Page): string | null {
  const judged = listTitleCandidates(page).map(({ text, features }) => ({
    text,
    chance: judge(Object.values(features)),
  }));
  return judged.sort((a, b) => b.chance - a.chance)[0]?.text ?? null;
}

/** The place of the block that shows the title, perhaps in other words, or -1. The article follows it. */
export function findHeadline(blocks: readonly Block[], title: string | null): number {
  const wanted = keyOf(title);
  let best = -1;
  let bestScore = 0;
  for (let index = 0; index < blocks.length; index++) {
    const { owner, text, linkSize } = blocks[index] as Block;
    const isSimilarLength = Math.abs(text.length - (title?.length ?? 0)) < 4;
    if (!isHeading(owner.tag) && (linkSize > 0 || !isSimilarLength)) continue;
    const key = keyOf(text.slice(0, 600));
    const [shorter, longer] = key.length < wanted.length ? [key, wanted] : [wanted, key];
    const likeness = longer.includes(shorter) ? shorter.length / (longer.length || 1) : 0;
    const score =
      owner.tag === 'h1'
        ? (linkSize > 0 ? 0 : 1) + 4 * likeness
        : likeness < 0.8
          ? 0
          : isHeading(owner.tag)
            ? 2
            : 0.9;
    if (score > bestScore) [best, bestScore] = [index, score];
  }
  return best;
}
