import { describe, expect, it } from 'vitest';
import { PROSE, extractHtml, paragraphs } from '../../../../tests/support/extract';
import { readDate } from './read-date';

const describedBy = (markup) => extractHtml(`${markup}${paragraphs(PROSE)}`);
const og = (name, content) => `<meta property="og:${name}" content="${content}">`;
const TITLE = 'Growing Basil Indoors';

describe('the title', () => {
  it.each([
    ['og:title alone', og('title', TITLE)],
    ['og:title before the tab’s', `<title>Ten tips for herbs that you must see</title>${og('title', TITLE)}`],
    [
      'og:title before a heading that says something else',
      `${og('title', TITLE)}<h1>Notes from my kitchen windowsill</h1>`,
    ],
    [
      'the cleaner form that the page shows',
      `${og('title', `${TITLE} - Herbs - Garden Notes`)}<h1>${TITLE}</h1>`,
    ],
    ['without the site’s name', og('title', `Garden Notes | ${TITLE}`) + og('site_name', 'Garden Notes')],
    [
      'not the masthead',
      `<title>Garden Notes » ${TITLE}</title><h1><a href="/">Garden Notes</a></h1><h2>${TITLE}</h2>`,
    ],
    ['a heading alone', `<h1>${TITLE}</h1>`],
    ['a heading whose lines are boxes', '<h1><div>Growing Basil</div><div>Indoors</div></h1>'],
  ])('is %s', async (_, markup) => {
    const page = await describedBy(markup);
    expect(page.title).toBe(TITLE);
    expect(page.text).not.toContain(TITLE);
  });

  it('keeps a dash of its own, and is unescaped', async () => {
    const page = await describedBy(
      `${og('title', 'Salt &amp;amp; Basil - A Love Story')}<h1>Salt &amp; Basil - A Love Story</h1>`,
    );
    expect(page.title).toBe('Salt & Basil - A Love Story');
  });
});

describe('the description', () => {
  it('comes from og: tags', async () => {
    const page =
      await describedBy(`<html lang="en-GB">${og('title', TITLE)}${og('site_name', 'Garden Notes')}${og('image', '/c.jpg')}${og('description', 'Give it room.')}
      <meta name="author" content="Maren Holt"><meta property="article:published_time" content="2026-03-04T10:00:00+0100">`);
    expect(page).toMatchObject({
      title: TITLE,
      siteName: 'Garden Notes',
      coverUrl: 'https://example.org/c.jpg',
      excerpt: 'Give it room.',
      author: 'Maren Holt',
      publishedAt: Date.UTC(2026, 2, 4, 9),
      language: 'en-GB',
    });
  });

  it('comes from JSON-LD, past a broken script', async () => {
    const graph = [
      { '@type': 'Person', '@id': '#m', name: 'Maren Holt' },
      {
        '@type': ['BlogPosting'],
        headline: TITLE,
        author: [{ '@id': '#m' }, { name: 'Ivo Brandt' }],
        datePublished: '2026-03-04',
        publisher: { name: 'Garden Notes' },
        image: [{ url: '/c.jpg' }],
      },
    ];
    const page = await describedBy(
      `<script type="application/ld+json">{,</script><script type="application/ld+json">${JSON.stringify({ '@graph': graph })}</script>`,
    );
    expect(page).toMatchObject({
      title: TITLE,
      siteName: 'Garden Notes',
      author: 'Maren Holt, Ivo Brandt',
      publishedAt: Date.UTC(2026, 2, 4, 12),
      coverUrl: 'https://example.org/c.jpg',
    });
  });

  it('comes from the markup, whose byline then leaves the text', async () => {
    const page = await describedBy(
      `<html lang="ar" dir="RTL"><h1>${TITLE}</h1><p class="byline">By <a rel="author" href="/m">Maren Holt</a> <time>4 March 2026</time></p>`,
    );
    expect(page).toMatchObject({
      author: 'Maren Holt',
      publishedAt: Date.UTC(2026, 2, 4, 12),
      language: 'ar',
      direction: 'rtl',
      excerpt: PROSE[0],
    });
    expect(page.text).not.toContain('Maren');
  });
});

it.each([
  'March 4th, 2026',
  'Mar. 4, 2026',
  '4. März 2026',
  '04.03.2026',
  '4 de marzo de 2026',
  '2026年3月4日',
  '2026-03-04 08:15:00',
])('reads the date %s', (text) => {
  expect(readDate(text)).toBe(Date.UTC(2026, 2, 4, 12));
});

it.each(['03/04/2026', '31.02.2026', '0001-01-01T00:00:00Z', 'yesterday'])(
  'guesses no date from %s',
  (text) => {
    expect(readDate(text)).toBeNull();
  },
);
