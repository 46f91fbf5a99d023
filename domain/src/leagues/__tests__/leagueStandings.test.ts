import {
  createCreatureValues,
  listLeagueStandings,
  PERFECT_IVS,
  type CreatureValues,
} from '../../index.ts';
import { catalog, createIvs } from '../../stats/__tests__/arbitraries.ts';

function listStandings(speciesId: string, values: Partial<CreatureValues>) {
  return listLeagueStandings(
    catalog,
    createCreatureValues({ speciesId, form: 'normal', ...values }),
  );
}

it('lists the creature, then each evolution', () => {
  const speciesIds = listStandings('ralts', PERFECT_IVS).map(({ species }) => species.id);
  expect(speciesIds).toEqual(['ralts', 'kirlia', 'gardevoir', 'gallade']);
});

it('lists nothing while an IV is unknown', () => {
  expect(listStandings('ralts', { ivAtk: 15, ivDef: 15 })).toEqual([]);
});

it('adds evolution candy to the power-up cost', () => {
  const [, , gardevoir] = listStandings('ralts', { ...createIvs(14, 15, 11), level: 20 });
  expect(gardevoir.standings[1]).toMatchObject({
    rank: 2135,
    cost: { stardust: 60_500, candy: 179 },
  });
});

it('discounts the evolution candy of a purified creature', () => {
  const values = { ...createIvs(13, 15, 14), level: 25, status: ['purified' as const] };
  const [, , staraptor] = listStandings('starly', values);
  expect(staraptor.standings[1].cost).toEqual({ stardust: 64_800, candy: 176, candyXl: 0 });
});

it('marks an evolution that would exceed the cap', () => {
  const greatLeague = listStandings('charmander', { ...PERFECT_IVS, level: 30 }).map(
    ({ standings }) => standings[0].isOverCap,
  );
  expect(greatLeague).toEqual([false, false, true]);
});

it('judges the cap by CP when the level is unknown', () => {
  const [{ standings }] = listStandings('charizard', { ...PERFECT_IVS, cp: 2000 });
  expect(standings.map(({ isOverCap }) => isOverCap)).toEqual([true, false, false]);
});

it('takes the buddy to level 51 at the cost of level 50', () => {
  const [{ standings }] = listStandings('mewtwo', { ...PERFECT_IVS, level: 40, isBuddy: true });
  expect(standings[2]).toMatchObject({ level: 51, cost: { stardust: 250_000, candyXl: 296 } });
});

it('ranks Alolan Raticate 1/7/14 at 262 even with Return', () => {
  const [{ standings }] = listStandings('raticate', {
    ...createIvs(1, 7, 14),
    form: 'alola',
    status: ['purified'],
    charged: ['return'],
  });
  expect(standings[0].rank).toBe(262);
});
