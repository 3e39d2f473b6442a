import { atom, useAtom } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Library } from '../../core/db/library';
import type { Item } from '../../core/db/schema';
import { formatBytes } from '../../core/files/bytes';
import { downloadLinkedFile } from '../../core/links/download-file';
import { network } from '../../platform/network';
import { createStopper } from '../../state/closing';
import { useAction } from '../../state/use-action';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

const SHOWN_EVERY_BYTES = 250_000;

/** By item. They are kept outside the screen, so that a download goes on when the owner leaves it. */
const downloadsAtom = atom<Partial<Record<number, { doneBytes: number; stopper: AbortController }>>>({});

export function DownloadButton({ item: { id, sizeBytes } }: { item: Item }): ReactNode {
  const act = useAction();
  const [{ [id]: running }, setDownloads] = useAtom(downloadsAtom);

  async function download(library: Library): Promise<void> {
    const stopper = createStopper(library);
    let shownBytes = -Infinity;
    function onProgress(doneBytes: number): void {
      if (doneBytes - shownBytes < SHOWN_EVERY_BYTES) return;
      shownBytes = doneBytes;
      setDownloads((all) => ({ ...all, [id]: { doneBytes, stopper } }));
    }
    onProgress(0);
    try {
      await downloadLinkedFile(library, network, id, { signal: stopper.signal, onProgress });
    } finally {
      setDownloads((all) => ({ ...all, [id]: undefined }));
    }
  }

  if (!running) {
    const label = sizeBytes ? `Download ${formatBytes(sizeBytes)}` : 'Download';
    return <Button icon={Download} label={label} onPress={() => act(download)} />;
  }
  const done = formatBytes(running.doneBytes);
  return (
    <>
      {sizeBytes ? <ProgressBar label="Downloading" value={running.doneBytes / sizeBytes} /> : null}
      <Text variant="quiet" tone="muted" style={styles.count}>
        {sizeBytes ? `${done} of ${formatBytes(sizeBytes)}` : `${done} so far`}
      </Text>
      <Button kind="secondary" label="Cancel" onPress={() => running.stopper.abort()} />
    </>
  );
}

const styles = StyleSheet.create({ count: { textAlign: 'center', fontVariant: ['tabular-nums'] } });
