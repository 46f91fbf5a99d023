import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../../domain/src/events/__tests__/buildEvent';
import { buildCopies, buildCreature } from '../../../../domain/src/raids/__tests__/fixtures';
import { advanceTime } from '../../../__tests__/support/interactions';
import { NOW_MS, renderRaids } from './renderRaids';

const EVOLUTION_TEXT = 'Evolve your 91% Treecko to get Frenzy Plant';
const treecko = buildCreature('treecko', { ivAtk: 15, ivDef: 13, ivSta: 13 });
const treeckoDay = buildEvent({
  name: { en: 'Treecko Day' },
  startUtc: '2027-01-16T14:00:00.000Z',
  endUtc: '2027-01-16T17:00:00.000Z',
  featured: [
    {
      speciesId: 'treecko',
      form: 'normal',
      shinyAvailable: true,
      note: null,
      exclusiveMove: 'frenzy_plant',
    },
  ],
});

async function openBrief() {
  fireEvent.press(screen.getAllByRole('button', { name: /Weekly Brief/ })[0]);
  // The bosses load in the first interval, and the suggestions are computed in the second.
  await advanceTime(100);
  await advanceTime(100);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

test('a featured creature shows the saved copies and the best one', async () => {
  const creatures = [treecko, ...buildCopies(3, 'treecko', { ivAtk: 0 })];
  await renderRaids({ events: [treeckoDay], creatures });

  fireEvent.press((await screen.findAllByText('Treecko Day'))[0]);

  expect(await screen.findByText('4 saved · best 91%')).toBeOnTheScreen();
});

test('the Weekly Brief suggests an evolution for an exclusive move', async () => {
  await renderRaids({ events: [treeckoDay], creatures: [treecko] });

  await openBrief();

  expect(screen.getByText(EVOLUTION_TEXT)).toBeOnTheScreen();
});

test('the Weekly Brief suggests nothing for an event that has ended', async () => {
  jest.setSystemTime(Date.parse('2027-01-16T17:00:00Z'));
  await renderRaids({ bosses: [], events: [treeckoDay], creatures: [treecko] });

  await openBrief();

  expect(screen.queryByText('For you')).toBeNull();
});

test('a team suggestion opens its boss', async () => {
  await renderRaids({ creatures: buildCopies(6, 'mamoswine') });
  await openBrief();

  fireEvent.press(screen.getByText('You have a team for Rayquaza'));

  expect(await screen.findByText('From your collection')).toBeOnTheScreen();
});
