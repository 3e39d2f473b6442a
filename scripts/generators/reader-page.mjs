import { readFileSync } from 'node:fs';
import { buildSandboxedPage, writeIfChanged } from '../sandboxed-page.mjs';

const FOLDER = 'src/reader-page';
const VARIABLE = ['wght', 'wght-italic'];
const FONTS = [
  { name: 'literata', from: '@fontsource-variable/literata', sheets: VARIABLE },
  { name: 'inter', from: '@fontsource-variable/inter', sheets: VARIABLE },
  {
    name: 'atkinson-hyperlegible',
    from: '@fontsource/atkinson-hyperlegible',
    sheets: ['400', '400-italic', '700', '700-italic'],
  },
];
const SUBSET = /-(latin|cyrillic|greek|vietnamese)-/;

export default async function generateReaderPage() {
  await buildSandboxedPage(FOLDER, { title: 'Article' });
  // A module for each family, so that the app loads only the one that is being read in.
  for (const font of FONTS) {
    writeIfChanged(
      `${FOLDER}/generated/${font.name}.ts`,
      `import type { FontFile } from '../protocol';\nexport const FONT_FILES: FontFile[] = ${JSON.stringify(readFontFiles(font))};\n`,
    );
  }
}

function readFontFiles({ from, sheets }) {
  const read = (file, encoding) => readFileSync(`node_modules/${from}/${file}`, encoding);
  return sheets
    .flatMap((sheet) => read(`${sheet}.css`, 'utf8').match(/@font-face \{[^}]*\}/g))
    .filter((face) => SUBSET.test(face))
    .map((face) => {
      const value = (property) => new RegExp(`${property}: ([^;]+);`).exec(face)[1];
      return {
        style: value('font-style'),
        weight: value('font-weight'),
        unicodeRange: value('unicode-range'),
        base64: read(/files\/[\w-]+\.woff2/.exec(face)[0], 'base64'),
      };
    });
}
