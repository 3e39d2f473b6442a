import { toBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useRef } from 'react';
import { startWorker } from '../../core/db/worker';
import { hasCode } from '../../core/errors';
import { readPicture } from '../../core/files/pictures';
import { readItem } from '../../core/items/read-item';
import { useLibrary } from '../../state/library';
import type { Page } from './use-page';

/** Returns what answers the page's requests for pictures. One that is still being fetched follows later. */
export function usePictures(page: Page, itemId: number): (src: string) => void {
  const library = useLibrary();
  const ask = useRef<(src: string) => void>(null);

  useEffect(() => {
    const wanted = new Set<string>();
    const worker = startWorker(library, [`pictures:${itemId}`, 'items'], async () => {
      if (wanted.size === 0) return;
      const mayStillCome = (await readItem(library, itemId))?.fetchState === 'pending';
      for (const src of wanted) {
        const picture = await readPicture(library, itemId, src).catch((error: unknown) => {
          if (!hasCode(error, 'file-missing')) throw error;
        });
        const dataUrl = picture ? `data:${picture.mimeType};base64,${toBase64(picture.bytes)}` : null;
        if (picture) wanted.delete(src);
        if (picture || !mayStillCome) page?.send({ type: 'picture', src, dataUrl });
      }
    });
    ask.current = (src) => {
      wanted.add(src);
      worker.wake();
    };
    return worker;
  }, [library, itemId, page]);

  return (src) => ask.current?.(src);
}
