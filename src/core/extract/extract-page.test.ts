import { describe, expect, it } from 'vitest';
import { BASIL, NIGHT_TRAIN, TIDES } from '../../../tests/support/articles';
import { PROSE, extractArticle, extractHtml, paragraphs } from '../../../tests/support/extract';
import { extractPage } from './extract-page';

const lines = ({ text }) => text.trim().split('\n');

describe('the article', () => {
  it.each([BASIL, NIGHT_TRAIN, TIDES])('is all of $title and nothing around it', async (article) => {
    const page = await extractHtml(`<title>${article.title} | ${article.siteName}</title>
      <header><nav><a href="/">Home</a> <a href="/archive">Archive</a></nav></header>
      <main><article><h1>${article.title}</h1>${paragraphs(article.paragraphs)}</article></main>
      <aside><a href="/subscribe">Subscribe today and save 40%</a></aside><footer>© ${article.siteName}</footer>`);
    expect(lines(page)).toEqual(article.paragraphs);
    expect(page).toMatchObject({ title: article.title, siteName: article.siteName, wall: null });
  });

  it.each([
    ['<title>Note</title><p>Water the basil.</p>', ['Water the basil.']],
    ['Just this', ['Just this']],
    [
      '<title>Note</title><script>count()</script><article><h1>Note</h1><p>One.</p><p>Two.</p></article>',
      ['One.', 'Two.'],
    ],
    [
      '<nav><a href="/">Home</a></nav><h1>Closed</h1><p>The shop is closed today. We open again on Monday.</p><footer>© Shop</footer>',
      ['The shop is closed today. We open again on Monday.'],
    ],
  ])('may be very short: %s', async (html, expected) => {
    const page = await extractHtml(html);
    expect([lines(page), page.wall]).toEqual([expected, null]);
  });

  it('keeps its lead and every section, though each has its own container', async () => {
    const sections = TIDES.paragraphs.map(
      (text, index) => `<section><div><h2>Part ${index}</h2><div><p>${text}</p></div></div></section>`,
    );
    const page = await extractHtml(
      `<h1>Tides</h1><p class="standfirst">${PROSE[0]}</p><div>${sections.join('<div class="ad">Advertisement</div>')}</div>`,
    );
    expect(lines(page)).toEqual([
      PROSE[0],
      ...TIDES.paragraphs.flatMap((text, index) => [`Part ${index}`, text]),
    ]);
  });

  it('keeps a list of links that its author introduces', async () => {
    const markup =
      '<p>These growers sell good seed:</p><ul><li><a href="https://a.example/">Alder Farm</a></li><li><a href="https://b.example/">Birch Hill</a></li></ul>';
    expect((await extractArticle(markup)).inner).toBe(markup);
  });

  it.each(['Comments', 'Related work', 'Cookies'])(
    'keeps a section on the subject of %s',
    async (heading) => {
      const section = `<h2>${heading}</h2>${paragraphs(TIDES.paragraphs.slice(0, 2))}`;
      expect(
        (await extractArticle(`<section id="${heading.replace(' ', '-')}">${section}</section>`)).inner,
      ).toBe(section);
    },
  );

  it('keeps the short lines of a dialogue, a list and a repeated chorus', async () => {
    const chorus =
      '<p>Row, and the river will carry you home,<br>row, and the evening will follow you down to the sea.</p>';
    const { inner } = await extractArticle(
      `<p>“No.”</p><p>“Why?”</p><h3>Kit</h3><ul><li>Pot</li><li><a href="https://seeds.example/">Seed</a></li></ul>${chorus}${chorus}`,
    );
    expect(inner.replace(/<[^>]+>/g, '|')).toMatch(/No.*Why.*Kit.*Pot.*Seed.*Row, .*Row, /);
  });
});

describe('what surrounds or interrupts the article', () => {
  it.each([
    [
      'a newsletter box',
      '<div class="newsletter-signup"><h3>Stay in touch</h3><p>Get our best stories in your inbox every week.</p><form><input><button>Subscribe</button></form></div>',
    ],
    [
      'share links',
      '<ul class="share"><li><a href="https://facebook.com/s">Share</a></li><li><a href="mailto:">Email</a></li></ul>',
    ],
    [
      'related links',
      '<aside class="related"><h3>Related</h3><a href="/mint"><img src="/mint.jpg"><p>How to stop mint from taking over</p></a></aside>',
    ],
    [
      'a signpost',
      '<p><b>Read more:</b> <a href="/mint">How to stop mint from taking over</a></p><p>Advertisement</p>',
    ],
    ['a hidden copy', `<div hidden itemprop="articleBody">${PROSE.join(' ')}</div>`],
    ['an empty table', '<table><tr><th></th><th></th></tr><tr><td></td><td></td></tr></table>'],
  ])('is left out: %s', async (_, markup) => {
    expect((await extractArticle(markup)).inner).toBe('');
  });

  const posts = (name) =>
    [...NIGHT_TRAIN.paragraphs, ...TIDES.paragraphs]
      .map(
        (text, index) =>
          `<div class="${name}"><a class="author" href="/u/${index}">user${index}</a><div class="${name}-content"><p>${text}</p></div><a href="/reply">Reply</a></div>`,
      )
      .join('');

  it('includes comments that are longer than the article', async () => {
    const page = await extractArticle('', {
      after: `<section id="comments"><h2>9 comments</h2>${posts('comment')}</section>`,
    });
    expect(lines(page)).toEqual(PROSE);
  });

  it('includes the comments under a post of one paragraph', async () => {
    const page = await extractHtml(
      `<h1>Open thread</h1><div class="entry-content"><p>${PROSE[0]}</p></div>${posts('comment')}`,
    );
    expect(lines(page)).toEqual([PROSE[0]]);
  });

  it('does not include the replies of a forum thread', async () => {
    const page = await extractHtml(`<h1>Trains or tides?</h1><main>${posts('post')}</main>`);
    expect(lines(page)).toEqual(expect.arrayContaining([...NIGHT_TRAIN.paragraphs, ...TIDES.paragraphs]));
    expect(page.text).not.toContain('Reply');
  });
});

it.each([
  [
    '室内种罗勒',
    ['超市的罗勒大多活不过两周。', '把根团轻轻分成四份，每份只留两株最壮的苗。', '早晨浇水。'],
    '关于我们',
  ],
  [
    'バジルの育て方',
    ['店で買ったバジルは二週間で枯れます。', '根を四つに分けて、少し深めに植え直しましょう。', '水は朝に。'],
    'お問い合わせ',
  ],
])('keeps the short paragraphs of %s', async (title, texts, menu) => {
  const page = await extractHtml(
    `<title>${title}｜園芸</title><div><a href="/a">${menu}</a></div><div><h1>${title}</h1>${paragraphs(texts)}</div><div>Copyright © 2026 Engei Incorporated. All rights reserved.</div>`,
  );
  expect([page.title, lines(page)]).toEqual([title, texts]);
  expect(page.wordCount).toBeGreaterThan(20);
});

describe('text in JSON-LD', () => {
  const script = `<script type="application/ld+json">${JSON.stringify({ '@type': 'NewsArticle', articleBody: PROSE.join('\n\n') })}</script>`;

  it('is the article when the page shows none', async () => {
    const page = await extractHtml(`${script}<div id="root"></div>`);
    expect([lines(page), page.wall]).toEqual([PROSE, null]);
  });

  it('does not replace the richer text that the page shows', async () => {
    expect((await extractArticle('<h2>Water</h2>', { before: script })).inner).toBe('<h2>Water</h2>');
  });
});

describe('a hostile page', () => {
  it.each(['<div>', '<blockquote>', '<b>', '<table><tr><td>', '<ul><li>'])(
    'of %s nested 20,000 deep keeps its text',
    async (tag) => {
      expect((await extractHtml(`${tag.repeat(20_000)}${PROSE[0]}`)).text).toContain(PROSE[0]);
    },
  );

  const manyAttributes = Array.from({ length: 30_000 }, (_, n) => ` a${n}`).join('');
  it.each([
    ['link', `<a href="http://${'e'.repeat(1e6)}">`, '<p>Word</p>'],
    ['id', `<div id="${'ad-'.repeat(300_000)}"><h2></h2>`, '<p><img src=a.jpg></p>'],
    ['picture source', `<p>${PROSE[2]}<picture><source${manyAttributes}>`, '<img src=a.jpg>'],
    ['column of line numbers', `<table><tr><td><pre>${'1 '.repeat(1e6)}</pre><td>`, '<pre>x</pre>'],
  ])('does not read an endless %s again for each thing after it', async (_, start, thing) => {
    const { text } = await extractHtml(paragraphs(PROSE) + start + thing.repeat(10_000) + paragraphs(PROSE));
    expect(text).toContain(PROSE[0]);
  });

  it('lets the screen run while it is read, and can be cancelled', async () => {
    const controller = new AbortController();
    const bytes = new TextEncoder().encode('<p>Word.'.repeat(200_000));
    const extraction = extractPage({
      bytes,
      url: 'https://example.org/a',
      contentType: null,
      signal: controller.signal,
    });
    setTimeout(() => controller.abort(), 0);
    await expect(extraction).rejects.toMatchObject({ code: 'cancelled' });
  });
});
