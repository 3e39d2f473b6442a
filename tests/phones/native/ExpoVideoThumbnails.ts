// Decodes nothing: every video shows the same frame, which is left in the cache at its full size.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { drawPicture } from '../../support/draw-picture';
import { folders, uriOf } from '../support/phone';

export default {
  async getThumbnail() {
    const path = join(folders.cache, 'VideoThumbnails', randomUUID());
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, drawPicture([0, 0, 0], [9, 9, 9], 400, 200));
    return { uri: uriOf(path), width: 400, height: 200 };
  },
};
