import { expect, test } from 'vitest';
import { THEMES } from './themes';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast([one, other]: string[]) {
  const [low, high] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

test('the contrast formula gives the values that WCAG gives', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(contrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
});

test.each(Object.values(THEMES))('text, tags and highlights keep AA contrast in $label', (theme) => {
  const { background, surface, text, muted, accent, danger } = theme.colors;
  const pairs = [
    ...[text, muted, accent, danger].flatMap((ink) => [
      [ink, background],
      [ink, surface],
    ]),
    ...Object.values(theme.swatches).map((swatch) => [swatch.color, swatch.background]),
    ...Object.values(theme.markers).map((marker) => [text, marker]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
