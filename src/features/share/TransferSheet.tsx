import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatBytes } from '../../core/files/bytes';
import { useKeepRunning } from '../../platform/use-keep-running';
import type { Transfer } from '../../state/transfers';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { LAYOUT } from '../../ui/tokens';
import { useHasWaited } from '../../ui/use-has-waited';

/** A copy that is over before this needs no sheet. */
const DELAY_MS = 400;

export function TransferSheet({
  transfer: { title, doneBytes, totalBytes, stopper },
}: {
  transfer: Transfer;
}): ReactNode {
  useKeepRunning();
  if (!useHasWaited(DELAY_MS)) return null;

  const cancel = (): void => stopper.abort();
  return (
    <Sheet
      title={title}
      onClose={cancel}
      footer={<Button kind="secondary" label="Cancel" onPress={cancel} />}
    >
      <View style={LAYOUT.block}>
        <ProgressBar label={title} value={doneBytes / totalBytes} />
        <Text tone="muted">{`${formatBytes(doneBytes)} of ${formatBytes(totalBytes)}`}</Text>
      </View>
    </Sheet>
  );
}
