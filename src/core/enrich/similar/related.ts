import { anyOf } from '../../db/json-rows';
import type { Library } from '../../db/library';
import { createPacer } from '../../pace';
import { cosine } from '../model/vectors';
import { readProfiles, readWordStatistics } from '../profiles/profile-store';
import { overlap } from '../profiles/word-statistics';
import { shortlistNearest } from './shortlist';

const RELATED_MAX = 3;
const SHORTLIST = 60;
/** Either is enough: the model's vectors are this close, or the items share this much of their rarer words. */
const LEAST_COSINE = 0.5;
const LEAST_OVERLAP = 0.15;

/** The items on the same subject as this one, archived ones too, best first. It needs no model. */
export async function findRelated(library: Library, itemId: number, signal?: AbortSignal): Promise<number[]> {
  const pace = createPacer(signal);
  const [own] = await readProfiles(library, [itemId], pace);
  if (!own) return [];
  const others = await library.db
    .selectFrom('items')
    .select('id')
    .where('id', 'in', anyOf(await shortlistNearest(library, { ...own, count: SHORTLIST }, pace)))
    .where('id', '!=', itemId)
    .where('deletedAt', 'is', null)
    .execute();
  const otherIds = others.map(({ id }) => id);
  const statistics = await readWordStatistics(library);
  const weights = statistics.weigh(own.terms);
  return (await readProfiles(library, otherIds, pace))
    .map((other) => ({
      id: other.itemId,
      meaning: cosine(own.vector, other.vector),
      words: overlap(weights, statistics.weigh(other.terms)),
    }))
    .filter(({ meaning, words }) => meaning >= LEAST_COSINE || words >= LEAST_OVERLAP)
    .sort((a, b) => b.meaning + b.words - a.meaning - a.words)
    .slice(0, RELATED_MAX)
    .map(({ id }) => id);
}
