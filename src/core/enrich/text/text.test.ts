import { expect, test } from 'vitest';
import { COMETS } from '../../../../tests/support/subjects';
import { createWordStatistics } from '../profiles/word-statistics';
import { looseKey } from '../tags/tag-names';
import { markPartsOfSpeech } from './parts-of-speech';
import { readText } from './read-text';
import { splitSentences } from './sentences';
import { summarise } from './summary';
import { findTitle } from './title';

const titleOf = (text: string) => findTitle(readText('', text), createWordStatistics());

test.each([
  [['Dr. J. Holt paid $3.50 in the U.S. Senate.', '“Why?” she asked.', 'Nobody knew.[2]', 'It rained!'], ' '],
  [['A heading', 'Its text.'], '\n'],
  [['下雨了。', '「真的吗？」', '是的。'], ''],
])('sentences are split as %j', (sentences, between) => {
  expect(splitSentences(sentences.join(between))).toEqual(sentences);
});

test('a very long run of dots or letters does not hang the reading', async () => {
  const reading = readText('', `The comet and its ${'a'.repeat(500_000)} tail${'.'.repeat(500_000)}`);
  await markPartsOfSpeech(reading, async () => {});
  expect(reading.sentences[0]!.words[1]).toMatchObject({ text: 'comet', part: 'noun' });
});

test('parts of speech are still found after more new words than one tagger keeps', async () => {
  const unknown = Array.from({ length: 31_000 }, (_, at) => `q${at}`).join(' ');
  const reading = readText('', `${unknown}.\nThe Moon pulls the sea.`);
  await markPartsOfSpeech(reading, async () => {});
  expect(reading.sentences[1]!.words.map(({ part }) => part).slice(2)).toEqual(['other', 'other', 'noun']);
});

test('a text with broken lines, as from a PDF, has the same summary', () => {
  const wrapped = COMETS.text.replace(/(.{50,}?) /g, '$1\r\n');
  expect(summarise(readText('', wrapped))).toBe(summarise(readText('', COMETS.text)));
});

test('a text that is as short as its summary, or only a list, gets none', () => {
  expect(summarise(readText('', 'Call the plumber about the kitchen tap.'))).toBeNull();
  expect(summarise(readText('', 'eggs\nmilk\nflour\nsalt'))).toBeNull();
});

test('a heading becomes the title, and a date or byline does not', () => {
  expect(titleOf(`The Ice in Comets\n${COMETS.text}`)).toBe('The Ice in Comets');
  expect(titleOf(`Maren Holt, 4 March 2021\n${COMETS.text}`)).toMatch(/^Comets/);
  expect(titleOf('1 2 3')).toBeNull();
});

test('names that differ only in spelling are one tag, and others are not', () => {
  for (const [a, b] of [
    ['E-mails', 'email'],
    ['open source', 'Open-Source'],
    ['Cafés', 'cafe'],
    ['cities', 'city'],
    ['beaches', 'beach'],
  ]) {
    expect(looseKey(a!)).toBe(looseKey(b!));
  }
  const others = ['car', 'care', 'universe', 'university', 'C', 'C++', 'C#'];
  expect(new Set(others.map(looseKey)).size).toBe(others.length);
});
