// Draws the pictures in this folder: `node assets/draw.mjs [path to Chromium]`.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { chromium } from '@playwright/test';

const SIDE = 1024;
const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf',
);

/** A ribbon bookmark that hangs from `top`, with the letter cut out of it. */
const ribbon = (color, top = 172) => `
  <mask id="letter">
    <rect width="${SIDE}" height="${SIDE}" fill="white" />
    <text x="510" y="566" text-anchor="middle" font-family="Literata" font-size="380">R</text>
  </mask>
  <path d="M312 ${top}H712V838L512 706 312 838Z" fill="${color}" stroke="${color}" stroke-width="36"
    stroke-linejoin="round" mask="url(#letter)" />`;

const PICTURES = {
  // A cloth binding, with the groove beside its spine.
  'icon.png': `<rect width="${SIDE}" height="${SIDE}" fill="#0B6650" />
    <rect width="132" height="${SIDE}" fill="#095643" />
    <rect x="132" width="10" height="${SIDE}" fill="#19775F" />
    <g transform="translate(52 -24)">${ribbon('#FFFFFF', 0)}</g>`,
  // Android may crop all but a circle of 61% of the side.
  'adaptive-icon.png': `<g transform-origin="center" transform="scale(0.64)">${ribbon('#FFFFFF')}</g>`,
  'mark.png': ribbon('#0B6650'),
  'mark-dark.png': ribbon('#72CFB0'),
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
for (const [name, shapes] of Object.entries(PICTURES)) {
  await page.setContent(`
    <style>
      @font-face { font-family: Literata; src: url(data:font/ttf;base64,${readFileSync(FONT, 'base64')}) }
      body { margin: 0 }
      svg { display: block }
    </style>
    <svg width="${SIDE}" height="${SIDE}">${shapes}</svg>`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path: join(import.meta.dirname, name), omitBackground: name !== 'icon.png' });
}
await browser.close();
