import type { Place } from './narrate';
import type { Reading } from './read-script';

const FINISHED_FROM = 0.99;
/** The reader's anchor is the top of its view, which may be this far above a sentence that it shows. */
const SCREENFUL_CHARACTERS = 1000;

/** Where speech starts. `paused` is the item as it was when last loaded, and where its speech stopped. */
export function startingPlace(
  { item, script }: Reading,
  offset: number | undefined,
  paused: (Reading & { place: Place }) | undefined,
): Place | undefined {
  const anchor = item.anchor ?? 0;
  if (offset === undefined && paused) {
    const { start, end, words } = paused.place.sentence;
    const isInView = anchor > start - SCREENFUL_CHARACTERS && anchor <= end;
    const hasReadOn = !isInView && item.anchor !== paused.item.anchor;
    // A refetch may have changed the text.
    const sentence = end === 0 ? script.at(0) : script.at(start + 1);
    if (sentence && !hasReadOn) return { sentence, said: sentence.words === words ? paused.place.said : 0 };
  }
  const sentence = script.at(offset ?? (item.progress < FINISHED_FROM ? anchor : 0)) ?? script.at(0);
  return sentence && { sentence, said: 0 };
}
