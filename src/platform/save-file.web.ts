import type * as Phone from './save-file';
import { createSpool } from './web/spool';
import { webShare } from './web/web-share';

// A page is not told when a download or a share has ended, so the file stays as long as a slow one takes.
const HAND_OVER_GRACE_MS = 60_000;
const SLOW_BYTES_PER_MS = 5_000;

export const createFileSink: typeof Phone.createFileSink = ({ destination, ...details }) => {
  const spool = createSpool(details);

  async function finish(): Promise<boolean> {
    const file = await spool.finish().catch(async (error: unknown) => {
      await spool.remove();
      throw error;
    });
    const outcome = destination === 'share' ? await webShare({ files: [file] }) : 'unavailable';
    const uri = URL.createObjectURL(file);
    if (outcome === 'unavailable') {
      Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
    }

    setTimeout(
      () => {
        URL.revokeObjectURL(uri);
        void spool.remove();
      },
      HAND_OVER_GRACE_MS + file.size / SLOW_BYTES_PER_MS,
    );
    return outcome !== 'cancelled';
  }

  return Promise.resolve({ write: (bytes) => spool.write(bytes), abort: () => spool.remove(), finish });
};
