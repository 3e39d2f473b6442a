import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readAllItems } from '../../tools/node/read-back';
import { addItem } from '../support/add-item';
import { BASIL, serveArticles } from '../support/articles';
import { zipOf } from '../support/importing';
import { type Site, startSite } from '../support/site';
import { setConnection } from './native/ExpoNetwork';
import { documentPicker } from './native/RNDocumentPicker';
import { launchApp } from './support/app';
import { fileElsewhere, filesIn, folders } from './support/phone';

let site: Site;
beforeEach(async () => serveArticles((site = await startSite())));
afterEach(() => site.close());

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('imports a Pocket zip, keeps no copy of it, and fetches its links only on Wi-Fi', async () => {
  const url = site.url(BASIL.path);
  const quote = BASIL.paragraphs[0]!;
  const zip = zipOf({
    'part_000000.csv': `title,url,time_added,tags,status\nGrowing Bas,${url},1700000000,café|herbs,unread`,
    'annotations/part_000000.json': [{ url, highlights: [{ quote }] }],
    'collections/garden.json': { title: 'Garden', items: [{ url, note: 'Sow in May' }] },
  });
  documentPicker.picks = [fileElsewhere('pocket.zip', zip)];
  setConnection('CELLULAR');
  const library = await launchApp();

  await press('Import from another app');
  await press('Choose a file');
  await press('Wi-Fi only', 'switch');
  await press('Import 1 link');
  await press('Allow');
  await screen.findByText('Waiting for Wi-Fi · 1 link to go');
  expect(site.requests).toEqual([]);
  expect(filesIn(folders.app).join()).not.toContain('pocket.zip');

  await act(() => setConnection('WIFI'));
  await waitFor(async () =>
    expect(await readAllItems(library)).toMatchObject([
      {
        title: BASIL.title,
        tags: expect.arrayContaining(['café', 'herbs']),
        folders: [{ name: 'Garden' }],
        notes: ['Sow in May'],
      },
    ]),
  );
  expect(await library.db.selectFrom('highlights').selectAll().execute()).toMatchObject([
    { text: quote, startOffset: expect.any(Number) },
  ]);
});

test('exports a CSV to the place that the owner picks, and keeps no copy of it', async () => {
  await addItem(await launchApp(), { title: 'Café', createdAt: 1e12 });
  await fireEvent.press(screen.getByText('Settings'));
  await press('Export');
  await press(/^Spreadsheet/);
  await screen.findByText('Exported 1 item');

  const [saved] = filesIn(folders.elsewhere);
  expect(readFileSync(saved!, 'utf8')).toContain(
    '"Café","","article","","","2001-09-09T01:46:40.000Z","false"',
  );
  expect(filesIn(folders.app).join()).not.toContain('.csv');
});
