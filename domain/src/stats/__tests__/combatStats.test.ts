import fc from 'fast-check';
import {
  calculateCp,
  calculateHp,
  calculateIvPercent,
  findLevels,
  PERFECT_IVS,
} from '../../index.ts';
import {
  anyIvs,
  anyLevel,
  anySpecies,
  createIvs,
  getSpecies,
  PROPERTY_OPTIONS,
} from './arbitraries.ts';
import vectors from './cpVectors.json';

describe('CP and HP', () => {
  it('match every reference vector', () => {
    const actualRows = vectors.rows.map(row => {
      const [baseAtk, baseDef, baseSta, ivAtk, ivDef, ivSta, level] = row;
      const input = [{ baseAtk, baseDef, baseSta }, { ivAtk, ivDef, ivSta }, level] as const;
      return [...row.slice(0, 7), calculateCp(...input), calculateHp(...input)];
    });
    expect(actualRows).toEqual(vectors.rows);
  });

  it('never fall when the level rises', () => {
    const property = fc.property(anySpecies, anyIvs, anyLevel, (species, ivs, level) => {
      for (const calculate of [calculateCp, calculateHp]) {
        expect(calculate(species, ivs, level + 0.5)).toBeGreaterThanOrEqual(
          calculate(species, ivs, level),
        );
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reject a level between two steps', () => {
    expect(() => calculateCp(getSpecies('eevee'), PERFECT_IVS, 20.25)).toThrow(RangeError);
  });
});

it('rounds the IV percentage to 0.1', () => {
  expect(calculateIvPercent(createIvs(14, 15, 15))).toBe(97.8);
});

describe('findLevels', () => {
  it('includes the level that produced the CP and HP', () => {
    const property = fc.property(anySpecies, anyIvs, anyLevel, (species, ivs, level) => {
      const cp = calculateCp(species, ivs, level);
      const hp = calculateHp(species, ivs, level);
      expect(findLevels(species, ivs, { cp, hp })).toContain(level);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns every level that fits when only the HP is known', () => {
    expect(findLevels(getSpecies('charizard'), PERFECT_IVS, { hp: 158 })).toEqual([39.5, 40]);
  });

  it('tells Alolan Meowth from the default form by CP', () => {
    expect(findLevels(getSpecies('meowth', 'alola'), PERFECT_IVS, { cp: 455 })).toEqual([20]);
    expect(findLevels(getSpecies('meowth'), PERFECT_IVS, { cp: 455 })).toEqual([]);
  });
});
