import { network } from '../../src/platform/network';
import { NETWORK_CONTRACT } from '../contracts/network';
import { type Site, startSite } from '../support/site';
import { setConnection } from './native/ExpoNetwork';

let site: Site;
beforeEach(async () => void (site = await startSite()));
afterEach(() => site.close());

const get = (url: string) =>
  network.get({ url, accept: '*/*', allowPrivate: true, signal: new AbortController().signal });

test.each(Object.entries(NETWORK_CONTRACT))('the phone’s network %s', (_name, check) => check(network, site));

test('asks that nothing be cached', async () => {
  await get(site.url('/'));
  expect(site.requests[0]!.headers['cache-control']).toBe('no-store');
});

test('tells being offline from a site that is down, and mobile data from Wi-Fi', async () => {
  setConnection('NONE');
  await expect(get(site.url('/'))).rejects.toMatchObject({ code: 'offline' });
  setConnection('CELLULAR');
  expect(await network.connectivity()).toEqual({ online: true, metered: true });
  setConnection('UNKNOWN');
  expect(await network.connectivity()).toEqual({ online: true, metered: false });
});

test('asks for the same page when an address mixes escapes with brackets or bars', async () => {
  await get(site.url('/caf%C3%A9|1?tags[]=a%20b&off=5%'));
  const { pathname, searchParams } = new URL(site.url(site.requests[0]!.path));
  expect(decodeURIComponent(pathname)).toBe('/café|1');
  expect(Object.fromEntries(searchParams)).toEqual({ 'tags[]': 'a b', off: '5%' });
});
