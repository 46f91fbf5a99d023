import {
  createCreatureValues,
  fillDerivedStats,
  hasCpMismatch,
  PERFECT_IVS,
  type CreatureValues,
} from '../../index.ts';
import { getSpecies } from '../../stats/__tests__/arbitraries.ts';

const charizard = getSpecies('charizard');
const createValues = (values: Partial<CreatureValues>) =>
  createCreatureValues({ speciesId: 'charizard', form: 'normal', ...values });

describe('fillDerivedStats', () => {
  const fill = (values: Partial<CreatureValues>) =>
    fillDerivedStats(charizard, createValues(values));

  it('fills CP and HP from the level and IVs', () => {
    expect(fill({ ...PERFECT_IVS, level: 40 })).toMatchObject({ cp: 2889, hp: 158 });
  });

  it('fills the level and HP from the CP and IVs', () => {
    expect(fill({ ...PERFECT_IVS, cp: 2889 })).toMatchObject({ level: 40, hp: 158 });
  });

  it('leaves the level unknown when several fit', () => {
    expect(fill({ ...PERFECT_IVS, hp: 158 })).toMatchObject({ level: null, cp: null });
  });

  it('keeps a CP that disagrees with the level', () => {
    expect(fill({ ...PERFECT_IVS, level: 40, cp: 1000 }).cp).toBe(1000);
  });

  it('never fills IVs', () => {
    expect(fill({ level: 40, cp: 2889, hp: 158 }).ivAtk).toBeNull();
  });
});

describe('hasCpMismatch', () => {
  it.each([
    [2887, true],
    [2888, false],
    [2890, false],
    [2891, true],
  ])('for CP %i against a computed 2889 is %s', (cp, expected) => {
    expect(hasCpMismatch(charizard, createValues({ ...PERFECT_IVS, level: 40, cp }))).toBe(
      expected,
    );
  });

  it('accepts a CP that some IVs give at the known level', () => {
    expect(hasCpMismatch(charizard, createValues({ level: 40, cp: 2700 }))).toBe(false);
  });

  it('flags a CP that no level gives', () => {
    expect(hasCpMismatch(charizard, createValues({ cp: 5000 }))).toBe(true);
  });
});
