import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { readPreferences, writePreferences } from '../../src/core/preferences/preferences';
import { authentication } from './native/ExpoLocalAuthentication';
import { switcher } from './native/ExpoScreenCapture';
import { shareIntoApp } from './native/ExpoSharing';
import { launchApp, untilLoaded } from './support/app';
import { openPhoneLibrary } from './support/library';
import { toBackground, toForeground } from './support/life-cycle';

const LOCKED = 'Read Later is locked';
const press = async (text: string) => fireEvent.press((await screen.findAllByText(text))[0]!);

async function answer(success: boolean) {
  await waitFor(() => expect(authentication.prompts).toHaveLength(1));
  await act(async () =>
    authentication.prompts.pop()!(success ? { success } : { success, error: 'user_cancel' }),
  );
}

async function launchLocked() {
  const library = await openPhoneLibrary();
  await writePreferences(library, { appLock: true });
  await library.close();
  await launchApp();
}

async function openPrivacy() {
  const library = await launchApp();
  await press('Settings');
  await press('Privacy');
  return library;
}

test('once it is on, the lock hides the app whenever it is left, and only the owner turns it off', async () => {
  const library = await openPrivacy();
  await press('App lock');
  await answer(true);
  await waitFor(() => expect(switcher.showsApp).toBe(false));
  expect(screen.queryByText(LOCKED)).toBeNull();

  await act(toBackground);
  expect(screen.getByText(LOCKED)).toBeVisible();
  await act(toForeground);
  await answer(true);

  await press('App lock');
  await answer(false);
  expect((await readPreferences(library)).appLock).toBe(true);
  await press('App lock');
  await answer(true);
  await waitFor(() => expect(switcher.showsApp).toBe(true));
});

test('nothing shows before the owner unlocks, not even a share’s sheet, which then is still there', async () => {
  shareIntoApp('A private thought');
  await launchLocked();
  await answer(false);
  expect(await screen.findByText('Save', { includeHiddenElements: true })).not.toBeVisible();
  expect(screen.getAllByText(/./).map(({ children }) => children.join())).toEqual([LOCKED, 'Unlock']);

  await press('Unlock');
  await answer(true);
  expect(await screen.findByText('Save')).toBeVisible();
});

test('the back button does not discard a share whose sheet waits under the lock', async () => {
  shareIntoApp('A private thought');
  await launchLocked();
  await answer(false);
  await screen.findByText('Save', { includeHiddenElements: true });
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  await press('Unlock');
  await answer(true);
  await untilLoaded();
  expect(screen.getByText('Save')).toBeVisible();
});

test('a passcode screen that covers the app does not make it ask again and again', async () => {
  await launchLocked();
  await waitFor(() => expect(authentication.prompts).toHaveLength(1));
  await act(toBackground);
  await answer(false);
  await act(async () => toForeground());
  expect(authentication.prompts).toEqual([]);
  expect(screen.getByText(LOCKED)).toBeVisible();
});

test('a phone without a passcode cannot turn the lock on', async () => {
  authentication.hasPasscode = false;
  const library = await openPrivacy();
  await press('App lock');
  await screen.findByText('Set a passcode for this device first.');
  expect((await readPreferences(library)).appLock).toBe(false);
});

test('taking the passcode off the phone does not shut the owner out', async () => {
  authentication.hasPasscode = false;
  await launchLocked();
  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});
