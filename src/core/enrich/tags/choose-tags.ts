import { TAG_NAME_MAX } from '../../tags/tag-name';
import { type EnrichRequest, TAGS_MAX } from '../enricher';
import type { Profile } from '../profiles/profile';
import { looseKey, meanTheSame, type TagName } from './tag-names';
import type { Vocabulary } from './vocabulary';

interface Subject {
  request: EnrichRequest;
  profile: Profile;
  /** The text's key phrases, best first. */
  findPhrases: () => Promise<TagName[]>;
}

/** A short note has not said enough for five tags. */
const TERMS_A_NEW_TAG = 6;
const OWN_TAGS_OF_A_VOCABULARY = 8;
const TAGS_OF_A_FIRST_SET = 50;

/** The owner's tags that fit come first. Key phrases fill up, under the name of an existing tag where there is one. */
export async function chooseTags(
  { request, profile, findPhrases }: Subject,
  vocabulary: Vocabulary,
): Promise<string[]> {
  const { ownTags, names, tagger } = vocabulary;
  // A tag that the owner removed keeps its place, so that a worse one doesn't take it.
  const taken = new Set([...request.ownerTags, ...request.dismissedTags].map(looseKey));
  const chosen: string[] = [];
  function choose(name: string): void {
    const key = looseKey(name);
    if (!taken.has(key)) chosen.push(name);
    taken.add(key);
  }

  tagger(request.itemId, profile).forEach(choose);
  const enough = Math.min(enoughTags(vocabulary), Math.floor(profile.terms.length / TERMS_A_NEW_TAG));
  const wantsPhrases = taken.size < enough || (enough > 0 && ownTags.length < OWN_TAGS_OF_A_VOCABULARY);
  if (request.hasOwnText && wantsPhrases) {
    const known = [...ownTags];
    const phrases = (await findPhrases()).filter(({ name }) => name.length <= TAG_NAME_MAX);
    phrases.forEach((phrase, rank) => {
      const existing = names.get(looseKey(phrase.name));
      if (existing && rank < TAGS_MAX) choose(existing);
      else if (taken.size < enough) {
        const name = existing ?? known.find((tag) => meanTheSame(tag, phrase))?.name;
        if (name === undefined) known.push(phrase);
        choose(name ?? phrase.name);
      }
    });
  }
  return chosen.slice(0, TAGS_MAX);
}

/** An item with this many tags gets no new one. The more tags a library has, the fewer it needs. */
function enoughTags({ ownTags, names }: Vocabulary): number {
  if (ownTags.length >= OWN_TAGS_OF_A_VOCABULARY) return 1;
  return ownTags.length > 0 || names.size >= TAGS_OF_A_FIRST_SET ? 2 : TAGS_MAX;
}
