import { hostOf, parseAddress } from '../addresses';
import { type Features, scaled } from '../model/network';
import { isHeading } from '../parse/tags';
import { closest, elementsNamed, labelOf, namesOf } from '../parse/tree';
import type { Page } from '../read-page';
import { type Block, sizeOf } from '../select/blocks';
import { findThing, isArticle, lineOf } from './claims';

type Source = 'social' | 'tab' | 'linkedData';
type Sign =
  | `${Source}${'Whole' | 'WithoutSite' | 'Start' | 'End' | 'Longest'}`
  | 'h1'
  | 'firstH1'
  | 'partOfH1'
  | 'lowerHeading'
  | 'namedTitle'
  | 'masthead'
  | 'link'
  | 'beforeProse';

export interface Candidate {
  text: string;
  features: Features;
}

export const TITLE_SEPARATOR = /( [|\-–—·•»«›/~]{1,2} | ::? |\s?[|｜]\s?|(?<=[\u3040-\u9fff])[_-])/;
const MAX_TITLE_LENGTH = 300;
const MAX_HEADINGS = 40;
const PROSE_SIZE = 120;
const BLOCKS_TO_PROSE = 8;

/** Equal for two wordings that differ only in case, spacing and punctuation. */
export function keyOf(text: string | null): string {
  return (text ?? '').toLowerCase().replace(/[\s!-/:-@[-`{-\u00bf\u2000-\u2bff\u3000-\u303f]+/g, '');
}

/** Every wording that could be the title, with the evidence for it. */
export function listTitleCandidates(page: Page): Candidate[] {
  const { claims, url } = page;
  const found = new Map<string, { text: string; signs: Set<Sign> }>();
  const add = (text: string | null, ...signs: (Sign | false)[]): void => {
    const key = keyOf(text);
    if (!text || !key || text.length > MAX_TITLE_LENGTH) return;
    const candidate = found.get(key) ?? { text, signs: new Set() };
    for (const sign of signs) if (sign) candidate.signs.add(sign);
    found.set(key, candidate);
  };
  const isSite = createSiteTest(page);
  const addWithParts = (source: Source, title: string | null): string => {
    if (!title) return '';
    // Parts and separators alternate.
    const pieces = title.split(TITLE_SEPARATOR, 15);
    const parts = pieces.filter((piece, index) => index % 2 === 0 && !isSite(piece));
    const [first = '', last = first] = [parts[0], parts.at(-1)];
    add(pieces.slice(pieces.indexOf(first), pieces.lastIndexOf(last) + 1).join(''), `${source}WithoutSite`);
    add(title, `${source}Whole`);
    add(parts.sort((a, b) => b.length - a.length)[0] ?? null, `${source}Longest`);
    for (let cut = 1; cut < pieces.length; cut += 2) {
      add(pieces.slice(0, cut).join(''), `${source}Start`);
      add(pieces.slice(cut + 1).join(''), `${source}End`);
    }
    return keyOf(title);
  };
  const social = addWithParts('social', claims.meta('og:title', 'twitter:title'));
  const tab = addWithParts('tab', tabTitle(page));
  addWithParts('linkedData', lineOf(claims.work.headline));
  const isClaimed = (key: string): boolean => social.includes(key) || tab.includes(key);
  addHeadings(page.blocks, isClaimed, add);

  const path = keyOf(parseAddress(url, null)?.pathname ?? '');
  const h1s = [...found].filter(([, { text, signs }]) => signs.has('h1') && !isSite(text));
  const isShown = (signs: Set<Sign>): boolean =>
    (signs.has('h1') || signs.has('lowerHeading')) && !signs.has('masthead');
  const pageFeatures = {
    pageShowsClaim: [...found].some(
      ([key, { text, signs }]) => isShown(signs) && isClaimed(key) && !isSite(text),
    ),
    pageHasSocialTitle: social !== '',
    pageHasOneH1: h1s.length === 1,
    pageHasClaimedH1: h1s.some(([key]) => isClaimed(key)),
    pageIsArticle: isArticle(claims),
    pageIsFront: path === '',
  };
  // A site's name is the title only of its front page, or for want of any other.
  for (const name of [claims.meta('og:site_name'), hostOf(url)])
    if (path && found.size > 1) found.delete(keyOf(name));
  return [...found].map(([key, { text, signs }]) => {
    const words = text
      .split(' ')
      .map(keyOf)
      .filter((word) => word.length > 2);
    const shareIn = (other: string): number =>
      words.filter((word) => other.includes(word)).length / (words.length || 1);
    const pieces = text.split(TITLE_SEPARATOR);
    const features = {
      socialWhole: signs.has('socialWhole'),
      socialWithoutSite: signs.has('socialWithoutSite'),
      socialStart: signs.has('socialStart'),
      socialLongest: signs.has('socialLongest'),
      tabWhole: signs.has('tabWhole'),
      tabWithoutSite: signs.has('tabWithoutSite'),
      tabStart: signs.has('tabStart'),
      tabEnd: signs.has('tabEnd'),
      tabLongest: signs.has('tabLongest'),
      linkedData: signs.has('linkedDataWithoutSite'),
      h1: signs.has('h1'),
      firstH1: signs.has('firstH1'),
      partOfH1: signs.has('partOfH1'),
      lowerHeading: signs.has('lowerHeading'),
      namedTitle: signs.has('namedTitle'),
      masthead: signs.has('masthead'),
      link: signs.has('link'),
      beforeProse: signs.has('beforeProse'),
      withinClaim: isClaimed(key),
      shownAndClaimed: isShown(signs) && isClaimed(key),
      shareOfClaim: isClaimed(key) && key.length / (social.includes(key) ? social : tab).length,
      size: scaled(sizeOf(text)),
      wordsInClaims: shareIn(social + tab),
      wordsInAddress: shareIn(path),
      addressWordCount: Math.min(1, (shareIn(path) * words.length) / 5),
      isSite: isSite(text),
      holdsSite: pieces.some((piece, index) => index % 2 === 0 && isSite(piece)),
      hasSeparator: pieces.length > 1,
      hasBar: text.includes('|'),
      isShort: Math.max(0, 1 - sizeOf(text) / 30),
      isLong: Math.max(0, sizeOf(text) / 100 - 0.9),
      ...pageFeatures,
    };
    return { text, features };
  });
}

export function tabTitle({ tree }: Page): string | null {
  const [title] = elementsNamed(tree, 'title');
  return title ? lineOf(labelOf(title)) : null;
}

/** Returns a test of whether some words only name the site. */
export function createSiteTest({ claims, url }: Page): (text: string) => boolean {
  const host = hostOf(url);
  const labels = host.split('.').slice(0, -1);
  const claimed = [
    claims.meta('og:site_name'),
    claims.meta('application-name'),
    lineOf(findThing(claims.things, /WebSite/)?.name),
  ];
  const names = [host, ...labels, ...claimed, claimed[0]?.split(TITLE_SEPARATOR)[0] ?? null]
    .map(keyOf)
    .filter(Boolean);
  const isMostOf = (whole: string, part: string): boolean =>
    part.length > whole.length * 0.55 && whole.includes(part);
  return (text) => {
    const key = keyOf(text);
    return key === '' || names.some((name) => isMostOf(key, name) || isMostOf(name, key));
  };
}

function addHeadings(
  blocks: Block[],
  isClaimed: (key: string) => boolean,
  add: (text: string | null, ...signs: (Sign | false)[]) => void,
): void {
  let h1s = 0;
  let others = 0;
  blocks.forEach(({ owner, holder, text, linkSize, size }, index) => {
    if (!isHeading(owner.tag) || text.length > MAX_TITLE_LENGTH * 2) return;
    const isH1 = owner.tag === 'h1';
    const next = blocks
      .slice(index + 1, index + BLOCKS_TO_PROSE)
      .find((block) => block.size - block.linkSize > PROSE_SIZE || block.owner.tag === owner.tag);
    const isBeforeProse = !!next && next.owner.tag !== owner.tag;
    if (
      isH1 ? ++h1s > MAX_HEADINGS : (!isBeforeProse || ++others > 5) && !(size > 8 && isClaimed(keyOf(text)))
    )
      return;
    const href = closest(holder, 3, ({ tag }) => tag === 'a')?.attributes.href;
    const names = `${namesOf(owner)} ${namesOf(holder)} ${owner.parent ? namesOf(owner.parent) : ''}`;
    add(
      lineOf(labelOf(owner)),
      isH1 ? 'h1' : 'lowerHeading',
      (isH1 ? h1s : others) === 1 && 'firstH1',
      /title|titel|headline/i.test(names) && 'namedTitle',
      (/logo|brand|(?:site|blog).?(?:title|name)/i.test(names) ||
        /^(?:https?:\/\/[^/]+\/?|\/)$/.test(href ?? '')) &&
        'masthead',
      linkSize > size / 2 && 'link',
      isBeforeProse && 'beforeProse',
    );
    if (!isH1) return;
    // A kicker or a subtitle often shares the heading with the title.
    const parts = holder.children
      .slice(0, 10)
      .map((node) => lineOf(node.tag === null ? node.text : labelOf(node)) ?? '')
      .filter(Boolean);
    if (parts.length > 1)
      add(parts.sort((a, b) => b.length - a.length)[0] ?? null, 'partOfH1', isBeforeProse && 'beforeProse');
  });
}
