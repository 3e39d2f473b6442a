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

const PART = /(-(?!-))?(?:(tag|site):\s?)?(?:"([^"]*)("?)|([^\s"]*))/g;
/** These part words even without a space, unlike the signs in "x-ray" and "1,000". */
const LIST_SIGN = /[、。،;]|,(?!\d)/;
const CONTRACTION = /'(?:s|t|d|m|re|ve|ll)\W*$/;

/** Reads words, "phrases", -exclusions, tag: and site:. Nothing is an error: stray signs are passed over. */
export function parseQuery(text: string): Query {
  const query: Query = { terms: [], excluded: [], tags: [], sites: [] };
  const folded = fold(text.slice(0, QUERY_MAX_LENGTH)).replace(/(?<=[א-ת])"(?=[א-ת])/g, "'");
  const parts = [...folded.matchAll(PART)].filter(([part]) => part !== '').slice(0, MAX_PARTS);

  for (const [part, minus, operator, inQuotes, closingQuote, bare = ''] of parts) {
    const value = (inQuotes ?? bare).trim();
    const negated = minus === '-';
    if (operator === 'tag') {
      if (value !== '') query.tags.push({ name: value, negated });
      continue;
    }
    const address = withoutScheme(value);
    const quoted = inQuotes !== undefined;
    for (const piece of quoted ? [address] : address.split(LIST_SIGN, MAX_PARTS)) {
      const tokens = tokenize(operator === 'site' ? joinHyphens(piece.replace(/[/:].*/, '')) : piece);
      const last = tokens.at(-1);
      if (last === undefined) continue;
      const open = !negated && !closingQuote && !isUnspaced(last) && !CONTRACTION.test(piece);
      if (operator === 'site')
        query.sites.push({ tokens, open: open && (tokens.length === 1 || folded.endsWith(part)), negated });
      else if (negated) query.excluded.push({ tokens, open });
      else query.terms.push({ tokens, open, quoted });
    }
  }
  return query;
}

export function isEmptyQuery({ terms, excluded, tags, sites }: Query): boolean {
  return terms.length + excluded.length + tags.length + sites.length === 0;
}
