import { expect, it } from 'vitest';
import { PROSE, extractArticle, extractHtml } from '../../../tests/support/extract';

it.each([
  [
    'consent',
    '<h1>Before you continue</h1><p>We and our 214 partners use cookies to store and read information on your device.</p><button>Accept all</button>',
  ],
  [
    'consent',
    '<div class="cookie-banner"><p>Wir verwenden Cookies, um unser Angebot zu verbessern.</p></div>',
  ],
  [
    'challenge',
    '<title>Just a moment...</title><noscript>Enable JavaScript and cookies to continue</noscript>',
  ],
  ['challenge', '<title>example.org</title><p>Press and hold to confirm you are a human.</p>'],
  ['paywall', `<h1>Basil</h1><p>${PROSE[0]}</p><div class="paywall">Subscribe now to keep reading.</div>`],
  [
    'paywall',
    `<script type="application/ld+json">{"@type":"Article","isAccessibleForFree":false}</script><p>${PROSE[0]}</p>`,
  ],
  ['script-shell', '<title>App</title><div id="root"></div><script src="/app.js"></script>'],
  [
    'script-shell',
    '<noscript>You need to enable JavaScript to run this app.</noscript><script src="/app.js"></script>',
  ],
  [
    'script-shell',
    '<nav><a href="/">Home</a><a href="/about">About us</a></nav><main></main><footer>© Garden Notes</footer><script src="/app.js"></script>',
  ],
  ['parked', '<h1>example.org</h1><p>This domain is for sale.</p>'],
  ['sign-in', '<title>Sign in</title><form><label>Password <input type="password"></label></form>'],
])('recognises a %s wall, and keeps none of it: %s', async (wall, html) => {
  expect(await extractHtml(html)).toMatchObject({ wall, html: '', wordCount: 0 });
});

it.each([
  '<div class="cookie-banner">We use cookies. <button>Accept all</button></div>',
  '<div class="promo">Already a subscriber? Sign in to continue.</div>',
  '<script type="application/ld+json">{"@type":"Article","isAccessibleForFree":false}</script>',
])('sees no wall when the article is there beside %s', async (after) => {
  expect((await extractArticle('', { after })).wall).toBeNull();
});

it.each([
  '<h1>Basil cookies</h1><p>Bake the cookies for ten minutes, and let the cookies cool.</p>',
  `<nav><a href="/club">Members only</a></nav><h1>Basil</h1><p>${PROSE[0]}</p><div class="cookies">We use cookies.</div>`,
])('sees no wall in the short post %s', async (html) => {
  expect((await extractHtml(html)).wall).toBeNull();
});
