import { stemmer } from 'stemmer';
import { fold } from '../../search/fold';
import { termOf } from '../profiles/word-statistics';
import { detectLanguage, ENGLISH, type Language } from './languages';
import { splitSentences } from './sentences';

export interface Reading {
  language: string;
  title: Sentence;
  sentences: Sentence[];
}

export interface Sentence {
  text: string;
  words: Word[];
}

export interface Word {
  text: string;
  start: number;
  /** What stands between the word before and this one. */
  gap: string;
  form: Form;
  /** Known only in English, once `markPartsOfSpeech` has run. */
  part?: 'noun' | 'name' | 'adjective' | 'other';
}

/** What the occurrences of one spelling share. */
export interface Form {
  folded: string;
  /** The same for a word's inflections. */
  stem: string;
  /** A hash of the stem. */
  term: number;
  /** False for function words, numbers and single letters. */
  telling: boolean;
}

/** Han has no spaces, so each character stands alone. A run of katakana is a word, and one of hiragana an ending. */
const WORD =
  /[a-zA-Z\d]+(?![\w\u00aa-\u1fff])|[\u3400-\u9fff]|[\u3041-\u309f]+|[\u30a1-\u30fa\u30fc]+|(?:(?![\u3041-\u9fff])[\p{L}\p{N}\p{M}\u00ad])+/gu;
const SAYS_NOTHING = /^(?:\d+|[^\u3400-\u9fff]?|[\u3041-\u309f]+)$/;
const LANGUAGE_SAMPLE_LENGTH = 1200;

/** A text as sentences of words. */
export function readText(title: string, text: string): Reading {
  const middle = Math.max(0, (text.length - LANGUAGE_SAMPLE_LENGTH) / 3);
  const sample = `${title} ${text.slice(middle, middle + LANGUAGE_SAMPLE_LENGTH)}`;
  const language = detectLanguage(
    sample.replace(/\d+/g, ' ').normalize('NFC').toLowerCase().match(WORD) ?? [],
  );
  const read = createReader(language);
  return { language: language.code, title: read(title), sentences: splitSentences(text).map(read) };
}

/** The words of a tag's name or a search, which are too few to tell a language by. */
export function readName(name: string): Form[] {
  return createReader(ENGLISH)(name).words.map(({ form }) => form);
}

function createReader({ functionWords }: Language): (text: string) => Sentence {
  const forms = new Map<string, Form>();
  function formOf(word: string): Form {
    const folded = fold(word);
    const stem = stemOf(folded);
    const telling = !functionWords.has(word.toLowerCase().normalize('NFC')) && !SAYS_NOTHING.test(folded);
    const form = { folded, stem, term: termOf(stem), telling };
    forms.set(word, form);
    return form;
  }
  return (text) => {
    let end = 0;
    const words = (text.match(WORD) ?? []).map((word) => {
      const start = text.indexOf(word, end);
      const gap = text.slice(end, start);
      end = start + word.length;
      return { text: word, start, gap, form: forms.get(word) ?? formOf(word) };
    });
    return { text, words };
  };
}

/** English rules for every language, so that a tag's name has one stem. They also drop most Romance plurals. */
function stemOf(folded: string): string {
  return folded.length > 3 && folded.length < 30 ? stemmer(folded) : folded;
}
