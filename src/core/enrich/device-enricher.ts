import type { Library } from '../db/library';
import type { Enricher, EnrichRequest } from './enricher';
import type { Model } from './model/read-model';
import { type Profile, profileOf } from './profiles/profile';
import { readWordStatistics } from './profiles/profile-store';
import { chooseTags } from './tags/choose-tags';
import { rankKeyPhrases } from './tags/key-phrases';
import { looseKey, studyName, type TagName } from './tags/tag-names';
import { followVocabulary } from './tags/vocabulary';
import { ENGLISH } from './text/languages';
import { type Reading, readText } from './text/read-text';
import { summarise } from './text/summary';
import { findTitle } from './text/title';

/** The embedding model together with the library's word statistics, or those alone. */
export async function createDeviceEnricher(library: Library, model: Model | null): Promise<Enricher> {
  const statistics = await readWordStatistics(library);
  /** Items of one batch cannot find each other's new tags in the library yet. */
  const spellings = new Map<string, string>();
  library.subscribe((topics) => topics.has('tags') && spellings.clear());
  const vocabulary = followVocabulary(library, model);

  async function suggestTags(
    request: EnrichRequest,
    reading: Reading,
    profile: Profile,
    pace: () => Promise<void>,
  ): Promise<string[]> {
    async function findPhrases(): Promise<TagName[]> {
      await parse(reading, pace);
      const fitting = profile.space === model?.edition ? model : null;
      return rankKeyPhrases(reading, profile, statistics.weigh(profile.terms), fitting).map((phrase) =>
        studyName(spellings.get(looseKey(phrase)) ?? phrase, statistics, fitting),
      );
    }
    const tags = await chooseTags({ request, profile, findPhrases }, await vocabulary.read(pace));
    for (const name of tags) spellings.set(looseKey(name), name);
    return tags;
  }

  return {
    async enrich(request, pace) {
      const { itemId, hasOwnText, ownerTags, wanted } = request;
      const reading = readText(request.title, request.text);
      await pace();
      const profile = { ...profileOf(reading, statistics, model), language: reading.language };
      if (hasOwnText) statistics.learn(itemId, profile.terms);
      await pace();
      const tags = wanted.tags ? await suggestTags(request, reading, profile, pace) : [];
      if (hasOwnText && ownerTags.length > 0) vocabulary.noteExample();
      await pace();
      const title = wanted.title ? findTitle(await parse(reading, pace), statistics) : null;
      const summary = wanted.summary ? summarise(reading) : null;
      await pace();
      return { suggestions: { tags, title, summary }, profile: hasOwnText ? profile : undefined };
    },
  };
}

/** Only new tags and titles need the grammar, so an owner with a vocabulary rarely loads it. */
async function parse(reading: Reading, pace: () => Promise<void>): Promise<Reading> {
  if (reading.language === ENGLISH.code) {
    const { markPartsOfSpeech } = await import('./text/parts-of-speech');
    await markPartsOfSpeech(reading, pace);
  }
  return reading;
}
