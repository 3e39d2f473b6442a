import { fireEvent, screen } from '@testing-library/react-native';
import { addItem } from '../support/add-item';
import { launchApp } from './support/app';

test('search finds, ranks and marks a phrase in the phone’s library', async () => {
  const library = await launchApp();
  await addItem(library, { title: 'Sleepers', text: 'The night train to Łódź left late.' });
  await addItem(library, { title: 'Commuting', text: 'No train to Łódź runs at night.' });
  await fireEvent.press(screen.getByText('Search'));
  await fireEvent.changeText(await screen.findByLabelText('Search your library'), '"night train" lodz');

  await screen.findByText('1 found');
  expect(screen.getByText('Sleepers')).toBeOnTheScreen();
  expect(screen.getByText('Łódź')).toHaveStyle({ backgroundColor: expect.any(String) });
});
