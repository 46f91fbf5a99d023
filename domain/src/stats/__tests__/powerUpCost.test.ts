import fc from 'fast-check';
import { calculatePowerUpCost, type CreatureStatus } from '../../index.ts';
import { anyLevel, PROPERTY_OPTIONS } from './arbitraries.ts';

function getCost(fromLevel: number, toLevel: number, status: CreatureStatus[] = []) {
  return calculatePowerUpCost({ speciesId: 'eevee', status }, fromLevel, toLevel);
}

it('charges 270,000 stardust and 304 candy from level 1 to 40', () => {
  expect(getCost(1, 40)).toEqual({ stardust: 270_000, candy: 304, candyXl: 0 });
});

it('charges 250,000 stardust and 296 Candy XL from level 40 to 50', () => {
  expect(getCost(40, 50)).toEqual({ stardust: 250_000, candy: 0, candyXl: 296 });
});

it.each([
  [['shadow'], 7200, 8],
  [['purified'], 5400, 6],
  [['lucky'], 3000, 6],
  [['purified', 'lucky'], 2700, 6],
] as [CreatureStatus[], number, number][])('scales a step for %j', (status, stardust, candy) => {
  expect(getCost(31, 31.5, status)).toEqual({ stardust, candy, candyXl: 0 });
});

it('uses the candy table of Eternatus', () => {
  expect(calculatePowerUpCost({ speciesId: 'eternatus', status: [] }, 39.5, 40.5)).toEqual({
    stardust: 20_000,
    candy: 890,
    candyXl: 100,
  });
});

it('charges nothing for a lower target level', () => {
  expect(getCost(30, 20)).toEqual({ stardust: 0, candy: 0, candyXl: 0 });
});

it('charges the same stardust in two stages as in one', () => {
  const property = fc.property(anyLevel, level => {
    expect(getCost(1, level).stardust + getCost(level, 51).stardust).toBe(520_000);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
