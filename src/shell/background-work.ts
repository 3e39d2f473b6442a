import type { Library } from '../core/db/library';
import { warmCache } from '../core/db/warm-cache';
import { startWorker } from '../core/db/worker';
import { startSweeper } from '../core/files/sweep';
import { purgeDeletedItems } from '../core/items/delete-items';
import { startFetchQueue } from '../core/links/fetch-queue';
import { startIndexer } from '../core/search/indexer';
import { startEnrichment } from '../features/ai/start-enrichment';
import { startBackups } from '../features/backup/start-backups';
import { network } from '../platform/network';
import { makeThumbnail } from '../platform/thumbnail';
import { givingWay } from '../state/activity';

/** The first screen's reads go first. */
const HEAD_START_MS = 300;

/** Starts all that the app does by itself while a library is open. Returns its stop. */
export function startBackgroundWork(library: Library): () => void {
  const openedAt = library.clock.now();
  const stops = [library.clock.after(HEAD_START_MS, start)];

  function start(): void {
    const patient = givingWay(library);
    stops.push(
      startWorker(library, [], (signal) => purgeDeletedItems(patient, { deletedBy: openedAt, signal })),
      startWorker(library, [], (signal) => warmCache(patient, signal)),
      startFetchQueue(library, network, makeThumbnail, patient),
      startIndexer(patient),
      startSweeper(patient),
      startEnrichment(library),
      startBackups(library),
    );
  }
  return () => stops.forEach((stop) => stop());
}
