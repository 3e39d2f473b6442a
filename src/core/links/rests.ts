import type { Clock } from '../ports';
import type { QueuedLink } from './pending-links';
import type { Outcome } from './try-link';

export const RATE_LIMIT_WAIT_MS = 60_000;
/** Imported links ask one host for one page at a time, with this pause between. */
const HOST_PAUSE_MS = 1000;
/** After a try that could not ask, or could not record its outcome. */
const STALL_MS = 10_000;
/** When this many sites in a row are silent, the fault is likely ours, as on Wi-Fi that leads nowhere. */
const SILENT_HOSTS = 12;
/** So that such a network, or a full disk, does not fail a whole import in minutes. */
const IMPORT_PAUSE_MS = 120_000;

/** The pauses that the fetch queue takes, besides each link's own wait between tries. */
export interface Rests {
  follow(link: QueuedLink, outcome: Outcome | 'unrecorded'): void;
  holdAll(): boolean;
  holdImports(): boolean;
  /** The hosts that imported links must leave alone for now. */
  hosts(): string[];
  /** Infinity when no pause ends after `time`. */
  nextEndAfter(time: number): number;
  forgetNetwork(): void;
}

export function createRests(clock: Clock): Rests {
  const hostsUntil = new Map<string, number>();
  const silentHosts = new Set<string>();
  let allUntil = 0;
  let importsUntil = 0;

  return {
    follow(link, outcome) {
      const now = clock.now();
      if (outcome === 'needs-permission') return;
      if (outcome === 'offline' || outcome === 'unrecorded') {
        allUntil = now + STALL_MS;
        return;
      }
      const host = link.host ?? '';
      const until = now + (outcome === 'rate-limited' ? RATE_LIMIT_WAIT_MS : HOST_PAUSE_MS);
      hostsUntil.set(host, Math.max(until, hostsUntil.get(host) ?? 0));

      if (outcome === 'storage-full') importsUntil = now + IMPORT_PAUSE_MS;
      else if (outcome !== 'unreachable' && outcome !== 'timeout') silentHosts.clear();
      else if (link.fetchTries === 0 && silentHosts.add(host).size >= SILENT_HOSTS) {
        importsUntil = now + IMPORT_PAUSE_MS;
      }
    },
    holdAll: () => clock.now() < allUntil,
    holdImports: () => clock.now() < importsUntil,
    hosts: () => [...hostsUntil].filter(([, until]) => until > clock.now()).map(([host]) => host),
    nextEndAfter(time) {
      for (const [host, until] of hostsUntil) if (until <= time) hostsUntil.delete(host);
      return Math.min(...[allUntil, importsUntil, ...hostsUntil.values()].filter((until) => until > time));
    },
    forgetNetwork() {
      allUntil = importsUntil = 0;
      silentHosts.clear();
    },
  };
}
