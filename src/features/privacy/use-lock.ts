import { atom, useAtomValue } from 'jotai';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isInForeground, onForegroundChange } from '../../platform/app-state';
import { deviceLock } from '../../platform/device-lock';
import { showFailure } from '../../state/failure';
import { preferencesAtom } from '../../state/preferences';

const lockAtom = atom((get) => (get(preferencesAtom).appLock ? deviceLock : null));

/** Locked at launch, and whenever the app has left the screen. It asks by itself once for each return. */
export function useLock(): { isLocked: boolean; unlock: () => void } {
  const lock = useAtomValue(lockAtom);
  const [isLocked, setLocked] = useState(lock !== null);
  const owesQuestion = useRef(isLocked);

  const unlock = useCallback(() => {
    owesQuestion.current = false;
    lock?.ask('Unlock Read Later').then((answer) => {
      // Only the owner can take the passcode off a device, and that must not shut them out of the library.
      if (answer !== 'refused') setLocked(false);
    }, showFailure);
  }, [lock]);

  useEffect(() => {
    if (!lock) return undefined;
    const follow = (inForeground: boolean): void => {
      if (inForeground) {
        if (owesQuestion.current) unlock();
      } else {
        owesQuestion.current = !lock.isAsking();
        setLocked(true);
      }
    };
    follow(isInForeground());
    const stopFollowing = onForegroundChange(follow);
    lock.hideInSwitcher(true).catch(showFailure);
    return () => {
      stopFollowing();
      lock.hideInSwitcher(false).catch(showFailure);
    };
  }, [lock, unlock]);

  if (!lock && isLocked) setLocked(false);
  return { isLocked, unlock };
}
