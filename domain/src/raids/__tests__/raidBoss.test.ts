import { getCatchEncounter, getRoomCapacity, isBossActive } from '../index.ts';
import { buildBoss, catalog, gigantamaxCharizard, rayquaza } from './fixtures.ts';

describe('getCatchEncounter', () => {
  it('gives Pikachu 493-536, and 616-670 when boosted', () => {
    expect(getCatchEncounter(catalog, buildBoss('pikachu', '1'))).toMatchObject({
      cpRange: { min: 493, max: 536 },
      boostedCpRange: { min: 616, max: 670 },
    });
  });

  it('uses an IV floor of 6 for a shadow boss', () => {
    const encounter = getCatchEncounter(catalog, buildBoss('mewtwo', '5', { shadow: true }));
    expect(encounter?.cpRange).toEqual({ min: 2220, max: 2387 });
  });

  it('yields the base form of a Mega', () => {
    const encounter = getCatchEncounter(catalog, buildBoss('falinks', 'mega', { form: 'mega' }));
    expect(encounter?.cpRange).toEqual({ min: 1278, max: 1347 });
  });

  it('has no boosted range in a Max Battle', () => {
    expect(getCatchEncounter(catalog, gigantamaxCharizard)?.boostedCpRange).toBeNull();
  });

  it('returns undefined for a species outside the catalog', () => {
    expect(getCatchEncounter(catalog, buildBoss('missingno', '1'))).toBeUndefined();
  });
});

describe('isBossActive', () => {
  it('includes activeFrom', () => {
    expect(isBossActive(rayquaza, Date.parse(rayquaza.activeFrom))).toBe(true);
  });

  it('excludes activeTo', () => {
    expect(isBossActive(rayquaza, Date.parse(rayquaza.activeTo))).toBe(false);
  });
});

it.each([
  ['5', 10],
  ['max_3', 4],
  ['max', 4],
  ['gigantamax', 10],
] as const)('gives a room of tier %s a capacity of %i', (tier, expectedCapacity) => {
  expect(getRoomCapacity(tier)).toBe(expectedCapacity);
});
