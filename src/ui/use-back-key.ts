import { useEffect, useEffectEvent } from 'react';
import { takeBackKey } from '../platform/back-key';

/** While `isActive`, Android's back button and the Escape key call `onBack` and nothing else. */
export function useBackKey(onBack: () => void, isActive = true): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => (isActive ? takeBackKey(() => goBack()) : undefined), [isActive]);
}
