import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { takeBackKey } from '../../platform/back-key';
import { outOfReach } from '../../platform/focus';
import { EmptyState } from '../../ui/EmptyState';
import { LAYOUT } from '../../ui/tokens';
import { CoveredContext } from '../../ui/use-in-front';
import { useTheme } from '../../ui/use-theme';
import { useLock } from './use-lock';

/** The app stays mounted under the lock, so that a draft, a share or a recording is not lost. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, unlock } = useLock();
  return (
    <>
      <View style={[LAYOUT.fill, isLocked && styles.unseen]} {...outOfReach(isLocked)}>
        <CoveredContext value={isLocked}>{children}</CoveredContext>
      </View>
      {isLocked && <LockScreen onUnlock={unlock} />}
    </>
  );
}

function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const backgroundColor = useTheme().colors.background;
  useEffect(() => takeBackKey(() => BackHandler.exitApp()), []);
  // A field under the lock must not be typed in, nor its words be suggested.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <EmptyState
        icon={LockKeyhole}
        title="Read Later is locked"
        action={{ label: 'Unlock', onPress: onUnlock }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0, pointerEvents: 'none' } });
