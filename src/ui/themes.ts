export interface Colors {
  background: string;
  surface: string;
  text: string;
  muted: string;
  hairline: string;
  accent: string;
  danger: string;
}

export const SWATCH_NAMES = [
  'red',
  'orange',
  'yellow',
  'lime',
  'green',
  'teal',
  'cyan',
  'blue',
  'indigo',
  'purple',
  'pink',
  'brown',
] as const;
export type SwatchName = (typeof SWATCH_NAMES)[number];

export interface Swatch {
  color: string;
  background: string;
}

export interface Theme {
  label: string;
  isDark: boolean;
  colors: Colors;
  swatches: Record<SwatchName, Swatch>;
  /** Grounds for marked text, on which `colors.text` stays readable. */
  markers: Record<'yellow' | 'green' | 'blue' | 'pink' | 'purple', string>;
}

/** Each hue's deep and pale shade. One is the text and the other its ground, by the theme. */
const HUES: Record<SwatchName, [deep: string, pale: string]> = {
  red: ['#7F1D1D', '#FBD5D2'],
  orange: ['#77330C', '#FDDCBC'],
  yellow: ['#5E4700', '#F9E9A0'],
  lime: ['#3B5210', '#DFF0AE'],
  green: ['#14532D', '#C2EBC8'],
  teal: ['#0F4F4A', '#B8EBE1'],
  cyan: ['#134B60', '#C0E9F6'],
  blue: ['#1B3F85', '#CFE0FC'],
  indigo: ['#37318F', '#DBDAFB'],
  purple: ['#582287', '#EAD7FA'],
  pink: ['#7D1A4B', '#FAD3E6'],
  brown: ['#523A2A', '#E6D6C8'],
};

/** Each hue where it stands alone, as a dot or a bar: the grounds for text are too near each other. */
export const VIVID: Record<SwatchName, string> = {
  red: '#EC6A5E',
  orange: '#F59E4B',
  yellow: '#F4CE46',
  lime: '#B3D455',
  green: '#66C27C',
  teal: '#45BBAA',
  cyan: '#62C6E6',
  blue: '#6CA6F2',
  indigo: '#8685EC',
  purple: '#B68AEE',
  pink: '#F18DB9',
  brown: '#AD8868',
};

const LIGHT_MARKERS = {
  yellow: '#FBE58C',
  green: '#BCE8B6',
  blue: '#BCDCFA',
  pink: '#FAC6DC',
  purple: '#DCCBF7',
};
const DARK_MARKERS = {
  yellow: '#5F4E0B',
  green: '#1F5630',
  blue: '#1E4A78',
  pink: '#752C4E',
  purple: '#523A84',
};

function theme(label: string, isDark: boolean, colors: Omit<Colors, 'danger'>): Theme {
  const swatches = Object.entries(HUES).map(([name, [deep, pale]]) => [
    name,
    isDark ? { color: pale, background: deep } : { color: deep, background: pale },
  ]);
  return {
    label,
    isDark,
    colors: { ...colors, danger: isDark ? '#F2968F' : '#B3261E' },
    swatches: Object.fromEntries(swatches) as Theme['swatches'],
    markers: isDark ? DARK_MARKERS : LIGHT_MARKERS,
  };
}

// prettier-ignore
export const THEMES = {
  light: theme('Light', false,
    { background: '#FFFFFF', surface: '#F2F4F2', text: '#171B19', muted: '#5C6561', hairline: '#E0E4E1', accent: '#0B6650' }),
  dark: theme('Dark', true,
    { background: '#131615', surface: '#1F2422', text: '#E9ECE9', muted: '#9CA6A1', hairline: '#2D3431', accent: '#72CFB0' }),
  sepia: theme('Sepia', false,
    { background: '#F6ECD9', surface: '#EDE0C7', text: '#3B2E1E', muted: '#6A5941', hairline: '#DDCDAE', accent: '#8A4513' }),
  paper: theme('Paper', false,
    { background: '#F1F0EC', surface: '#E6E4DE', text: '#242320', muted: '#5D5B55', hairline: '#D5D2CA', accent: '#2F5585' }),
  mint: theme('Mint', false,
    { background: '#E8F4EC', surface: '#D9EBDF', text: '#16291F', muted: '#486152', hairline: '#C2DACA', accent: '#0B6650' }),
  solarized: theme('Solarized', false,
    { background: '#FDF6E3', surface: '#EEE8D5', text: '#073642', muted: '#4F646B', hairline: '#E0D8BF', accent: '#17649B' }),
  slate: theme('Slate', true,
    { background: '#282D33', surface: '#343B43', text: '#E6E9ED', muted: '#ABB4BF', hairline: '#434B55', accent: '#94C5EE' }),
  'night-blue': theme('Night Blue', true,
    { background: '#0E1A2E', surface: '#182842', text: '#DEE6F3', muted: '#96A7C2', hairline: '#253858', accent: '#8CBCFF' }),
  black: theme('Black', true,
    { background: '#000000', surface: '#171717', text: '#DCDCDC', muted: '#9A9A9A', hairline: '#2A2A2A', accent: '#72CFB0' }),
};

export type ThemeName = keyof typeof THEMES;

/** The colours of the swatch with this name, or neutral ones where there is none. */
export function swatchOf({ swatches, colors }: Theme, name: string | null): Swatch {
  const known = SWATCH_NAMES.find((swatch) => swatch === name);
  return known ? swatches[known] : { color: colors.muted, background: colors.surface };
}
