import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';

/** True under something that covers every screen and sheet, as a lock does. */
export const CoveredContext = createContext(false);

/** Whether this screen is the one that the owner can see. */
export function useIsInFront(): boolean {
  const isCovered = use(CoveredContext);
  return useIsFocused() && !isCovered;
}
