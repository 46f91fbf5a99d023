import {
  getEffectiveness,
  listBoostingWeathers,
  listResistances,
  listWeaknesses,
  type CreatureType,
} from '../index.ts';

describe('getEffectiveness', () => {
  it.each<[CreatureType, CreatureType[], number]>([
    ['ice', ['dragon', 'flying'], 2.56],
    ['water', ['fire'], 1.6],
    ['fire', ['grass', 'water'], 1],
    ['fire', ['water'], 0.625],
    ['normal', ['ghost'], 0.390625],
    ['ground', ['flying', 'bug'], 0.244140625],
  ])('multiplies %s damage against %j by %d', (attackType, defenderTypes, expected) => {
    expect(getEffectiveness(attackType, defenderTypes)).toBe(expected);
  });
});

it('lists a double weakness before single weaknesses', () => {
  expect(listWeaknesses(['fire', 'flying'])).toEqual([
    { type: 'rock', multiplier: 2.56 },
    { type: 'water', multiplier: 1.6 },
    { type: 'electric', multiplier: 1.6 },
  ]);
});

it('lists the strongest resistance first', () => {
  expect(listResistances(['dark'])).toEqual([
    { type: 'psychic', multiplier: 0.390625 },
    { type: 'ghost', multiplier: 0.625 },
    { type: 'dark', multiplier: 0.625 },
  ]);
});

it('lists the boosting weather of each type', () => {
  expect(listBoostingWeathers(['water', 'ice'])).toEqual(['rainy', 'snow']);
});

it('lists a weather once when it boosts both types', () => {
  expect(listBoostingWeathers(['dragon', 'flying'])).toEqual(['windy']);
});
