import { expect, test } from 'vitest';
import { parsePageMessage } from './page-message';

const PLACE = { type: 'place', page: 2, pageCount: 3, progress: 0.5, isReading: true };

test.each([
  null,
  { type: 'ask', id: 1, wanted: { offset: 0, length: 2 ** 31 } },
  { type: 'ask', id: 1, wanted: { offset: -1, length: 10 } },
  { ...PLACE, page: '2' },
  { ...PLACE, progress: null },
  { type: 'inspected', text: '', jpegBase64: '<script>' },
])('%j from a PDF’s page counts as damage', (message) => {
  expect(parsePageMessage(message)).toEqual({ type: 'damaged' });
});

test('progress stays between 0 and 1', () => {
  expect(parsePageMessage({ ...PLACE, progress: 1.02 })).toEqual({ ...PLACE, progress: 1 });
});
