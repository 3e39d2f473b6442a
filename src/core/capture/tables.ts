import type { Generated } from 'kysely';

export interface CaptureTables {
  /** Items whose file has yet to give its thumbnail, duration or text. Triggers fill it. */
  filesToInspect: { itemId: number; tries: Generated<number> };
}
