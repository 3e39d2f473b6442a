import { fold } from './fold';
import { isUnspaced, joinHyphens, tokenize, withoutScheme } from './tokens';

/** Tokens that follow each other. The last one of an open phrase may be the start of a longer word. */
export interface Phrase {
  tokens: string[];
  open: boolean;
}

export interface Term extends Phrase {
  /** A quoted term matches only as written, and not in other forms. */
  quoted: boolean;
}

export interface Query {
  terms: Term[];
  excluded: Phrase[];
  /** Folded names. An item needs every tag that is not negated. */
  tags: { name: string; negated: boolean }[];
  /** An item needs one of the sites that are not negated. */
  sites: (Phrase & { negated: boolean })[];
}

/** What is typed past these is left out, so that a pasted article cannot hold up the library. */
export const QUERY_MAX_LENGTH = 500;
const MAX_PARTS = 40;

const PART = /(-?)(?:(tag|site):\s?)?(?:"([^"]*)("?)|([^\s"]*))/g;
const CONTRACTION = /'(?:s|t|d|m|re|ve|ll)\W*$/;

/** Reads words, "phrases", -exclusions, tag: and site:. Nothing is an error: stray signs are passed over. */
export function parseQuery(text: string): Query {
  const query: Query = { terms: [], excluded: [], tags: [], sites: [] };
  const folded = fold(text.slice(0, QUERY_MAX_LENGTH)).replace(/(?<=[א-ת])"(?=[א-ת])/g, "'");
  const parts = [...folded.matchAll(PART)].filter(([part]) => part !== '').slice(0, MAX_PARTS);

  for (const [, minus, operator, inQuotes, closingQuote, bare = ''] of parts) {
    const value = (inQuotes ?? bare).trim();
    const negated = minus === '-';
    if (operator === 'tag') {
      if (value !== '') query.tags.push({ name: value, negated });
      continue;
    }
    const address = withoutScheme(value);
    const tokens = tokenize(operator === 'site' ? joinHyphens(address.replace(/\/.*/, '')) : address);
    const last = tokens.at(-1);
    if (last === undefined) continue;
    const open = !negated && !closingQuote && !isUnspaced(last) && !CONTRACTION.test(value);
    if (operator === 'site') query.sites.push({ tokens, open, negated });
    else if (negated) query.excluded.push({ tokens, open });
    else query.terms.push({ tokens, open, quoted: inQuotes !== undefined });
  }
  return query;
}

export function isEmptyQuery({ terms, excluded, tags, sites }: Query): boolean {
  return terms.length + excluded.length + tags.length + sites.length === 0;
}
