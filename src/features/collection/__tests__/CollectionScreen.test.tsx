import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { renderApp } from '../../../__tests__/support/renderApp';
import { pressControl, renderCollection, typeText } from './renderCollection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('quick filters combine', async () => {
  await renderCollection([
    { status: ['shiny'] },
    { status: ['lucky'] },
    { status: ['shiny', 'lucky'] },
  ]);

  await pressControl('checkbox', 'Shiny');
  await pressControl('checkbox', 'Lucky');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('typing a search does not render the quick filters', async () => {
  await renderCollection([{}]);
  const getChipProps = () => screen.getByRole('checkbox', { name: 'Shiny' }).props;
  const chipProps = getChipProps();

  typeText('Search 1 creature', 'char');

  expect(getChipProps()).toBe(chipProps);
});

test('Select all takes only the creatures that match the filters', async () => {
  await renderCollection([{ status: ['shiny'] }, {}]);
  await pressControl('checkbox', 'Shiny');
  await pressControl('button', 'Select');

  await pressControl('button', 'Select all');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('sorting by date caught shows the dates', async () => {
  await renderCollection([{ caughtDate: '2024-05-01' }]);

  await pressControl('button', 'Sort');
  await pressControl('radio', 'Date caught');

  expect(screen.getByText('CP 2,889 · May 1, 2024')).toBeOnTheScreen();
});

test('a creature just under a league cap shows its rank', async () => {
  await renderCollection([{ speciesId: 'azumarill', level: 45.5, ivAtk: 0 }]);

  expect(screen.getByText('CP 1,499 · Great League #1')).toBeOnTheScreen();
});

test('a collection that cannot be read does not look empty', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const storage = createMemoryStorage(new Map([['collection:v99:record', '{}']]));
  await renderApp({ storage });

  await pressControl('tab', 'My Collection');

  expect(screen.getByText('Couldn’t open your collection')).toBeOnTheScreen();
});
