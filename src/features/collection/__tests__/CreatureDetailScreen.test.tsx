import { screen } from '@testing-library/react-native';
import { pressControl, renderDetail } from './renderCollection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the buddy shows its boosted stats', async () => {
  await renderDetail([{}]);

  await pressControl('switch', /Best Buddy/);

  expect(screen.getByText(/^Level 41 · CP 2,926/)).toBeOnTheScreen();
});

test('purifying ends shadow status and removes Frustration', async () => {
  const { listCreatures } = await renderDetail([{ status: ['shadow'], charged: ['frustration'] }]);

  await pressControl('switch', 'Purified');

  expect(listCreatures()).toMatchObject([{ status: ['purified'], charged: [] }]);
});

test('a purified creature is offered Return', async () => {
  const { listCreatures } = await renderDetail([{ status: ['purified'] }]);

  await pressControl('switch', 'Knows Return');

  expect(listCreatures()).toMatchObject([{ charged: ['return'] }]);
});

test('each Mega form has its own Mega Level', async () => {
  const megaX = { kind: 'mega_x', megaLevel: 1, screenshotUri: null };
  const { listCreatures } = await renderDetail([{ megaForms: [megaX] }]);

  await pressControl('tab', 'Mega Y');
  await pressControl('radio', '3: Max Level');

  expect(listCreatures()[0].megaForms).toMatchObject([megaX, { kind: 'mega_y', megaLevel: 3 }]);
});

test('Kyogre has a Primal tab', async () => {
  await renderDetail([{ speciesId: 'kyogre' }]);

  expect(screen.getByRole('tab', { name: 'Primal' })).toBeOnTheScreen();
});

test('a creature above two league caps says so for both', async () => {
  await renderDetail([{}]);

  expect(screen.getAllByText('Over the cap')).toHaveLength(2);
});

test('an evolution shows its level, CP and cost', async () => {
  await renderDetail([{ speciesId: 'marill', level: 45.5, ivAtk: 0 }]);

  expect(screen.getByText('1,499 at 45.5 25 candy')).toBeOnTheScreen();
});

test('a creature whose species and move the catalog lacks opens', async () => {
  await renderDetail([{ speciesId: 'new_species', fast: 'new_move' }]);

  expect(screen.getByText('New Move')).toBeOnTheScreen();
});
