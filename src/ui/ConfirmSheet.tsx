import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { LAYOUT } from './tokens';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
  /** Gentler choices, shown above the confirming button. */
  children?: ReactNode;
}

/** Asks before something is lost. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={LAYOUT.block}>
        <Text>{message}</Text>
        {children}
        <Button kind="danger" label={confirmLabel} onPress={confirm} />
        <Button kind="plain" label="Cancel" onPress={onClose} />
      </View>
    </Sheet>
  );
}
