import type { Voice } from './speech';

export const DEVICE_LANGUAGE = new Intl.DateTimeFormat().resolvedOptions().locale;

/** Pages and systems disagree on these codes. */
const SAME_LANGUAGE = new Map(
  Object.entries({ iw: 'he', in: 'id', no: 'nb', nn: 'nb', tl: 'fil', cmn: 'zh', yue: 'zh' }),
);

/** "pt" for "pt-BR". The owner's choice of voice is kept under this. */
export function baseLanguage(tag: string): string {
  const [base = ''] = partsOf(tag);
  return SAME_LANGUAGE.get(base) ?? base;
}

/** The owner's choice, or else the best voice that is known to run on the device. */
export function chooseVoice(
  voices: Voice[],
  language: string,
  choices: Record<string, string>,
): Voice | undefined {
  const fitting = voicesFor(voices, language);
  const chosenId = choices[baseLanguage(language)];
  return fitting.find(({ id }) => id === chosenId) ?? fitting.find(({ isKnownOnDevice }) => isKnownOnDevice);
}

/** The best come first: by quality, then by the owner's accent, then by the article's. */
export function voicesFor(voices: Voice[], language: string): Voice[] {
  const base = baseLanguage(language);
  const regions = [regionOf(DEVICE_LANGUAGE), regionOf(language)];
  function score(voice: Voice): number {
    const region = regionOf(voice.language);
    const place = region ? regions.indexOf(region) : -1;
    // A Hong Kong voice speaks Cantonese, which other readers of Chinese would not follow.
    if (base === 'zh' && region === 'hk' && place === -1) return -100;
    return voice.quality * 10 + (place === -1 ? 0 : regions.length - place);
  }
  return voices.filter((voice) => baseLanguage(voice.language) === base).sort((a, b) => score(b) - score(a));
}

function regionOf(tag: string): string | undefined {
  return partsOf(tag).find((part, index) => index > 0 && part.length === 2);
}

function partsOf(tag: string): string[] {
  return tag.toLowerCase().split(/[-_]/);
}
