const CLOSERS = `["'”’»)\\]」』]*`;
const STOP = new RegExp(`[.!?…؟।]${CLOSERS}(?: »)?(?:\\[\\d+\\])*\\s+|[。！？]+${CLOSERS}`, 'g');
const ENDS_WITH_STOP = new RegExp(`[.!?؟।。！？] ?${CLOSERS}(?:\\[\\d+\\])*$`);
const ABBREVIATION =
  /(?:^|[\s.("“])(?:[A-Za-z]|Mrs?|Ms|Mme|Dr|Prof|Sra?|Jr|St|Mt|Gen|Gov|Sen|Rep|Rev|Lt|Col|Sgt|Capt|Maj|No|Nr|Fig|vs|al|bzw|ca|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)$/;
const LOWER_CASE = /^\p{Ll}/u;

/** The sentences of a text, in order. A heading or a list entry counts as one. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  for (const paragraph of splitParagraphs(text)) {
    let start = 0;
    for (const { 0: stop, index } of paragraph.matchAll(STOP)) {
      const end = index + stop.length;
      const abbreviated =
        /^\.\s/.test(stop) && ABBREVIATION.test(paragraph.slice(Math.max(0, index - 6), index));
      if (abbreviated || LOWER_CASE.test(paragraph.charAt(end))) continue;
      sentences.push(paragraph.slice(start, end).trim());
      start = end;
    }
    if (start < paragraph.length) sentences.push(paragraph.slice(start).trim());
  }
  return sentences;
}

export function isFinished(sentence: string): boolean {
  return ENDS_WITH_STOP.test(sentence.slice(-24));
}

/** A PDF or an email breaks its lines in mid-sentence, which shows in how many start in lower case. */
function splitParagraphs(text: string): string[] {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  const filled = lines.filter((line) => line !== '');
  if (filled.filter((line) => LOWER_CASE.test(line)).length < filled.length / 4) return filled;

  const usualLength = filled.map(({ length }) => length).sort((a, b) => a - b)[filled.length >> 1] ?? 0;
  const isFull = (line: string): boolean => line.length > Math.max(30, 0.8 * usualLength);
  return lines
    .map((line) => line + (isFull(line) && !isFinished(line) ? ' ' : '\n'))
    .join('')
    .split('\n')
    .filter((paragraph) => paragraph !== '');
}
