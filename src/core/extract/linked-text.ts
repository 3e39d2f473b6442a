import { parseHtml } from './parse/parse-html';
import type { Page } from './read-page';
import type { Steps } from './steps';
import { type Article, writeArticle } from './write/write-article';

/** The JSON-LD copy has lost its headings and pictures, so it must be far longer to be the better one. */
const LEAST_GAIN = 3;

/** The article as the page gives it to search engines, if the page itself shows little or none of it. */
export function* readLinkedText({ claims, base }: Page, shown: Article): Steps<Article | null> {
  const body = claims.work.articleBody ?? claims.work.text;
  if (typeof body !== 'string' || body.length <= shown.text.length * LEAST_GAIN) return null;
  const html = /<\/(?:p|div|a)>|<br/i.test(body)
    ? body
    : body.replaceAll('<', '&lt;').replaceAll('\n', '<p>');
  const article = yield* writeArticle(yield* parseHtml(html), base);
  return article.text.length > shown.text.length * LEAST_GAIN ? article : null;
}
