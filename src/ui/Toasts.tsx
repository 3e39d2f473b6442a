import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { dismissToast, type Toast, useToasts } from './toast';
import { LAYOUT, RADIUS, TARGET } from './tokens';
import { Touch } from './Touch';
import { useTheme } from './use-theme';

/** Clears the tabs, and the player or the selection's actions above them. */
const ABOVE_BARS = 144;

/** Only a toast's action takes a tap: the rest lets it through to the screen. */
export function Toasts(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { toasts, areLifted } = useToasts();
  const place = areLifted
    ? ({ marginTop: top + 8, marginBottom: 'auto' } as const)
    : { marginBottom: bottom + ABOVE_BARS };
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.ground]}>
      <View role="status" style={[styles.stack, place]}>
        {toasts.map((toast) => (
          <ToastBar key={toast.id} toast={toast} />
        ))}
      </View>
    </KeyboardAvoidingView>
  );
}

function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const { message, action } = toast;
  function act(): void {
    dismissToast(toast);
    action?.onPress();
  }
  return (
    <View style={[LAYOUT.line, styles.toast, { backgroundColor: useTheme().colors.text }]}>
      <View style={styles.message}>
        <Text tone="background">{message}</Text>
      </View>
      {action && (
        <Touch onPress={act} style={styles.action}>
          <Text variant="strong" tone="background">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  stack: { width: '100%', maxWidth: 480, paddingHorizontal: 12, gap: 8, pointerEvents: 'box-none' },
  toast: { borderRadius: RADIUS, pointerEvents: 'box-none' },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 13, pointerEvents: 'none' },
  action: { minHeight: TARGET, paddingHorizontal: 16, justifyContent: 'center' },
});
