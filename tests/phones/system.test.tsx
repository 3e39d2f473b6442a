import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Appearance, DeviceEventEmitter, StyleSheet } from 'react-native';
import { writePreferences } from '../../src/core/preferences/preferences';
import { keyStore } from '../../src/platform/key-store';
import { TextField } from '../../src/ui/TextField';
import { addItem } from '../support/library';
import { navigationBar } from './native/ExpoNavigationBar';
import { splash } from './native/ExpoSplashScreen';
import { sqlite } from './native/ExpoSQLite';
import { launchApp, mountApp } from './support/app';
import { expectItems, press } from './support/capture-steps';
import { isIos } from './support/phone';

const openLibraryTab = () => press(/^Library/, isIos ? 'button' : 'tab');

test.each([
  ['the first screen', true, 'Nothing saved yet'],
  ['a failure', false, 'Library cannot be opened'],
])('the splash stays until it can give way to %s', async (_, hasCipher, text) => {
  sqlite.hasCipher = hasCipher;
  const key = Promise.withResolvers<null>();
  jest.spyOn(keyStore, 'read').mockReturnValueOnce(key.promise);
  await mountApp();
  expect(splash.isShown).toBe(true);
  key.resolve(null);
  await screen.findByText(text);
  await waitFor(() => expect(splash.isShown).toBe(false));
});

test('the system’s dialogs and navigation bar follow the chosen theme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const library = await launchApp();
  for (const [theme, scheme, buttons] of [
    ['night-blue', 'dark', 'light'],
    ['sepia', 'light', 'dark'],
    ['system', 'auto', 'dark'],
  ] as const) {
    await writePreferences(library, { theme });
    await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith(scheme));
    if (!isIos) await waitFor(() => expect(navigationBar.style).toBe(buttons));
  }
});

test('a screen reader is offered what a swipe does', async () => {
  const library = await launchApp();
  await addItem(library, { title: 'Basil' });
  await openLibraryTab();
  const row = await screen.findByRole('button', { name: /Basil/ });
  expect(row.props.accessibilityActions).toMatchObject([{ label: 'Favourite' }, { label: 'Archive' }]);
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Archive' } });
  await expectItems(library, [{ archived: 1, favorite: 0 }]);
});

test('a sheet that opens under a keyboard rises above it', async () => {
  await launchApp();
  const moveKeyboard = (change: string) =>
    act(() =>
      DeviceEventEmitter.emit(`keyboard${isIos ? 'Will' : 'Did'}${change}`, {
        endCoordinates: { height: 300, screenY: 500 },
      }),
    );
  function paddingsAround(view = screen.getByLabelText('Web address')): unknown[] {
    return [
      StyleSheet.flatten(view.props.style)?.paddingBottom,
      ...(view.parent ? paddingsAround(view.parent) : []),
    ];
  }
  await moveKeyboard('Show');
  await press('Paste link');
  await waitFor(() => expect(paddingsAround()).toContain(300));
  await moveKeyboard('Hide');
  expect(paddingsAround()).not.toContain(300);
});

test('right-to-left text starts at the right, though the layout runs the other way', async () => {
  const library = await launchApp();
  for (const title of ['“12 בזיליקום basil”', 'Basil, or ريحان']) await addItem(library, { title });
  expect(await screen.findByText(/בזיליקום/)).toHaveStyle({ textAlign: 'right' });
  expect(await screen.findByText(/ريحان/)).not.toHaveStyle({ textAlign: 'right' });
});

test('a field keeps what was typed until its new value arrives, as it does late in a sheet', async () => {
  const { rerender } = await render(<TextField label="Title" value="Basil" />);
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Basils');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Basils');
  for (const value of ['Basils', 'Basil']) {
    await rerender(<TextField label="Title" value={value} />);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(value);
  }
});
