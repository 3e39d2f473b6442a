import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** `no-lock`: the device has no passcode, so there is nothing to ask for. */
type LockAnswer = 'owner' | 'refused' | 'no-lock';

interface DeviceLock {
  /** Asks for the face, fingerprint or passcode that unlocks the device. */
  ask(reason: string): Promise<LockAnswer>;
  /** On Android the passcode can be a screen of its own, which sends the app to the background. */
  isAsking(): boolean;
  hideInSwitcher(hidden: boolean): Promise<void>;
}

let openQuestions = 0;

/** Null where the app cannot ask. */
export const deviceLock: DeviceLock | null = {
  async ask(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-lock';
    openQuestions++;
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false }).finally(
      () => openQuestions--,
    );
    return success ? 'owner' : 'refused';
  },

  isAsking: () => openQuestions > 0,

  hideInSwitcher(hidden) {
    if (Platform.OS === 'ios')
      return hidden ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
    // Android has one flag for the switcher and for screenshots.
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
