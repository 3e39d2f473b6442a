import { expect, test } from 'vitest';
import { voiceOf } from '../../../tests/support/speech';
import { chooseVoice } from './choose-voice';

const choose = (language: string, tags: string[]) =>
  chooseVoice(
    tags.map((tag) => voiceOf(tag)),
    language,
    {},
  )?.id;

test('goes by language and then by region, however they are spelt', () => {
  expect(choose('pt-PT', ['en-US', 'pt-BR', 'pt_PT'])).toBe('pt_PT');
  expect(choose('he', ['en-US', 'iw-IL'])).toBe('iw-IL');
  expect(choose('zh-Hans', ['zh-HK', 'zh-CN'])).toBe('zh-CN');
  expect(choose('zh-HK', ['zh-CN', 'zh-HK'])).toBe('zh-HK');
  expect(choose('fi', ['en-US', 'fil-PH'])).toBeUndefined();
});

test('prefers a better voice, and the owner’s choice to that', () => {
  const voices = [-1, 0, 1].map((quality) => voiceOf('de-DE', { id: `q${quality}`, quality }));
  expect(chooseVoice(voices, 'de', { de: 'uninstalled' })?.id).toBe('q1');
  expect(chooseVoice(voices, 'de-AT', { de: 'q-1' })?.id).toBe('q-1');
});

test('uses a voice that may upload only when the owner chose it', () => {
  const voices = [voiceOf('de-DE', { isKnownOnDevice: false })];
  expect(chooseVoice(voices, 'de', {})).toBeUndefined();
  expect(chooseVoice(voices, 'de', { de: 'de-DE' })).toBe(voices[0]);
});
