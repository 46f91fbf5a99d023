import fc from 'fast-check';
import {
  calculateCp,
  calculateHp,
  getCpMultiplier,
  getLeagueRank,
  IV_SPREAD_COUNT,
  listLevels,
  PERFECT_IVS,
  type Ivs,
  type LeagueRankInput,
} from '../../index.ts';
import {
  anyIvs,
  anySpecies,
  createIvs,
  getSpecies,
  PROPERTY_OPTIONS,
} from '../../stats/__tests__/arbitraries.ts';
import vectors from './rankVectors.json';

function rankByBruteForce({ baseStats, ivs, cpCap, levelCap }: LeagueRankInput): number {
  const levels = listLevels(levelCap).reverse();
  const getProduct = (spread: Ivs) => {
    const level = levels.find(
      candidate => calculateCp(baseStats, spread, candidate) <= (cpCap ?? Infinity),
    )!;
    const attack = baseStats.baseAtk + spread.ivAtk;
    const defense = baseStats.baseDef + spread.ivDef;
    return attack * defense * calculateHp(baseStats, spread, level) * getCpMultiplier(level) ** 2;
  };
  const product = getProduct(ivs);
  const spreads = Array.from({ length: IV_SPREAD_COUNT }, (_, index) =>
    createIvs(Math.floor(index / 256), Math.floor(index / 16) % 16, index % 16),
  );
  return 1 + spreads.filter(spread => getProduct(spread) > product).length;
}

it('matches every reference vector', () => {
  const actualRanks = vectors.rows.map(
    ([baseAtk, baseDef, baseSta, ivAtk, ivDef, ivSta, cpCap, levelCap]) =>
      getLeagueRank({
        baseStats: { baseAtk, baseDef, baseSta },
        ivs: { ivAtk, ivDef, ivSta },
        cpCap,
        levelCap,
      }),
  );
  const expectedRanks = vectors.rows
    .map(row => row.slice(8))
    .map(([level, cp, rank, lastRank]) => ({ rank, level, cp, isTied: lastRank !== rank }));
  expect(actualRanks).toEqual(expectedRanks);
});

it('agrees with a brute-force ranking', () => {
  const anyInput = fc.record({
    baseStats: anySpecies,
    ivs: anyIvs,
    cpCap: fc.constantFrom(500, 1500, 2500, null),
    levelCap: fc.constantFrom(40, 50, 51),
  });
  const property = fc.property(anyInput, input => {
    expect(getLeagueRank(input).rank).toBe(rankByBruteForce(input));
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 15 });
});

it('ranks perfect IVs first without a CP cap', () => {
  const property = fc.property(anySpecies, baseStats => {
    expect(getLeagueRank({ baseStats, ivs: PERFECT_IVS, cpCap: null, levelCap: 50 }).rank).toBe(1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('rejects a CP cap that level 1 exceeds', () => {
  const input = { baseStats: getSpecies('mewtwo'), ivs: PERFECT_IVS, cpCap: 10, levelCap: 50 };
  expect(() => getLeagueRank(input)).toThrow(RangeError);
});

describe('publicly disputed ranks', () => {
  const swellow = { baseStats: getSpecies('swellow'), ivs: createIvs(15, 15, 14), cpCap: 2500 };

  it('ties Swellow 15/15/14 for first in Ultra League at level 50', () => {
    expect(getLeagueRank({ ...swellow, levelCap: 50 })).toMatchObject({ rank: 1, isTied: true });
  });

  it('ranks Swellow 15/15/14 third in Ultra League at level 51', () => {
    expect(getLeagueRank({ ...swellow, levelCap: 51 }).rank).toBe(3);
  });

  it.each([
    [createIvs(2, 15, 13), 13],
    [createIvs(0, 15, 15), 5],
  ])('ranks Weepinbell %j at %i in Great League', (ivs, rank) => {
    const baseStats = getSpecies('weepinbell');
    expect(getLeagueRank({ baseStats, ivs, cpCap: 1500, levelCap: 50 }).rank).toBe(rank);
  });
});
