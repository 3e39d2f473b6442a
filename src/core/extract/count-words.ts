const HAN_OR_KANA = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f]+/g;
/** Thai, Lao, Burmese and Khmer. */
const UNSPACED_ALPHABETS = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]+/g;
/** A run without spaces that holds something other than punctuation. */
const WORD = /[^\s!-/:-@[-`{-\u00bf\u2000-\u2bff\u3000-\u303f\uff00-\uff0f\uff1a-\uff20]\S*/g;
const HAN_OR_KANA_PER_WORD = 1.6;
const UNSPACED_LETTERS_PER_WORD = 4.5;

/** Scripts without spaces count as the number of words that would take as long to read. */
export function countWords(text: string): number {
  let unspacedWords = 0;
  const countRun = (perWord: number) => (run: string) => {
    unspacedWords += run.length / perWord;
    return ' ';
  };
  const spaced = text
    .replace(HAN_OR_KANA, countRun(HAN_OR_KANA_PER_WORD))
    .replace(UNSPACED_ALPHABETS, countRun(UNSPACED_LETTERS_PER_WORD));
  return (spaced.match(WORD)?.length ?? 0) + Math.ceil(unspacedWords);
}
