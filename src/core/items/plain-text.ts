import { cleanHtml, textToHtml } from '../extract/clean-html';
import type { Body } from './body';
import { cutTo, tidyLine } from '../names';

const TITLE_MAX_LENGTH = 80;

/** Plain text as the reader shows it. */
export function bodyOfText(text: string): Body & { wordCount: number } {
  return cleanHtml(textToHtml(text), null);
}

/** The first line of a text that has no title of its own. */
export function titleOfText(text: string): string {
  const line = tidyLine(/\S.{0,400}/.exec(text)?.[0] ?? '');
  const cut = cutTo(line, TITLE_MAX_LENGTH);
  return cut === line ? line : `${cut}…`;
}
