import { phoneState } from '../support/phone';

export const splash = phoneState(() => ({ isShown: true }));

export default {
  preventAutoHideAsync: async () => true,
  hide: () => void (splash.isShown = false),
};
