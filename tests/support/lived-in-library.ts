import { createCollection } from '../../src/core/collections/collections';
import type { Library } from '../../src/core/db/library';
import { cleanHtml } from '../../src/core/extract/clean-html';
import { addHighlight } from '../../src/core/highlights/highlights';
import { readBody, writeBody } from '../../src/core/items/body';
import { colorTag, findOrCreateTag } from '../../src/core/tags/tags';
import { addItem } from './add-item';
import { type Article, BASIL, NIGHT_TRAIN, TIDES } from './articles';
import { drawPicture } from './draw-picture';
import { COMETS, INSOMNIA, SOURDOUGH } from './subjects';

const HOUR_MS = 3_600_000;
const MINUTES_A_WEEK = [48, 95, 62, 120, 74, 35, 0, 41];
const TAG_COLORS = {
  travel: 'blue',
  weekend: 'orange',
  science: 'purple',
  garden: 'green',
  baking: 'yellow',
  health: 'pink',
} as const;

type Text = Pick<Article, 'title' | 'siteName' | 'paragraphs' | 'picture'>;
type Facts = Parameters<typeof addItem>[1];

/** Six articles as they are after some weeks of use: filed, tagged, partly read and highlighted. */
export async function liveIn(library: Library): Promise<void> {
  const now = library.clock.now();
  const journeys = await createCollection(library, 'Night journeys');
  const kitchen = await createCollection(library, 'Kitchen', await createCollection(library, 'Home'));
  let age = 0;
  const add = (text: Text, tags: (keyof typeof TAG_COLORS)[], facts: Facts = {}) =>
    addArticle(library, text, tags, { createdAt: now - ++age * HOUR_MS, ...facts });

  const started = (progress: number) => ({ progress, lastOpenedAt: now - age });
  const train = await add(NIGHT_TRAIN, ['travel', 'weekend'], { collectionId: journeys, ...started(0.4) });
  await add(TIDES, ['science'], { favorite: 1, ...started(0.65) });
  await add(BASIL, ['garden', 'weekend'], { collectionId: kitchen });
  await add(from(INSOMNIA, 'The Waiting Room'), ['health', 'science']);
  const stars = { caption: 'Before dawn.', draw: () => drawPicture([62, 70, 128], [10, 12, 34]) };
  await add({ ...from(COMETS, 'Plain Science'), picture: stars }, ['science'], { readAt: now, progress: 1 });
  await add(from(SOURDOUGH, 'Flour and Water'), ['baking'], {
    collectionId: kitchen,
    readAt: now,
    progress: 1,
  });

  const { text } = (await readBody(library, train))!;
  for (const [quote, color, comment] of [
    ['a stranger has offered me half of her orange', 'yellow', undefined],
    ['What brought them back was arithmetic.', 'green', 'Count the hours for June'],
  ] as const) {
    const start = text.indexOf(quote);
    await addHighlight(library, train, { start, end: start + quote.length, color, comment });
  }

  const events = MINUTES_A_WEEK.map((minutes, weeksAgo) => ({
    itemId: train,
    at: now - weeksAgo * 7 * 24 * HOUR_MS,
    secondsRead: minutes * 60,
  })).filter(({ secondsRead }) => secondsRead > 0);
  await library.write((tx) => tx.insertInto('readingEvents').values(events).execute());
}

function from({ title, text }: typeof COMETS, siteName: string): Text {
  return { title, siteName, paragraphs: text.split('\n') };
}

async function addArticle(library: Library, article: Text, tags: (keyof typeof TAG_COLORS)[], facts: Facts) {
  const { title, siteName, paragraphs, picture } = article;
  const host = `${siteName.replaceAll(' ', '').toLowerCase()}.example`;
  const url = `https://${host}/${encodeURIComponent(title)}`;
  const src = `${url}.png`;
  const tagIds = [];
  for (const name of tags) {
    tagIds.push(await findOrCreateTag(library, name));
    await colorTag(library, tagIds.at(-1)!, TAG_COLORS[name]);
  }
  const store = async () => picture && (await library.files.put(picture.draw())).path;
  const [thumbnailPath, filePath] = [await store(), await store()];
  const page = { title, siteName, url, host, thumbnailPath, language: 'en' };
  const itemId = await addItem(library, { ...page, origin: 'share', fetchState: 'done', tagIds, ...facts });

  const [first, ...rest] = paragraphs.map((text) => `<p>${text}</p>`);
  const figure = picture ? `<figure><img src="${src}" alt="${picture.caption}"></figure>` : '';
  // The texts are short, so each goes round until it is as long as a real article.
  const html = `${first}${figure}${rest.join('').repeat(9)}`;
  await library.write(async (tx, changed) => {
    await writeBody(tx, changed, itemId, cleanHtml(html, url));
    if (filePath)
      await tx.insertInto('pictures').values({ itemId, src, filePath, mimeType: 'image/png' }).execute();
  });
  return itemId;
}
