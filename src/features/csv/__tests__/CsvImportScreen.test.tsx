import { act, screen } from '@testing-library/react-native';
import { getCollectionActions } from '../../../store/collection';
import { pressControl, renderCollection } from '../../collection/__tests__/renderCollection';
import { createPokeGenieCsv } from '../utils/__tests__/csvFixtures';

const FILE = { uri: 'file:///export.csv', name: 'export.csv', byteCount: 500 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderImport(items, pickedDocument, textFiles) {
  const result = await renderCollection(items, { pickedDocument, textFiles });
  await pressControl('button', 'Add');
  await pressControl('button', /Import a CSV/);
  await pressControl('button', 'Choose a file');
  return result;
}

test('a file over 25 MB is refused without being read', async () => {
  // The file has no content, so reading it would give another message.
  await renderImport([{}], { ...FILE, byteCount: 26 * 1024 * 1024 }, {});

  expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
});

test('cancelling while the file is read returns to the start', async () => {
  await renderImport([{}], FILE, { [FILE.uri]: createPokeGenieCsv({}) });

  await pressControl('button', 'Cancel');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('an import does not overwrite an edit that followed the summary', async () => {
  const { services, listCreatures } = await renderImport([{}], FILE, {
    [FILE.uri]: createPokeGenieCsv({}),
  });
  await screen.findByText('Updated');
  await act(() =>
    getCollectionActions(services).saveCreatures([{ ...listCreatures()[0], nickname: 'Blaze' }]),
  );

  await pressControl('button', 'Import 1 creature');

  await screen.findByText(/^Your collection just changed/);
  expect(listCreatures()).toMatchObject([{ nickname: 'Blaze' }]);
});
