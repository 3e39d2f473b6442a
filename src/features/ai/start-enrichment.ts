import type { Library } from '../../core/db/library';
import { startEnrichQueue } from '../../core/enrich/queue';
import { givingWay, idleMs } from '../../state/activity';
import { loadDeviceAi } from '../../state/enrichment';

export function startEnrichment(library: Library): () => void {
  return startEnrichQueue(givingWay(library), {
    idleMs,
    loadEnricher: async () => (await loadDeviceAi(library)).enricher,
  });
}
