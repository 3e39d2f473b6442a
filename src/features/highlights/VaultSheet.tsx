import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { createFileSink, type SinkOptions } from '../../platform/save-file';
import { useAction } from '../../state/use-action';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { LAYOUT } from '../../ui/tokens';

/** Closing it cancels an export that is under way. */
export function VaultSheet({ onClose }: { onClose: () => void }): ReactNode {
  const act = useAction();
  const [percent, setPercent] = useState<number | null>(null);
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);

  const start = (destination: SinkOptions['destination']): void =>
    act(async (library) => {
      const { signal } = (stopper.current = new AbortController());
      const onProgress = (share: number): void => setPercent(Math.round(share * 100));
      onProgress(0);
      try {
        const { exportVault } = await import('../../core/highlights/export-vault');
        const sink = await createFileSink({
          name: 'Highlights.zip',
          mimeType: 'application/zip',
          destination,
        });
        if (!(await exportVault(library, sink, { signal, onProgress }))) return;
        showToast('Highlights exported');
        onClose();
      } finally {
        setPercent(null);
      }
    });

  const footer =
    percent === null ? (
      <>
        <Button label="Save zip" onPress={() => start('save')} />
        <Button kind="secondary" label="Share zip" onPress={() => start('share')} />
      </>
    ) : (
      <>
        <ProgressBar label="Exporting" value={percent / 100} />
        <Button kind="secondary" label="Cancel" onPress={onClose} />
      </>
    );
  return (
    <Sheet title="Export all highlights" onClose={onClose} footer={footer}>
      <View style={LAYOUT.block}>
        <Text>
          One Markdown file for each item, ready for Obsidian. Unzip it into your vault; a later export uses
          the same file names. The zip is not encrypted.
        </Text>
      </View>
    </Sheet>
  );
}
