const MAX_ADDRESS_LENGTH = 2048;

export function parseAddress(reference: string | undefined, base: string | null): URL | null {
  if (!reference?.trim() || reference.length > MAX_ADDRESS_LENGTH) return null;
  try {
    const url = new URL(reference.trim(), base ?? undefined);
    return url.href.length > MAX_ADDRESS_LENGTH ? null : url;
  } catch {
    return null;
  }
}

/** The absolute form of a reference, if it is an http(s) address. */
export function webAddress(reference: string | undefined, base: string | null): string | null {
  const url = parseAddress(reference, base);
  return url && /^https?:$/.test(url.protocol) ? url.href : null;
}

export function withoutFragment(address: string): string {
  return address.split('#', 1)[0] ?? '';
}

export function hostOf(address: string): string {
  return parseAddress(address, null)?.hostname.replace(/^www\./, '') ?? '';
}
