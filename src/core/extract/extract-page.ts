import { webAddress } from './addresses';
import { decodePage } from './parse/decode-page';
import { parseHtml } from './parse/parse-html';
import { elementsNamed, labelOf, squash } from './parse/tree';
import { selectArticle } from './select/select-article';
import { type Steps, runPaced } from './steps';
import { type Article, writeArticle } from './write/write-article';

/** What stands between the owner and the article. */
export type Wall = 'consent' | 'challenge' | 'paywall' | 'script-shell' | 'parked' | 'sign-in';

export interface ExtractedPage extends Article {
  title: string | null;
  siteName: string | null;
  author: string | null;
  publishedAt: number | null;
  language: string | null;
  direction: 'ltr' | 'rtl' | null;
  coverUrl: string | null;
  excerpt: string | null;
  wall: Wall | null;
  /** Where a meta refresh or a wrapper page leads. */
  redirectTo: string | null;
  nextPageUrl: string | null;
}

export interface FetchedPage {
  bytes: Uint8Array;
  /** The address after redirects. */
  url: string;
  contentType: string | null;
  signal?: AbortSignal;
}

/** Finds the article in a web page and what the page says about it. It yields to the screen as it goes. */
export function extractPage(page: FetchedPage): Promise<ExtractedPage> {
  return runPaced(extract(page), page.signal);
}

function* extract({ bytes, url, contentType }: FetchedPage): Steps<ExtractedPage> {
  const tree = yield* parseHtml(decodePage(bytes, contentType));
  const meta = (name: string): string | undefined =>
    elementsNamed(tree, 'meta').find(({ attributes }) => (attributes.property ?? attributes.name) === name)
      ?.attributes.content;
  const [title] = elementsNamed(tree, 'title');
  yield* selectArticle(tree);
  const article = yield* writeArticle(tree, url);
  return {
    ...article,
    title: meta('og:title') ?? (title ? labelOf(title) : null),
    siteName: meta('og:site_name') ?? null,
    author: meta('author') ?? null,
    publishedAt: Date.parse(meta('article:published_time') ?? '') || null,
    language: elementsNamed(tree, 'html')[0]?.attributes.lang ?? null,
    direction: null,
    coverUrl: webAddress(meta('og:image'), url),
    excerpt: squash(article.text.slice(0, 200)) || null,
    wall: null,
    redirectTo: null,
    nextPageUrl: null,
  };
}
