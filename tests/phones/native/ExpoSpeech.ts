// expo-speech's native half. It gets on only when a test tells it to.
import { emitNative, isIos, phoneState } from '../support/phone';

const voice = (identifier: string, language: string, name = identifier) => ({
  ...{ identifier, language, name },
  quality: 'Default',
});

const VOICES = isIos
  ? [
      voice('com.apple.speech.synthesis.voice.BadNews', 'en-US', 'Bad News'),
      voice('com.apple.voice.compact.en-GB.Daniel', 'en-GB', 'Daniel'),
      voice('com.apple.voice.compact.pt-BR.Luciana', 'pt-BR', 'Luciana'),
    ]
  : [
      voice('en-us-x-sfg-network', 'en-US'),
      voice('en-US-language', 'en-US'),
      voice('en-gb-x-gba-local', 'en-GB'),
      voice('pt-br-x-afs-local', 'pt-BR'),
      voice('fi-fi-x-afi-network', 'fi-FI'),
      voice('de-DE-SMTf00', 'de-DE'),
    ];

interface Options {
  voice?: string;
  language?: string;
  rate?: number;
}

export const engine = phoneState(() => ({
  voices: [...VOICES],
  /** As the engine understood them. The first is being spoken. */
  queue: [] as ({ id: string; text: string } & Options)[],
  androidRate: 1,
  isShutDown: false,
}));

export function reachWord(word: string) {
  const { id, text } = engine.queue[0]!;
  emitNative('ExpoSpeech', 'Exponent.speakingWillSayNextString', { id, charIndex: text.indexOf(word) });
}

export function finishUtterance() {
  const { id } = engine.queue.shift()!;
  emitNative('ExpoSpeech', 'Exponent.speakingStarted', { id });
  emitNative('ExpoSpeech', 'Exponent.speakingDone', { id });
}

// There is no `pause`, as on Android. A refused utterance gets no event on either system.
export default {
  async getVoices() {
    if (engine.isShutDown) throw new Error('Unable to get voices');
    return engine.voices;
  },

  async speak(id: string, text: string, { voice, language, rate }: Options) {
    const isListed = engine.voices.some(({ identifier }) => identifier === voice);
    if (isIos) return void (isListed && engine.queue.push({ id, text, voice, language, rate }));
    if (text.length > 4000 || engine.isShutDown) return;
    engine.queue.push({
      ...{ id, text },
      voice: isListed ? voice : VOICES[0]!.identifier,
      language: /^[a-z]{2,3}$/.test(language ?? '') ? language : 'en',
      rate: (engine.androidRate = rate ?? engine.androidRate),
    });
  },

  async stop() {
    const stopped = engine.queue.splice(0);
    await Promise.resolve();
    // iOS tells only of the one that it was speaking.
    for (const { id } of isIos ? stopped.slice(0, 1) : stopped) {
      emitNative('ExpoSpeech', 'Exponent.speakingStopped', { id });
    }
  },
};
