import { isCounterOwned } from '../index.ts';
import { buildCounter, buildCreature, catalog } from './fixtures.ts';

it('marks a counter that the player has at any level', () => {
  const creatures = [buildCreature('mamoswine', { level: 5 })];
  expect(isCounterOwned(catalog, creatures, buildCounter('mamoswine'))).toBe(true);
});

it('does not mark a shadow counter for a plain copy', () => {
  const counter = buildCounter('mamoswine', { shadow: true });
  expect(isCounterOwned(catalog, [buildCreature('mamoswine')], counter)).toBe(false);
});

it.each([
  ['mega_y', true],
  ['mega_x', false],
])('with Mega Y evolved, reports %s as owned: %s', (form, isExpected) => {
  const mewtwo = buildCreature('mewtwo', {
    megaForms: [{ kind: 'mega_y', megaLevel: 1, screenshotUri: null }],
  });
  expect(isCounterOwned(catalog, [mewtwo], buildCounter('mewtwo', { form }))).toBe(isExpected);
});

it('does not mark a Gigantamax attacker for a Dynamax copy', () => {
  const counter = buildCounter('inteleon', {
    maxBattle: { role: 'attacker', gigantamax: true, moveType: 'water' },
  });
  expect(
    isCounterOwned(catalog, [buildCreature('inteleon', { status: ['dynamax'] })], counter),
  ).toBe(false);
});
