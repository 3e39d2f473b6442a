/** A stretch of markup for the parser, and the script, style, drawing or comment that follows it. */
export interface Stretch {
  markup: string;
  inert: string;
}

const ENDINGS: Record<string, RegExp> = {
  script: /<\/script[\s/>]/gi,
  style: /<\/style[\s/>]/gi,
  svg: /<\/?svg[\s/>]/gi,
};

/**
 * Half of a typical page is scripts, styles, drawings and comments. Native searches pass over them
 * far quicker than a parser without a JIT does. Whatever is in doubt stays in for the parser to judge.
 */
export function* skipInert(html: string): Generator<Stretch> {
  const opening = /<(?:!--|(script|style|svg)[\s>])/gi;
  let from = 0;
  for (let match = opening.exec(html); match; match = opening.exec(html)) {
    const markup = html.slice(from, match.index);
    const isInsideTag = markup.lastIndexOf('<') > markup.lastIndexOf('>');
    const end = isInsideTag ? match.index : findEnd(html, match.index, match[1]?.toLowerCase());
    if (end < 0) break;
    yield { markup, inert: html.slice(match.index, end) };
    from = end;
    opening.lastIndex = Math.max(end, opening.lastIndex);
  }
  yield { markup: html.slice(from), inert: '' };
}

/** Where the inert part ends: its own start when it is better left in, and -1 when it never ends. */
function findEnd(html: string, start: number, tag: string | undefined): number {
  const ending = tag ? (ENDINGS[tag] as RegExp) : /--!?>/g;
  ending.lastIndex = start + 2;
  const match = ending.exec(html);
  if (!match) return -1;
  const isNestedDrawing = tag === 'svg' && match[0][1] !== '/';
  return isNestedDrawing ? start : html.indexOf('>', match.index) + 1 || -1;
}
