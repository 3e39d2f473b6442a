import { isIos, phoneState } from '../support/phone';

export const switcher = phoneState(() => ({ showsApp: true }));

const show = (showsApp: boolean) => async () => void Object.assign(switcher, { showsApp });

// Android has no calls for the switcher. On iOS, preventing captures does not affect it.
export default isIos
  ? { enableAppSwitcherProtection: show(false), disableAppSwitcherProtection: show(true) }
  : { preventScreenCapture: show(false), allowScreenCapture: show(true) };
