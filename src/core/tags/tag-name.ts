export const TAG_NAME_MAX = 40;

/** Names with the same key are one tag: `É` and `é`, `Straße` and `STRASSE`. */
export function tagKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().normalize('NFKC');
}
