import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCreature } from '../../../../domain/src/raids/__tests__/fixtures';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { refreshAccount } from '../../../api';
import { endSession } from '../../../store/session';
import { buildRankedBoss, NOW_MS, openBoss, renderRaids } from './renderRaids';

const UNLOCK_LABEL = 'See all 30 with Dexday Plus';
const listShareLabels = () =>
  screen.getAllByLabelText(/of the best counter/).map(bar => bar.props['aria-label']);
const countShareBars = () => listShareLabels().length;

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

test('a new entitlement unlocks the open list', async () => {
  const { server, services } = await renderRaids();
  await openBoss('Rayquaza');

  server.plusExpiresAt = '2028-01-01T00:00:00.000Z';
  await act(() => refreshAccount(services));
  await advanceTime(100);

  expect(countShareBars()).toBe(30);
});

test('a lapse locks the cached list while offline', async () => {
  const { device } = await renderRaids({ plusExpiresAt: '2027-01-16T12:01:00.000Z' });
  await openBoss('Rayquaza');
  expect(countShareBars()).toBe(30);

  act(() => device.setState({ isOnline: false }));
  await advanceTime(60_000);

  expect(countShareBars()).toBe(6);
});

test('signing out locks the cached list while offline', async () => {
  const { device, services } = await renderRaids({ plusExpiresAt: '2028-01-01T00:00:00.000Z' });
  await openBoss('Rayquaza');

  act(() => device.setState({ isOnline: false }));
  await act(() => endSession(services));

  expect(screen.getByText(UNLOCK_LABEL)).toBeOnTheScreen();
});

test('a pick with unknown moves is labelled an estimate', async () => {
  await renderRaids({ creatures: [buildCreature('glaceon')] });
  await openBoss('Rayquaza');

  expect(await screen.findByText('Estimate')).toBeOnTheScreen();
});

test('a low-level pick gets a power-up suggestion', async () => {
  await renderRaids({ creatures: [buildCreature('glaceon', { level: 20 })] });
  await openBoss('Rayquaza');

  expect(await screen.findByText('Power up Glaceon to level 40')).toBeOnTheScreen();
});

test('a top counter that the player has is marked', async () => {
  await renderRaids({ creatures: [buildCreature('kyurem', { form: 'white' })] });
  await openBoss('Rayquaza');

  expect(screen.getAllByText('Yours')).toHaveLength(1);
});

test('Copy search copies the search for the team', async () => {
  const { device } = await renderRaids({ creatures: [buildCreature('glaceon')] });
  await openBoss('Rayquaza');
  await screen.findByText('Estimate');

  fireEvent.press(screen.getAllByText('Copy search')[0]);

  expect(device.getState().clipboardText).toBe('471');
});

test('a Max Battle explains why an untagged collection has no picks', async () => {
  const bosses = [buildRankedBoss('snorlax', 'gigantamax')];
  await renderRaids({ bosses, creatures: [buildCreature('machamp')] });
  await openBoss('Snorlax');

  expect(await screen.findByText(/Only Dynamax and Gigantamax/)).toBeOnTheScreen();
});

test('a boss that the catalog lacks opens with a notice', async () => {
  await renderRaids({ bosses: [{ ...buildRankedBoss('rayquaza', '5'), speciesId: 'missingno' }] });

  fireEvent.press(screen.getByRole('tab', { name: 'Raids' }));
  fireEvent.press(await screen.findByText('Missingno'));

  expect(await screen.findByText(/doesn’t have this boss’s stats/)).toBeOnTheScreen();
});

test('the phone ranks the counters for another weather when the server takes 2 s', async () => {
  const { server } = await renderRaids();
  await openBoss('Rayquaza');
  const defaultShares = listShareLabels();
  server.isHanging = true;

  await pressButton('No weather');
  fireEvent.press(await screen.findByRole('radio', { name: /Windy/ }));
  await advanceTime(2100);

  expect(listShareLabels()).not.toEqual(defaultShares);
});
