import { act, cleanup, configure, render, screen, waitFor } from '@testing-library/react-native';
import type { Library } from '../../../src/core/db/library';
import { App } from '../../../src/shell/App';
import * as sessions from '../../../src/shell/session';

// On a first run, Babel translates each package while the screen that needs it waits.
configure({ asyncUtilTimeout: 90_000 });
const openSession = jest.spyOn(sessions, 'openSession');

/** Mounts the whole app, and gives its open library once the tabs show. */
export async function launchApp(): Promise<Library> {
  await mountApp();
  await screen.findAllByText('Collections', { includeHiddenElements: true });
  return (await openSession.mock.results.at(-1)!.value).library;
}

/** Mounts the whole app without waiting for its library. */
export async function mountApp() {
  // Real storage and sockets answer in their own time, so React is not to expect every update inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await render(<App />);
}

/** Waits until the screens have drawn all that they read, and all that this made them read. */
export async function untilLoaded() {
  const { queries } = await openSession.mock.results.at(-1)!.value;
  do {
    await waitFor(() => expect(queries.isFetching()).toBe(0));
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  } while (queries.isFetching() > 0);
}

/** The phone's storage stays as it is, for another launch. */
export async function quitApp() {
  const session = await openSession.mock.results.at(-1)?.value.catch(() => undefined);
  openSession.mockClear();
  const close = session && jest.spyOn(session, 'close');
  await cleanup();
  await close?.mock.results[0]?.value;
}

afterEach(quitApp);
