import { parseHtml } from './parse/parse-html';
import { runAtOnce } from './steps';
import { escapeText, withoutControls } from './write/escape';
import { type Article, writeArticle } from './write/write-article';

/** Rebuilds untrusted HTML from the allow-list, keeping all of its text. Its own output passes unchanged. */
export function cleanHtml(html: string, baseUrl: string | null): Article {
  return runAtOnce(writeArticle(runAtOnce(parseHtml(html)), baseUrl));
}

/** Plain text as article HTML: a blank line ends a paragraph, and other line breaks are kept. */
export function textToHtml(text: string): string {
  return cleanHtml(escapeText(withoutControls(text)).replace(/\r\n?|\n/g, '<br>'), null).html;
}
