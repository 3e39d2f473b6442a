// Lets phone tests use the helpers in tests/support, which clean up through Vitest.
import { onReset } from '../support/phone';

const cleanups: (() => unknown)[] = [];
onReset(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

export const onTestFinished = (cleanup: () => unknown) => cleanups.unshift(cleanup);
