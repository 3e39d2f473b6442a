import type { AiState } from '../../core/items/kinds';

export const STATE_WORDS: Record<AiState, string> = {
  none: 'Not run yet',
  queued: 'Waiting to run',
  running: 'Running…',
  done: 'Done',
  failed: 'AI unavailable on this device',
};
