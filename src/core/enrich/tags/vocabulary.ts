import { sql } from 'kysely';
import type { Library } from '../../db/library';
import type { Model } from '../model/read-model';
import { readProfiles, readWordStatistics } from '../profiles/profile-store';
import { type Example, studyExamples } from './evidence';
import { learnTagger, type Tagger } from './tagger';
import { looseKey, type TagName, studyName } from './tag-names';

/** The library's tags, and how the owner uses theirs. */
export interface Vocabulary {
  ownTags: TagName[];
  tagger: Tagger;
  exampleCount: number;
  /** Every tag's name by its loose key, earlier suggestions included. */
  names: Map<string, string>;
  lastTagId: number;
}

const OWN_TAGS_MAX = 2000;
const LATEST_EXAMPLES = 1000;
/** So that a tag which was last used long ago is not forgotten. */
const EXAMPLES_A_TAG = 3;
const EXAMPLES_BY_TAG = 600;

export async function learnVocabulary(
  library: Library,
  model: Model | null,
  pace: () => Promise<void>,
): Promise<Vocabulary> {
  const statistics = await readWordStatistics(library);
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM tags WHERE id NOT IN inventedTags
    ORDER BY (SELECT count(*) FROM itemTags WHERE tagId = id AND source = 'user') DESC
    LIMIT ${OWN_TAGS_MAX}`.execute(library.db);
  const ownTags: TagName[] = [];
  for (const { name } of rows) {
    ownTags.push(studyName(name, statistics, model));
    await pace();
  }
  const examples = await readExamples(library, pace);
  const weigh = await studyExamples(ownTags, examples, statistics, model, pace);
  const tagger = await learnTagger(weigh, examples, pace);
  return { ownTags, tagger, exampleCount: examples.length, names: new Map(), lastTagId: 0 };
}

/** Adds the tags that were made since the last call. */
export async function readNewNames(
  library: Library,
  vocabulary: Vocabulary,
  pace: () => Promise<void>,
): Promise<void> {
  const tags = await library.db
    .selectFrom('tags')
    .select(['id', 'name'])
    .where('id', '>', vocabulary.lastTagId)
    .orderBy('id')
    .execute();
  for (const { id, name } of tags) {
    vocabulary.names.set(looseKey(name), name);
    vocabulary.lastTagId = id;
    await pace();
  }
}

async function readExamples(library: Library, pace: () => Promise<void>): Promise<Example[]> {
  const tagged = sql`itemTags WHERE source = 'user' AND +itemId IN (SELECT itemId FROM profiles)`;
  const { rows } = await sql<{ id: number; tags: string }>`
    WITH latest AS (SELECT DISTINCT itemId AS id FROM ${tagged} ORDER BY itemId DESC LIMIT ${LATEST_EXAMPLES}),
      ofEachTag AS (
        SELECT DISTINCT value FROM tags, json_each((SELECT json_group_array(itemId) FROM (
          SELECT itemId FROM ${tagged} AND tagId = tags.id ORDER BY itemId DESC LIMIT ${EXAMPLES_A_TAG}))) AS use
        WHERE value NOT IN latest ORDER BY use.key LIMIT ${EXAMPLES_BY_TAG})
    SELECT id, (SELECT json_group_array(name) FROM itemTags JOIN tags ON tags.id = tagId
                WHERE itemId = chosen.id AND source = 'user') AS tags
    FROM (SELECT id FROM latest UNION ALL SELECT value FROM ofEachTag) AS chosen`.execute(library.db);
  const tagsOf = new Map(rows.map(({ id, tags }) => [id, JSON.parse(tags) as string[]]));
  const profiles = await readProfiles(library, [...tagsOf.keys()], pace);
  return profiles.map((profile) => ({ ...profile, tags: tagsOf.get(profile.itemId) ?? [] }));
}
