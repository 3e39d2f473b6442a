// How listening reaches the device's speech engine.

export interface Voice {
  id: string;
  name: string;
  /** A tag such as "pt-BR". */
  language: string;
  /** False when the system does not tell. A voice that is known to use a server is never listed. */
  isKnownOnDevice: boolean;
  /** Below 0 for a novelty voice, above 0 for one that the system calls better or its default. */
  quality: number;
}

export interface Utterance {
  text: string;
  voice: Voice;
  /** A multiple of the voice's usual speed. */
  rate: number;
  /** Speech has got this far into `text`. Engines call it at the start, and most at each word. */
  onReach: (index: number) => void;
  onEnd: (outcome: 'done' | 'stopped' | 'failed') => void;
}

export interface Speech {
  voices(): Promise<Voice[]>;
  /** Speaks after whatever is queued. An engine may drop an utterance and never call back. */
  say(utterance: Utterance): void;
  /** Stops, and empties the queue. */
  silence(): void;
}
