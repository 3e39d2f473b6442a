import { type Element, type Tree, closest, descendants } from '../parse/tree';

const LINE_NUMBERS = /(?:^|[\s_-])(?:line-?(?:nos?|numbers?)(?:-rows)?|linenodiv|gutter|lnt?)(?:\s|$)/i;

/** Removes the line numbers and buttons that highlighters put into and beside code. */
export function repairListing(tree: Tree, pre: Element): void {
  if (pre.parent && closest(pre.parent, Infinity, ({ tag }) => tag === 'pre')) return;
  for (const element of descendants(tree, pre)) {
    const isNumber =
      element.lastIndex === element.index &&
      holdsOnlyNumbers(element) &&
      LINE_NUMBERS.test(element.attributes.class ?? '');
    if (isNumber || element.tag === 'button') element.dropped = true;
  }
  const row = closest(pre, 4, ({ tag }) => tag === 'tr');
  const [numbers, code, third] =
    row?.children.slice(0, 8).filter((node): node is Element => node.tag === 'td') ?? [];
  if (!numbers || !code || third || pre.index < code.index || pre.index > code.index + 20) return;
  const inside = descendants(tree, numbers, 20);
  if (inside.some(({ tag }) => tag === 'pre') && inside.every(holdsOnlyNumbers)) numbers.dropped = true;
}

function holdsOnlyNumbers({ children }: Element): boolean {
  return children.every((node) => node.tag !== null || /^[\d\s]*$/.test(node.text));
}
