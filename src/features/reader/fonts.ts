import type { Preferences } from '../../core/preferences/preferences';
import type { FontFile } from '../../reader-page/protocol';

interface Font {
  label: string;
  family: string;
  /** For the scripts that it lacks. */
  fallback: string;
  load: () => Promise<{ FONT_FILES: FontFile[] }>;
}

export const FONTS: Record<Preferences['fontFamily'], Font> = {
  serif: {
    label: 'Serif',
    family: 'Literata',
    fallback: 'serif',
    load: () => import('../../reader-page/generated/literata'),
  },
  sans: {
    label: 'Sans',
    family: 'Inter',
    fallback: 'sans-serif',
    load: () => import('../../reader-page/generated/inter'),
  },
  hyperlegible: {
    label: 'Hyperlegible',
    family: 'Atkinson',
    fallback: 'sans-serif',
    load: () => import('../../reader-page/generated/atkinson-hyperlegible'),
  },
};

/** The files for Latin, and for whichever other alphabets the text uses. */
export function filesFor(text: string, files: FontFile[]): FontFile[] {
  const letters = `a${text.replace(/[\s!-~]+/g, '')}`;
  return files.filter(({ unicodeRange }) =>
    new RegExp(`[${unicodeRange.replace(/(?:,? ?U\+)?([\dA-F]+)/g, '\\u{$1}')}]`, 'u').test(letters),
  );
}
