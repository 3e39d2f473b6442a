import model from 'wink-eng-lite-web-model';
import winkNLP, { type WinkMethods } from 'wink-nlp';
import { withoutCapitals } from './phrases';
import type { Reading, Word } from './read-text';

// The package's loader escapes this part once more at each call, until the string is too long.
const metaCER = (model.metaCER as () => unknown)();
/** A tagger keeps every token that it has seen, and Hermes limits the properties of an object. */
const TOKENS_A_TAGGER = 30_000;
let tagger = createTagger();

const PARTS: Record<string, Word['part']> = { NOUN: 'noun', PROPN: 'name', X: 'name', ADJ: 'adjective' };

/** Gives each word of an English text its `part`. This module is slow to load, so import it when it is needed. */
export async function markPartsOfSpeech(
  { title, sentences }: Reading,
  pace: () => Promise<void>,
): Promise<void> {
  // In a title, any word may have a capital.
  for (const { text, words } of [{ ...title, text: withoutCapitals(title.text) }, ...sentences]) {
    if (tagger.seen.size > TOKENS_A_TAGGER) tagger = createTagger();
    const { nlp, seen } = tagger;
    // The tokenizer takes seconds over a very long run without spaces.
    const tokens = nlp.readDoc(text.replace(/\S{100,}/g, ' ')).tokens();
    // eslint-disable-next-line @typescript-eslint/unbound-method -- wink-nlp knows its helpers by identity.
    const parts = tokens.out(nlp.its.pos);
    let end = 0;
    let at = 0;
    tokens.out().forEach((token, place) => {
      seen.add(token);
      end = Math.max(end, text.indexOf(token, end) + token.length);
      for (let word = words[at]; word && word.start < end; word = words[++at]) {
        word.part = PARTS[parts[place] ?? ''] ?? (/\d/.test(word.text) ? 'noun' : 'other');
      }
    });
    await pace();
  }
}

function createTagger(): { nlp: WinkMethods; seen: Set<string> } {
  return { nlp: winkNLP({ ...model, metaCER: () => metaCER }, ['pos']), seen: new Set() };
}
