import type { MakeThumbnail } from '../core/ports';
import { drawThumbnail } from './web/draw-thumbnail';

export const makeThumbnail: MakeThumbnail = ({ bytes, mimeType }) =>
  drawThumbnail(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
