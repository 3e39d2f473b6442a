import type * as phone from './speech-session';

/** A browser goes on speaking in a hidden tab by itself. */
export const createSpeechSession: typeof phone.createSpeechSession = () => () => Promise.resolve();
