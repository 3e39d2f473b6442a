import { SUMMARY_MAX_SENTENCES } from '../enricher';
import { isHan } from './phrases';
import type { Reading, Sentence } from './read-text';
import { isFinished, splitSentences } from './sentences';

interface Candidate extends Sentence {
  place: number;
  /** In words, or what Chinese and Japanese text would come to. */
  length: number;
  /** Above 1 for a sentence that is likelier to belong than its words alone suggest. */
  favour: number;
}

const MAX_WORDS = 60;
const USUAL_WORDS = 50;
const SENTENCE_MIN_WORDS = 5;
const SENTENCE_MAX_LENGTH = 600;
const FINALISTS = 10;
/** A written summary uses a word this often, times the word's share of the text. */
const TELLING_WORD_RATE = 33;
const OTHER_WORD_RATE = 20;

const PERSONAL = /^["“„«']|\b(?:I|[Ww]e|[Yy]ou|my|our)\b/;
/** A list entry or a caption. */
const ASIDE =
  /^[-•*]|\([^()]{0,40}\b(?:left|right|cent(?:re|er)|above|below|pictured)\b|\b(?:Photo(?:graph)?|Image|Credit):/;
const LEANS_ON_THE_LAST = /^(?:He|She|They|That|These|But|And|However|Instead)\b/;

/**
 * The few whole sentences that together would share most words with a written summary, in their own
 * order. Null for a text without sentences, or with nothing to leave out.
 */
export function summarise(reading: Reading): string | null {
  const chances = chancesOfTerms(reading);
  const finalists = reading.sentences
    .map(toCandidate)
    .filter(
      ({ text, length }) =>
        length >= SENTENCE_MIN_WORDS && text.length <= SENTENCE_MAX_LENGTH && isFinished(text),
    )
    .map((candidate) => ({
      candidate,
      density: expectedHits([candidate], chances) / (candidate.length + 10),
    }))
    .sort((a, b) => b.density - a.density)
    .slice(0, FINALISTS)
    .map(({ candidate }) => candidate)
    .sort((a, b) => a.place - b.place);

  let best = { chosen: [] as Candidate[], length: 0, score: 0 };
  const drafts = [best];
  for (const next of finalists) {
    for (const draft of [...drafts]) {
      const length = draft.length + next.length;
      if (draft.length > 0 && length > MAX_WORDS) continue;
      if (draft.chosen.some(({ text }) => text === next.text)) continue;
      const chosen = [...draft.chosen, next];
      const longer = { chosen, length, score: expectedHits(chosen, chances) / (length + USUAL_WORDS) };
      if (chosen.length < SUMMARY_MAX_SENTENCES) drafts.push(longer);
      // Out of their context, sentences can seem to end elsewhere.
      if (longer.score > best.score && splitSentences(join(chosen)).length <= chosen.length) best = longer;
    }
  }
  return best.chosen.length < reading.sentences.length ? join(best.chosen) || null : null;
}

function join(sentences: readonly Sentence[]): string {
  return sentences
    .map(({ text }) => text)
    .join(' ')
    .replace(/([。！？]) /g, '$1');
}

function toCandidate({ text, words }: Sentence, place: number): Candidate {
  const length = words.some(isHan) ? words.length / 2 : words.length;
  return {
    text,
    words,
    place,
    length,
    favour: (1 + 0.3 / (1 + place)) * (PERSONAL.test(text) || ASIDE.test(text) ? 0.8 : 1),
  };
}

/** How likely a summary is to have each term. Early uses count for more, and remarks and quotations for less. */
function chancesOfTerms({ title, sentences }: Reading): Map<number, number> {
  const rates = new Map<number, number>();
  let total = 0;
  [title, ...sentences].forEach(({ text, words }, place) => {
    const weight = (PERSONAL.test(text) ? 0.4 : 1) / Math.sqrt(place + 2);
    total += weight * words.length;
    for (const { form } of words) {
      rates.set(
        form.term,
        (rates.get(form.term) ?? 0) + weight * (form.telling ? TELLING_WORD_RATE : OTHER_WORD_RATE),
      );
    }
  });
  rates.forEach((rate, term) => rates.set(term, 1 - Math.exp(-rate / total)));
  return rates;
}

function expectedHits(chosen: readonly Candidate[], chances: Map<number, number>): number {
  const uses = new Map<number, number>();
  let hits = 0;
  chosen.forEach(({ text, words, place, favour }, at) => {
    const dangles = chosen[at - 1]?.place !== place - 1 && LEANS_ON_THE_LAST.test(text);
    const factor = dangles ? favour * (at === 0 ? 0.7 : 0.95) : favour;
    for (const { form } of words) {
      const use = (uses.get(form.term) ?? 0) + 1;
      uses.set(form.term, use);
      hits += (factor * (chances.get(form.term) ?? 0) ** use) / (form.telling ? use * use : use);
    }
  });
  return hits;
}
