interface Size {
  width: number;
  height: number;
}

const SHORT_SIDE_PIXELS = 192;
const MAX_LONG_SIDE_PIXELS = 1024;

/** Keeps the proportions, never enlarges, and keeps a long screenshot or a panorama small. */
export function thumbnailSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    SHORT_SIDE_PIXELS / Math.min(width, height),
    MAX_LONG_SIDE_PIXELS / Math.max(width, height),
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
