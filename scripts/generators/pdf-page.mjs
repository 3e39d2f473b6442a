import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { buildSandboxedPage, writeIfChanged } from '../sandboxed-page.mjs';

const FOLDER = 'src/pdf-page';
const PDFJS = 'node_modules/pdfjs-dist';

export default async function generatePdfPage() {
  await buildSandboxedPage(FOLDER, {
    title: 'PDF',
    allowWasm: true,
    // The icons of pdf.js's editing tools, and the branches that it takes under Node.
    loader: { '.svg': 'empty', '.gif': 'empty' },
    logOverride: { 'empty-import-meta': 'silent' },
  });

  // Few PDFs need these, so they are a module of their own: Asian scripts, symbols and scanned pages.
  const resources = [
    ...filesIn('cmaps', /\.bcmap$/),
    ...filesIn('standard_fonts', /^Foxit(Symbol|Dingbats)/),
    ...filesIn('wasm', /^(jbig2|openjpeg)\.wasm$/),
  ].map((file) => [basename(file), readFileSync(file, 'base64')]);
  writeIfChanged(
    `${FOLDER}/generated/resources.ts`,
    `export const RESOURCES = new Map<string, string>(${JSON.stringify(resources)});\n`,
  );

  const licences = [
    ...filesIn('cmaps', /^LICENSE/),
    ...filesIn('standard_fonts', /^LICENSE_FOXIT/),
    ...filesIn('wasm', /^LICENSE.*(JBIG2|OPENJPEG)/),
  ].map((file) => `${file.slice('node_modules/'.length)}\n\n${readFileSync(file, 'utf8')}`);
  writeIfChanged('public/generated/pdf-resources.notice', licences.join('\n\n'));
}

function filesIn(folder, pattern) {
  const names = readdirSync(join(PDFJS, folder)).filter((name) => pattern.test(name));
  return names.map((name) => join(PDFJS, folder, name));
}
