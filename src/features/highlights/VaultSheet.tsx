import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createFileSink, type SinkOptions } from '../../platform/save-file';
import { useAction } from '../../state/use-action';
import { useTask } from '../../state/use-task';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TaskProgress } from '../../ui/TaskProgress';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { LAYOUT } from '../../ui/tokens';

/** Closing it cancels an export that is under way. */
export function VaultSheet({ onClose }: { onClose: () => void }): ReactNode {
  const act = useAction();
  const { progress, run, cancel } = useTask<number>('The export was stopped, and no file was saved.');

  const start = (destination: SinkOptions['destination']): void =>
    act(async (library) => {
      let isExported = false;
      await run(0, async ({ signal, onProgress }) => {
        const { exportVault } = await import('../../core/highlights/export-vault');
        const sink = await createFileSink({
          name: 'Highlights.zip',
          mimeType: 'application/zip',
          destination,
        });
        isExported = await exportVault(library, sink, {
          signal,
          // Rounded, so that not every item redraws the sheet.
          onProgress: (share) => onProgress(Math.round(share * 100) / 100),
        });
      });
      if (!isExported) return;
      showToast('Highlights exported');
      onClose();
    });

  const footer = progress === null && (
    <>
      <Button label="Save zip" onPress={() => start('save')} />
      <Button kind="secondary" label="Share zip" onPress={() => start('share')} />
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
      {progress !== null && <TaskProgress label="Exporting" value={progress} onStop={cancel} />}
    </Sheet>
  );
}
