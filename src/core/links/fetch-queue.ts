import type { Library } from '../db/library';
import { startWorker } from '../db/worker';
import type { MakeThumbnail, Network } from '../ports';
import { readPreferences } from '../preferences/preferences';
import { type QueuedLink, readNextDueTime, readNextLink, readStillPending } from './pending-links';
import { RATE_LIMIT_WAIT_MS, tryLink } from './try-link';

const AT_A_TIME = 3;
/** Imported links ask one host for one page at a time, with this pause between. */
const HOST_PAUSE_MS = 1000;
/** After a try that could not ask, or could not record its outcome. */
const STALL_MS = 10_000;

interface Job {
  link: QueuedLink;
  stopper: AbortController;
}

/** Fetches pending links: the owner's own saves first, then imported ones. Returns its stop. */
export function startFetchQueue(
  library: Library,
  network: Network,
  makeThumbnail: MakeThumbnail,
): () => void {
  const { clock } = library;
  const jobs = new Set<Job>();
  const hostsRestingUntil = new Map<string, number>();
  let stalledUntil = 0;
  let cancelTimer = (): void => {};

  const worker = startWorker(library, ['items', 'preferences'], async (signal) => {
    const now = clock.now();
    const [{ online, metered }, preferences] = await Promise.all([
      network.connectivity(),
      readPreferences(library),
    ]);
    const importsMayRun = !preferences.fetchPaused && !(preferences.fetchOnWifiOnly && metered);
    await stopUnwantedJobs(importsMayRun);
    for (const [host, until] of hostsRestingUntil) if (until <= now) hostsRestingUntil.delete(host);
    if (online && now >= stalledUntil) await fillSlots(importsMayRun, signal);

    const dueTime = online && jobs.size < AT_A_TIME ? await readNextDueTime(library, now) : null;
    const next = Math.min(
      dueTime ?? Infinity,
      stalledUntil > now ? stalledUntil : Infinity,
      ...hostsRestingUntil.values(),
    );
    cancelTimer();
    if (next !== Infinity && !signal.aborted) cancelTimer = clock.after(next - clock.now(), worker.wake);
  });

  async function stopUnwantedJobs(importsMayRun: boolean): Promise<void> {
    const running = [...jobs];
    if (running.length === 0) return;
    const wanted = await readStillPending(
      library,
      running.map(({ link }) => link.id),
    );
    for (const { link, stopper } of running) {
      if (!wanted.includes(link.id) || !(link.fetchUrgent || importsMayRun)) stopper.abort();
    }
  }

  async function fillSlots(importsMayRun: boolean, signal: AbortSignal): Promise<void> {
    for (;;) {
      const running = [...jobs];
      const ids = running.map(({ link }) => link.id);
      let link = await readNextLink(library, true, { ids });
      if (running.length >= AT_A_TIME) {
        // A new save does not wait for a slow imported link, which simply starts again later.
        if (link) running.findLast((job) => !job.link.fetchUrgent)?.stopper.abort();
        return;
      }
      if (!link && importsMayRun) {
        const hosts = [...running.map((job) => job.link.host ?? ''), ...hostsRestingUntil.keys()];
        link = await readNextLink(library, false, { ids, hosts });
      }
      if (!link || signal.aborted || clock.now() < stalledUntil) return;
      void run({ link, stopper: new AbortController() });
    }
  }

  async function run(job: Job): Promise<void> {
    const { link, stopper } = job;
    jobs.add(job);
    const errand = { library, network, itemId: link.id, signal: stopper.signal };
    const outcome = await tryLink(errand, makeThumbnail, link).catch(() => 'unrecorded');
    if (outcome === 'offline' || outcome === 'unrecorded') stalledUntil = clock.now() + STALL_MS;
    else if (outcome !== 'needs-permission') {
      hostsRestingUntil.set(
        link.host ?? '',
        clock.now() + (outcome === 'rate-limited' ? RATE_LIMIT_WAIT_MS : HOST_PAUSE_MS),
      );
    }
    jobs.delete(job);
    worker.wake();
  }

  const stopListening = network.onChange(() => {
    stalledUntil = 0;
    worker.wake();
  });

  return () => {
    worker();
    stopListening();
    cancelTimer();
    jobs.forEach(({ stopper }) => stopper.abort());
  };
}
