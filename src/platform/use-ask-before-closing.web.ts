import { useEffect } from 'react';
import type * as phone from './use-ask-before-closing';

export const useAskBeforeClosing: typeof phone.useAskBeforeClosing = (isWanted) => {
  useEffect(() => {
    if (!isWanted) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [isWanted]);
};
