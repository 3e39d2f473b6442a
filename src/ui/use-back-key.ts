import { useEffect, useEffectEvent } from 'react';
import { takeBackKey } from '../platform/back-key';
import { useIsInFront } from './use-in-front';

/** While `isWanted` on the screen in front, Android's back button and Escape call `onBack` and nothing else. */
export function useBackKey(onBack: () => void, isWanted = true): void {
  const goBack = useEffectEvent(onBack);
  const isActive = useIsInFront() && isWanted;
  useEffect(() => (isActive ? takeBackKey(() => goBack()) : undefined), [isActive]);
}
