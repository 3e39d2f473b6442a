import { BASIL, NIGHT_TRAIN, TIDES } from './articles';
import { drawPicture } from './draw-picture';
import type { Site } from './site';

export const ANTHOLOGY = { path: '/anthology', title: 'An Anthology of Small Things' };

const PARAGRAPHS = [...BASIL.paragraphs, ...NIGHT_TRAIN.paragraphs, ...TIDES.paragraphs];

export const drawPlate = (width = 360, height = 120) =>
  drawPicture([190, 224, 240], [14, 66, 112], width, height);

export function serveAnthology(site: Site, chapters: number): void {
  site.serve('/plate.png', { headers: { 'content-type': 'image/png' }, body: drawPlate() });
  site.serve(ANTHOLOGY.path, `<html lang="en"><title>${ANTHOLOGY.title}</title>${writeAnthology(chapters)}`);
}

/** Each chapter has a picture of unstated size and twelve paragraphs, "Part 0." onwards: about 500 words. */
export function writeAnthology(chapters: number): string {
  const parts = Array.from({ length: chapters * 12 }, (_, part) => {
    const chapter = Math.floor(part / 12) + 1;
    const heading = part % 12 === 0 ? `<h2>Chapter ${chapter}</h2>` : '';
    const plate =
      part % 12 === 6 ? `<figure><img src="/plate.png?${chapter}" alt="Plate ${chapter}"></figure>` : '';
    return `${heading}<p>Part ${part}. ${PARAGRAPHS[part % PARAGRAPHS.length]}</p>${plate}`;
  });
  return `<article>
    <p>These pieces were gathered over one winter,<sup><a href="#note">1</a></sup> and the first of them grew
    out of <a href="${TIDES.path}">an essay on the tides</a> that a friend had sent, with no word of why.</p>
    ${parts.join('\n')}
    <p id="note">It was the long winter, when the harbour froze and nobody had anything else to do.</p>
  </article>`;
}
