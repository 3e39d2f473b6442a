// What the page and the local server say to each other. A request is a POST, so that the address
// that it asks for appears in no URL, and so in no history, cache or log.
import type { NetworkRequest } from '../../core/ports';

export const RELAY_PATH = '/relay';

export type RelayRequest = Omit<NetworkRequest, 'signal'>;

/** Holds a RelayOutcome as percent-encoded JSON. The body is the site's, decompressed. */
export const OUTCOME_HEADER = 'relay-outcome';

export type RelayOutcome =
  | { status: number; headers: Record<string, string | undefined>; isPrivate: boolean }
  | { failure: 'private-address' | 'unreachable' };
