// What stands above and below the article, and scrolls with it.
import { directionOf } from './direction';
import { create, footer, header } from './elements';
import type { FooterSection, Header, Target } from './protocol';
import { send } from './send';

export function showHeader({ title, source, byline, notice, summary, tags }: Header): void {
  const chips = tags.map(({ name, isSuggested, color, background }) => {
    const chip = create('span', { className: isSuggested ? 'chip suggested' : 'chip', dir: 'auto' }, name);
    Object.assign(chip.style, { color, background });
    return chip;
  });
  header.dir = directionOf(title);
  header.replaceChildren(
    ...(source ? [button('source', { kind: 'original' }, source)] : []),
    create('h1', {}, title),
    create('p', { className: 'byline' }, create('bdi', { dir: 'ltr', lang: 'en' }, byline)),
    ...(notice ? [create('p', { className: 'byline', dir: 'ltr', lang: 'en' }, notice)] : []),
    ...(chips.length > 0 ? [button('tags', { kind: 'tags' }, ...chips)] : []),
    ...(summary ? [createSummary(summary)] : []),
  );
}

export function showFooter(sections: FooterSection[]): void {
  footer.replaceChildren(...sections.map(createSection));
}

function createSummary(summary: string): HTMLElement {
  return create(
    'section',
    { className: 'summary' },
    create('h2', { lang: 'en' }, 'Summary'),
    create('p', { dir: directionOf(summary) }, summary),
  );
}

function createSection({ heading, rows = [], buttons = [] }: FooterSection): HTMLElement {
  return create(
    'section',
    {},
    ...(heading ? [create('h2', {}, heading)] : []),
    ...rows.map(({ text, detail = '', target }) =>
      button('row', target, create('span', {}, text), create('small', {}, detail)),
    ),
    ...buttons.map(({ text, target }) => button('action', target, text)),
  );
}

function button(className: string, target: Target, ...children: (Node | string)[]): HTMLElement {
  return create('button', { className, onclick: () => send({ type: 'pressed', target }) }, ...children);
}
