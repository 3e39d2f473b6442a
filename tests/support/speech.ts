import type { Speech, Utterance, Voice } from '../../src/core/listening/speech';

export function voiceOf(language: string, more: Partial<Voice> = {}): Voice {
  return { id: language, name: language, language, isKnownOnDevice: true, quality: 0, ...more };
}

/** An engine that gets on only when a test tells it to. */
export function fakeSpeech(voices = [voiceOf('en-GB')]) {
  const queue: Utterance[] = [];
  const speech: Speech = {
    voices: async () => voices,
    say: (utterance) => void queue.push(utterance),
    silence: () => queue.splice(0).forEach(({ onEnd }) => queueMicrotask(() => onEnd('stopped'))),
  };
  return {
    ...speech,
    queue,
    /** Speaks the current utterance to its end, and returns it. */
    finishOne() {
      const utterance = queue.shift()!;
      utterance.onReach(0);
      utterance.onEnd('done');
      return utterance;
    },
  };
}
