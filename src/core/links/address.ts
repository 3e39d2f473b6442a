const TRACKING_PARAMETER =
  /^(?:utm_.*|fbclid|gclid|gclsrc|dclid|gbraid|wbraid|msclkid|yclid|twclid|ttclid|igshid|igsh|mc_cid|mc_eid|mkt_tok|_hsenc|_hsmi|_ga|_gl|ref_src|oly_anon_id|oly_enc_id|vero_id|s_cid|guccounter|guce_referrer|guce_referrer_sig)(?:=|$)/i;

/** The address as a URL, or null unless it is http or https with a host. */
export function parseWebAddress(address: string, base?: URL): URL | null {
  if (!base && !/^https?:\/\/[^\s/\\]/i.test(address.trim())) return null;
  try {
    const url = new URL(address.trim(), base);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url : null;
  } catch {
    return null;
  }
}

/**
 * What two addresses of one page have in common: no tracking parameters and no fragment, except a
 * `#/` or `#!` route, which names a page of its own.
 */
export function addressKey(url: URL): string {
  const query = url.search
    .slice(1)
    .split('&')
    .filter((pair) => pair !== '' && !TRACKING_PARAMETER.test(pair));
  const route = /^#[/!]/.test(url.hash) ? url.hash : '';
  return `${url.protocol}//${url.host}${url.pathname}${query.length > 0 ? '?' : ''}${query.join('&')}${route}`;
}

/** The value of `items.host`. */
export function hostOf(url: URL): string {
  return url.hostname.replace(/^www\./, '');
}
