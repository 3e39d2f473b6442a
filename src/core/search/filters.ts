import { type RawBuilder, sql } from 'kysely';
import { anyOf } from '../db/json-rows';
import type { Library } from '../db/library';
import { anyPhrase, matching } from './match';
import { readNames, tagsCalled } from './names';
import type { Query } from './parse-query';

/** A selection of ids that an item must be in or, when negated, must not be in. */
export interface Filter {
  ids: RawBuilder<unknown>;
  negated: boolean;
}

/** The filters of `tag:` and `site:`. */
export async function readFilters(library: Library, { tags, sites }: Query): Promise<Filter[]> {
  const filters: Filter[] = [];
  for (const { name, negated } of tags) {
    const tagIds = tagsCalled((await readNames(library)).tags, name).map(({ id }) => id);
    filters.push({ ids: sql`SELECT itemId AS id FROM itemTags WHERE tagId IN ${anyOf(tagIds)}`, negated });
  }
  for (const negated of [false, true]) {
    const phrases = sites.filter((site) => site.negated === negated);
    if (phrases.length > 0)
      filters.push({ ids: matching('searchDetails', `site: ${anyPhrase(phrases)}`), negated });
  }
  return filters;
}
