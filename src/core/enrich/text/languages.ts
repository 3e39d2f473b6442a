import * as lists from 'stopword';
import { MORE_FUNCTION_WORDS } from './function-words';

export interface Language {
  /** ISO 639-3, or `und` for a language that has no list here. */
  code: string;
  functionWords: ReadonlySet<string>;
}

export const ENGLISH = languageOf('eng');
const OTHERS =
  'fra deu spa porBr ita nld swe dan nob fin pol ces slk slv hrv hun ron cat tur ind vie ' +
  'rus ukr bul ell ara fas heb hin ben jpn zho kor';
const LANGUAGES = [ENGLISH, ...OTHERS.split(' ').map(languageOf)];
const UNKNOWN: Language = { code: 'und', functionWords: new Set() };
/** A few words, such as a shopping list, are taken for English unless another language clearly leads. */
const HEAD_START_OF_ENGLISH = 1.5;

/** The language whose function words are commonest among these lower-case words. */
export function detectLanguage(words: readonly string[]): Language {
  const plain = words.filter((word) => /^[a-z]+$/.test(word)).length > words.length / 2;
  let best = UNKNOWN;
  let most = words.length / 20;
  for (const language of LANGUAGES) {
    let hits = plain && language.code === 'eng' ? HEAD_START_OF_ENGLISH : 0;
    // Some lists hold every letter.
    for (const word of words) if (language.functionWords.has(word) && (word.length > 1 || word > 'z')) hits++;
    if (hits > most) [best, most] = [language, hits];
  }
  return best;
}

function languageOf(list: string): Language {
  const more = MORE_FUNCTION_WORDS[list]?.split(/\s+/) ?? [];
  return { code: list.slice(0, 3), functionWords: new Set([...(lists[list] ?? []), ...more]) };
}
