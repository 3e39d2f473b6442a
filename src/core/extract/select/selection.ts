import type { Page } from '../read-page';
import type { Subject } from './block-features';
import { type Outline, type Total, totalOf } from './outline';

/** Which blocks are kept so far. The model counts words; the rules in mend and trim see to what a reader would notice. */
export interface Selection {
  page: Page;
  outline: Outline;
  subject: Subject;
  chances: number[];
  kept: boolean[];
}

export function totalKept({ outline, kept }: Selection): Total {
  return totalOf(outline.blocks, ({ size }, index) => (kept[index] ? size : 0));
}
