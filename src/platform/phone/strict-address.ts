import { Platform } from 'react-native';

const HOST_OR_STRAY = /^\w+:\/\/[^/]*|([[\]|^`{}\\]|%(?![\da-f]{2}))/gi;

/**
 * Escapes what browsers allow in an address and RFC 3986 does not. On meeting one such character, iOS
 * escapes the whole path or query again, so that "%20" becomes "%2520".
 */
export function strictOnIos(href: string): string {
  if (Platform.OS !== 'ios') return href;
  return href.replace(HOST_OR_STRAY, (found, stray?: string) => (stray ? encodeURIComponent(stray) : found));
}
