import type * as Phone from './inspect-media';
import { drawThumbnail } from './web/draw-thumbnail';

export const readDuration: typeof Phone.readDuration = (uri) =>
  withMedia(uri, ({ duration }) => (Number.isFinite(duration) ? duration : null));

export const makeVideoThumbnail: typeof Phone.makeVideoThumbnail = (uri, atSeconds) =>
  withMedia(uri, async (video) => {
    video.currentTime = atSeconds;
    return (await reaches(video, 'seeked')) ? drawThumbnail(video) : null;
  });

async function withMedia<Result>(
  uri: string,
  read: (video: HTMLVideoElement) => Result | Promise<Result>,
): Promise<Result | null> {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri });
  try {
    return (await reaches(video, 'loadedmetadata')) ? await read(video) : null;
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

function reaches(video: HTMLVideoElement, event: 'loadedmetadata' | 'seeked'): Promise<boolean> {
  return new Promise((resolve) => {
    video.addEventListener(event, () => resolve(true));
    video.addEventListener('error', () => resolve(false));
  });
}
