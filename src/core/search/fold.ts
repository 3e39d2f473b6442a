/** Letters that Unicode does not take apart, and variants that readers treat as one character. */
// prettier-ignore
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ς: 'σ',
  ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك',
  ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ',
  '‘': "'", '’': "'", ʼ: "'", '׳': "'", '“': '"', '”': '"', '„': '"', '״': '"', '‐': '-',
  ...Object.fromEntries([...'٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹'].map((digit, at) => [digit, String(at % 10)])),
};

/**
 * Accents, Hebrew and Arabic vowel marks, the tatweel, and invisible characters. The marks of Thai,
 * Indic scripts and kana are part of the spelling, so they stay.
 */
const IGNORED =
  '\\u0300-\\u036f\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7\\u0610-\\u061a\\u0640\\u064b-\\u065f' +
  '\\u0670\\u06d6-\\u06ed\\u00ad\\u200c-\\u200f\\u202a-\\u202e\\u2060\\u2066-\\u2069\\ufe00-\\ufe0f\\ufeff';

const NOT_PLAIN = new RegExp(`[${IGNORED}${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const NOT_ASCII = /[\u0080-\uffff]/;
/** These decompose into letters, which would join the word before them. */
const TRADE_MARKS = /[™℠]/g;
const BEYOND_LATIN = /[\u0300-\uffff]{31,}/g;
const MANY_MARKS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;
/** A shorter run is quick to normalise whatever it holds, and testing for marks is slow. */
const LONG_RUN = 500;

/** Text as search compares it: without case, accents, vowel marks, ligatures or width. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(TRADE_MARKS, ' ')
    .replace(BEYOND_LATIN, withFewMarks)
    .normalize('NFKD')
    .toLowerCase()
    .replace(NOT_PLAIN, (character) => PLAIN_FORMS[character] ?? '')
    .normalize('NFC');
}

/** Normalising sorts a letter's marks in quadratic time. Unicode's own limit for streams is thirty. */
function withFewMarks(run: string): string {
  return run.length < LONG_RUN ? run : run.replace(MANY_MARKS, '$1');
}
