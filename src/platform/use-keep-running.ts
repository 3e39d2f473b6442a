import { useKeepAwake } from 'expo-keep-awake';
import { useAskBeforeClosing } from './use-ask-before-closing';

/** For what shows long work. A phone that locked itself would suspend that work, and a closed tab end it. */
export function useKeepRunning(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAskBeforeClosing(true);
}
