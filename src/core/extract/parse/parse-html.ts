import { Parser } from 'htmlparser2';
import type { Steps } from '../steps';
import { skipInert } from './skip-inert';
import type { Element, Tree } from './tree';

const CHARACTERS_PER_STEP = 16_384;
/** Deeper elements become siblings, which bounds every climb and recursion over the tree. */
const MAX_DEPTH = 120;
const NEVER_READ = new Set([
  'script',
  'style',
  'svg',
  'select',
  'textarea',
  'datalist',
  'noframes',
  'noembed',
]);
const LINKED_DATA = /^<script[^>]{0,300}application\/ld\+json[^>]*>/i;

export function* parseHtml(html: string): Steps<Tree> {
  const root = createElement('#root', {}, null, 0);
  const tree: Tree = { root, elements: [root], linkedData: [], hasScripts: false };
  const parser = createTreeParser(tree);
  for (const { markup, inert } of skipInert(html)) {
    for (let start = 0; start < markup.length; start += CHARACTERS_PER_STEP) {
      parser.write(markup.slice(start, start + CHARACTERS_PER_STEP));
      yield;
    }
    tree.hasScripts ||= /^<script/i.test(inert);
    const openingTag = LINKED_DATA.exec(inert)?.[0];
    if (openingTag) tree.linkedData.push(inert.slice(openingTag.length, inert.lastIndexOf('<')));
  }
  parser.end();
  root.lastIndex = tree.elements.length - 1;
  return tree;
}

function createTreeParser({ root, elements }: Tree): Parser {
  let current = root;
  let depth = 0;
  let unreadDepth = 0;
  const closeCurrent = (): void => {
    current.lastIndex = elements.length - 1;
    current = current.parent ?? root;
    depth--;
  };
  let closedEarly = 0;
  return new Parser({
    onopentag(tag, attributes) {
      if (unreadDepth > 0 || NEVER_READ.has(tag)) {
        unreadDepth++;
        return;
      }
      if (depth === MAX_DEPTH) {
        closeCurrent();
        closedEarly++;
      }
      const element = createElement(tag, attributes, current, elements.length);
      current.children.push(element);
      elements.push(element);
      current = element;
      depth++;
    },
    onclosetag() {
      if (unreadDepth > 0) unreadDepth--;
      else if (depth < MAX_DEPTH && closedEarly > 0) closedEarly--;
      else closeCurrent();
    },
    ontext(text) {
      if (unreadDepth > 0) return;
      const last = current.children[current.children.length - 1];
      if (last?.tag === null) last.text += text;
      else current.children.push({ tag: null, text, dropped: false });
    },
  });
}

function createElement(
  tag: string,
  attributes: Element['attributes'],
  parent: Element | null,
  index: number,
): Element {
  return { tag, attributes, children: [], parent, index, lastIndex: index, dropped: false };
}
