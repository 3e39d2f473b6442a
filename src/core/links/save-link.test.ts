import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { articlePage, startFetching } from '../../../tests/support/fetching';
import { testLibrary } from '../../../tests/support/library';
import { archiveItems } from '../items/change-items';
import { deleteItems, purgeItems } from '../items/delete-items';
import { readItem } from '../items/read-item';
import { addressKey, parseWebAddress } from './address';
import { saveLink } from './save-link';

const keyOf = (address: string) => addressKey(parseWebAddress(address)!);

test.each([
  ['https://NEWS.example/a', 'https://news.example:443/a'],
  ['https://news.example/a#part-2', 'https://news.example/a'],
  ['https://news.example/a?utm_source=x&id=4&fbclid=y', 'https://news.example/a?id=4'],
  ['https://bücher.example/é', 'https://xn--bcher-kva.example/%C3%A9'],
])('%s is the same page as %s', (one, other) => expect(keyOf(one)).toBe(keyOf(other)));

test.each([
  ['https://news.example/a', 'https://news.example/A'],
  ['https://news.example/?id=4', 'https://news.example/?id=5'],
  ['https://news.example/#/one', 'https://news.example/#/two'],
  ['https://news.example/#!one', 'https://news.example/#!two'],
])('%s is another page than %s', (one, other) => expect(keyOf(one)).not.toBe(keyOf(other)));

test('a key is its own key', () => {
  const addresses = fc.webUrl({ withQueryParameters: true, withFragments: true });
  fc.assert(
    fc.property(addresses, (address) => keyOf(keyOf(address)) === keyOf(address)),
    { seed: 1 },
  );
});

test('stores the address as given, and finds it again until it is gone for good', async () => {
  const library = await testLibrary();
  const url = 'https://News.example/a?utm_source=x#top';
  const { itemId } = await saveLink(library, { url, origin: 'share' });
  expect(await readItem(library, itemId)).toMatchObject({
    url,
    title: url,
    type: 'link',
    fetchState: 'pending',
  });

  const again = () => saveLink(library, { url: 'https://news.example/a', origin: 'manual' });
  expect(await again()).toEqual({ kind: 'duplicate', itemId, archived: false });
  await archiveItems(library, [itemId]);
  expect(await again()).toEqual({ kind: 'duplicate', itemId, archived: true });
  await deleteItems(library, [itemId]);
  await purgeItems(library, [itemId]);
  expect(await again()).toMatchObject({ kind: 'saved' });
});

test.each(['javascript:alert(1)', 'file:///notes.txt', 'ftp://news.example/', 'https://', 'basil', ''])(
  'refuses "%s" and stores nothing',
  async (url) => {
    const library = await testLibrary();
    await expect(saveLink(library, { url, origin: 'manual' })).rejects.toThrow('Enter a web address');
    expect(await library.db.selectFrom('items').select('id').execute()).toEqual([]);
  },
);

test.each([
  ['/story', true],
  ['/why-we-need-consent-forms', true],
  ['/', false],
  ['/account/sign-in', false],
])('after a redirect to %s, that address counts as saved: %s', async (location, counts) => {
  const { site, fetch, save } = await startFetching();
  site.serve('/s', { status: 301, headers: { location } });
  site.serve(location, articlePage());
  const { id } = await fetch('/s');
  expect((await save(location)) === id).toBe(counts);
});
