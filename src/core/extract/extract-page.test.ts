import { describe, expect, it } from 'vitest';
import { BASIL, NIGHT_TRAIN, TIDES } from '../../../tests/support/articles';
import { PROSE, extractArticle, extractHtml, paragraphs } from '../../../tests/support/extract';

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

  it('keeps the short lines of a dialogue, a list and a repeated chorus', async () => {
    const chorus =
      '<p>Row, and the river will carry you home,<br>row, and the evening will follow you down to the sea.</p>';
    const { inner } = await extractArticle(
      `<p>“No.”</p><p>“Why?”</p><h3>Kit</h3><ul><li>Pot</li><li><a href="https://seeds.example/">Seed</a></li></ul>${chorus}${chorus}`,
    );
    expect(inner.replace(/<[^>]+>/g, '|')).toMatch(/No.*Why.*Kit.*Pot.*Seed.*Row, .*Row, /);
  });
});
