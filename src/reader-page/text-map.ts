// Translates between offsets into the article's text and places in the DOM.
import type { TextRange } from '../core/search/find-folded';
import { article } from './elements';

/** One text node of the saved HTML. Marking it splits it into several nodes, but its range stays. */
export interface Run extends TextRange {
  nodes: ChildNode[];
}

let text = '';
let runs: Run[] = [];
const starts = new WeakMap<Node, number>();

export function mapText(): void {
  text = article.textContent;
  runs = [];
  const walker = document.createTreeWalker(article, NodeFilter.SHOW_TEXT);
  for (let start = 0; walker.nextNode();) {
    const node = walker.currentNode as Text;
    starts.set(node, start);
    runs.push({ start, end: (start += node.length), nodes: [node] });
  }
}

export function articleText(): string {
  return text;
}

export function runsIn({ start, end }: TextRange): Run[] {
  const first = firstIndex(runs.length, (index) => (runs[index]?.end ?? 0) > start);
  const last = firstIndex(runs.length, (index) => (runs[index]?.start ?? 0) >= end);
  return runs.slice(first, last);
}

/** `nodes` hold the run's text in order, each a text node or an element around one. */
export function replaceRun(run: Run, nodes: ChildNode[]): void {
  let start = run.start;
  for (const node of nodes) {
    const piece = textIn(node);
    starts.set(piece, start);
    start += piece.length;
  }
  run.nodes[0]?.before(...nodes);
  for (const node of run.nodes) node.remove();
  run.nodes = nodes;
}

/** The offset of a DOM position. One outside the article gives the nearer end of the text. */
export function offsetAt(node: Node, offsetInNode: number): number {
  const start = starts.get(node);
  if (start !== undefined) return start + offsetInNode;
  const position = new Range();
  position.setStart(node, offsetInNode);
  const index = firstIndex(runs.length, (at) => position.comparePoint(runs[at]?.nodes[0] ?? article, 0) >= 0);
  // The position may lie between the marks of the run before.
  const later = runs[index - 1]?.nodes.find((piece) => position.comparePoint(piece, 0) >= 0);
  return (later && starts.get(textIn(later))) ?? runs[index]?.start ?? text.length;
}

/** The first character at or after `offset` that is drawn. White space between blocks has no box. */
export function characterAt(offset: number): Range | null {
  const visible = /\S/g;
  visible.lastIndex = offset;
  while (visible.test(text)) {
    const at = visible.lastIndex - 1;
    const [run] = runsIn({ start: at, end: at + 1 });
    const piece = run?.nodes.map(textIn).findLast((node) => (starts.get(node) ?? 0) <= at);
    if (!run || !piece) return null;
    const range = new Range();
    range.setStart(piece, at - (starts.get(piece) ?? 0));
    range.setEnd(piece, range.startOffset + 1);
    if (range.getClientRects().length > 0) return range;
    visible.lastIndex = run.end;
  }
  return null;
}

/** The first character whose line lies mostly below `y` in the view. */
export function offsetBelow(y: number): number {
  const first = firstIndex(text.length, (offset) => {
    const box = characterAt(offset)?.getBoundingClientRect();
    return !box || box.top + box.height / 2 > y;
  });
  const drawn = first > 0 && characterAt(first);
  return drawn ? offsetAt(drawn.startContainer, drawn.startOffset) : first;
}

function textIn(node: ChildNode): Text {
  return (node.firstChild ?? node) as Text;
}

/** Binary search for the first index that `isPast` holds for, or `length`. */
function firstIndex(length: number, isPast: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isPast(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
