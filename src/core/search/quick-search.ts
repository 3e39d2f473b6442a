import { type RawBuilder, sql } from 'kysely';
import type { Library } from '../db/library';
import { readFilters } from './filters';
import { anyPhrase, matching, needsPositions } from './match';
import type { Phrase, Query, Term } from './parse-query';
import type { IndexTable } from './tables';
import { spellingsOf } from './word-forms';

export const PAGE_SIZE = 20;

/** While typing, a phrase is looked for among this many of the last items that have all its words. */
const PHRASE_CANDIDATES = 300;
/** The longest prefix that `searchPrefixes` keeps. In a phrase, a shorter one would be slow to gather. */
const INDEXED_PREFIX = 4;

/**
 * The first results for a keystroke: matches in titles, then in other details, then in the text,
 * the last saved first. It may miss matches, which `settleSearch` then finds.
 */
export async function quickSearch(library: Library, query: Query, archived: boolean): Promise<number[]> {
  const filters = await readFilters(library, query);
  if (query.excluded.length > 0)
    filters.push({ ids: matching('searchDetails', anyPhrase(query.excluded)), negated: true });
  // The plus keeps SQLite from running the match once for each id of a filter.
  const inFilters = filters.map(
    ({ ids, negated }) => sql`AND +id ${sql.raw(negated ? 'NOT IN' : 'IN')} (${ids})`,
  );
  const visible = sql`archived = ${archived ? 1 : 0} AND deletedAt IS NULL`;
  const select = async (selection: RawBuilder<unknown>): Promise<number[]> =>
    ((await selection.execute(library.db)).rows as { id: number }[]).map(({ id }) => id);

  if (query.terms.length === 0) {
    return select(sql`SELECT id FROM items WHERE ${visible} ${sql.join(inFilters, sql` `)}
      ORDER BY createdAt DESC, id DESC LIMIT ${PAGE_SIZE}`).then((ids) =>
      withoutExcluded(library, ids, query),
    );
  }

  const newest = (table: IndexTable, expression: string, firstId = 0): Promise<number[]> =>
    select(sql`SELECT id FROM (${matching(table, expression)} AND rowid >= ${firstId}) AS found
      WHERE EXISTS (SELECT 1 FROM items WHERE items.id = +found.id AND ${visible}) ${sql.join(inFilters, sql` `)}
      ORDER BY id DESC LIMIT ${PAGE_SIZE}`);

  const spellings = query.terms.map(spellingsOf);
  const allTerms = allOf(spellings);
  const inText = async (): Promise<number[]> => {
    if (!needsPositions(query.terms)) return newest('searchPrefixes', allTerms);
    const words = allOf(
      spellings.flatMap((phrases) => (needsPositions(phrases) ? phrases.flatMap(apart) : [phrases])),
    );
    const candidates = await select(
      sql`${matching('searchPrefixes', words)} ORDER BY id DESC LIMIT ${PHRASE_CANDIDATES}`,
    );
    if (candidates.length === 0) return [];
    inFilters.push(sql`AND +id IN (${sql.join(candidates)})`);
    const phrases = query.terms
      .filter(({ tokens }) => tokens.length > 1)
      .map((term) => [withoutShortEnd(term)]);
    return newest('searchText', allOf(phrases), candidates.at(-1));
  };

  const found = new Set<number>();
  for (const read of [
    () => newest('searchDetails', `title: (${allTerms})`),
    () => newest('searchDetails', allTerms),
    inText,
  ]) {
    for (const id of await withoutExcluded(library, await read(), query)) found.add(id);
    if (found.size >= PAGE_SIZE) break;
  }
  return [...found].slice(0, PAGE_SIZE);
}

function allOf(terms: readonly (readonly Phrase[])[]): string {
  return terms.map(anyPhrase).join(' AND ');
}

function apart({ tokens, open }: Phrase): Phrase[][] {
  return tokens.map((token, at) => [{ tokens: [token], open: open && at === tokens.length - 1 }]);
}

function withoutShortEnd(term: Term): Phrase {
  const short = term.open && (term.tokens.at(-1) ?? '').length <= INDEXED_PREFIX;
  return short ? { tokens: term.tokens.slice(0, -1), open: false } : term;
}

/** Leaves out the items whose text has all the words of an exclusion, in whatever order. */
async function withoutExcluded(library: Library, ids: number[], { excluded }: Query): Promise<number[]> {
  if (excluded.length === 0 || ids.length === 0) return ids;
  const expression = excluded.map((phrase) => `(${allOf(apart(phrase))})`).join(' OR ');
  const { rows } = await sql<{ id: number }>`${matching('searchPrefixes', expression)}
    AND rowid >= ${Math.min(...ids)} AND +rowid IN (${sql.join(ids)})`.execute(library.db);
  return ids.filter((id) => !rows.some((row) => row.id === id));
}
