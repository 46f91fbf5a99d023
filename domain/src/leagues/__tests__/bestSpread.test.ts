import { findBestSpread, getLeagueRank } from '../leagueRank.ts';

const AZUMARILL = { baseAtk: 112, baseDef: 152, baseSta: 225 };

test('the best Great League Azumarill is 0/15/15 at level 45.5', () => {
  expect(findBestSpread({ baseStats: AZUMARILL, cpCap: 1500, levelCap: 50 })).toEqual({
    ivs: { ivAtk: 0, ivDef: 15, ivSta: 15 },
    level: 45.5,
    cp: 1499,
  });
});

test.each([1500, 2500, null])('the best spread for the CP cap %s has rank 1', cpCap => {
  const input = { baseStats: { baseAtk: 263, baseDef: 198, baseSta: 209 }, cpCap, levelCap: 50 };

  expect(getLeagueRank({ ...input, ivs: findBestSpread(input).ivs }).rank).toBe(1);
});
