import { drawPicture } from './draw-picture';
import type { Site } from './site';

export interface Article {
  path: string;
  title: string;
  siteName: string;
  author: string;
  /** Plain text. The picture follows the first one. */
  paragraphs: string[];
  picture?: { caption: string; draw: () => Buffer };
}

export const BASIL = {
  path: '/basil',
  title: 'Growing Basil Indoors',
  siteName: 'Garden Notes',
  author: 'Gardening desk',
  picture: {
    caption: 'The hills where the seed was gathered.',
    draw: () => drawPicture([214, 232, 196], [24, 84, 58]),
  },
  paragraphs: [
    'Most supermarket basil is dead within two weeks, and it is rarely the fault of the person who bought it. The pot holds twenty seedlings, raised in a hurry and crowded into soil enough for one. Give them room and they will last until spring.',
    'Begin by tipping the pot out and pulling the root ball gently into quarters. Keep the two strongest stems of each quarter, and plant them a little deeper than they stood before. They will sulk for three days and then start to grow.',
    'Basil wants six hours of direct light. A south-facing windowsill is enough from April to September; in winter a small lamp, hung a hand above the leaves, makes the difference between a plant and a collection of stalks.',
    'Water in the morning, from below, and only when the pot feels light. Roots that sit in cold wet soil overnight begin to rot, and the first sign is a wilt that looks exactly like thirst.',
    'Harvest from the top. Pinch each stem just above a pair of leaves, and two new stems will grow from that joint. A plant that is picked every week becomes a bush, while one that is left in peace flowers, turns bitter and gives up.',
    'When the stems finally go woody, stand a few green tips in a glass of water. In ten days they will have roots, and the whole business can begin again without another trip to the shop.',
  ],
} satisfies Article;

export const NIGHT_TRAIN = {
  path: '/night-train',
  title: 'The Slow Return of the Night Train',
  siteName: 'The Timetable',
  author: 'Features desk',
  picture: {
    caption: 'First light, an hour before the border.',
    draw: () => drawPicture([247, 196, 160], [52, 44, 98]),
  },
  paragraphs: [
    'The sleeper leaves at a quarter past nine, from the platform furthest from the shops. By the time the suburbs have thinned out, the attendant has taken our breakfast orders and a stranger has offered me half of her orange.',
    'Not long ago these trains were thought to be finished. Cheap flights had taken their passengers, the carriages were older than the staff, and each border added a fee, a locomotive and a different idea of what a signal should look like.',
    'What brought them back was arithmetic. A flight of ninety minutes takes five hours from door to door, all of them awake. The train takes eleven, of which eight would have been spent in bed anyway.',
    'The difficulty is that a berth can be sold only once a day, while a seat on a daytime express is sold four times. Every operator I spoke to was fully booked, and none of them was making much money.',
    'I woke once, somewhere in the mountains, to a station with nobody on it and snow falling through the lamplight. Then the couplings tightened, one after another, and I slept until the coffee came.',
  ],
} satisfies Article;

export const TIDES = {
  path: '/tides',
  title: 'Why There Are Two Tides a Day',
  siteName: 'Plain Science',
  author: 'Editorial desk',
  picture: {
    caption: 'A spring tide running into the estuary.',
    draw: () => drawPicture([190, 224, 240], [14, 66, 112]),
  },
  paragraphs: [
    'Everyone knows that the Moon pulls the sea towards it. That explains one high tide a day, and leaves the second as a small embarrassment, since it happens on the side of the Earth that faces away.',
    'The answer is that gravity weakens with distance. The Moon pulls the near ocean harder than it pulls the planet, and the planet harder than the far ocean. The whole arrangement is stretched, and a stretched ball has two ends.',
    'The Sun does the same with a little under half the strength. When the two line up, at new moon and full moon, the range is at its greatest; a week later they work against each other and the harbour barely stirs.',
    'Real coasts complicate all of this. Water sloshes around each basin at a pace set by its depth and shape, so one bay may see a rise of fifteen metres while another, on the same ocean, sees almost none.',
  ],
} satisfies Article;

const drawn = new Map<Article, Buffer>();

/** Serves articles as real sites do, with menus and adverts around them, and each picture at PATH.png. */
export function serveArticles(site: Site, articles: Article[] = [BASIL, NIGHT_TRAIN, TIDES]): void {
  for (const article of articles) {
    const { path, picture } = article;
    site.serve(path, pageOf(article, site.url(`${path}.png`)));
    if (!picture) continue;
    site.serve(`${path}.png`, (_, response) => {
      if (!drawn.has(article)) drawn.set(article, picture.draw());
      response.setHeader('content-type', 'image/png').end(drawn.get(article));
    });
  }
}

function pageOf({ title, siteName, author, paragraphs, picture }: Article, pictureUrl: string): string {
  const [first, ...rest] = paragraphs.map((text) => `<p>${text}</p>`);
  const figure = picture
    ? `<figure><img src="${pictureUrl}" width="720" height="420" alt="${picture.caption}">
       <figcaption>${picture.caption}</figcaption></figure>`
    : '';
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${title} | ${siteName}</title>
  <meta property="og:title" content="${title}">
  <meta property="og:site_name" content="${siteName}">
  ${picture ? `<meta property="og:image" content="${pictureUrl}">` : ''}
  <meta name="author" content="${author}">
</head>
<body>
  <header><nav><a href="/">Home</a> <a href="/archive">Archive</a> <a href="/shop">Shop</a></nav></header>
  <main><article><h1>${title}</h1>${first}${figure}${rest.join('\n')}</article></main>
  <aside class="advert"><a href="/subscribe">Subscribe today and save 40%</a></aside>
  <footer>© ${siteName}. <a href="/cookies">Cookie settings</a></footer>
</body>
</html>`;
}
