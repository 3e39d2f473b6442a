import type { MakeThumbnail } from '../core/ports';
import { thumbnailSize } from './thumbnail-size';

export const makeThumbnail: MakeThumbnail = async ({ bytes, mimeType }) => {
  const original = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType });
  const bitmap = await createImageBitmap(original).catch(() => null);
  if (!bitmap) return null;

  const { width, height } = thumbnailSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context) {
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
  }
  bitmap.close();

  // Safari cannot write WebP, and gives PNG.
  const thumbnail = await canvas.convertToBlob({ type: 'image/webp', quality: 0.75 });
  return { bytes: new Uint8Array(await thumbnail.arrayBuffer()), mimeType: thumbnail.type };
};
