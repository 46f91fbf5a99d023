import { getEffectiveness } from '../../catalog/index.ts';
import { pickOwnedVillainTeam, pickVillainTeam } from '../index.ts';
import { buildCreature, catalog } from './fixtures.ts';

function buildSlots(...slots: string[][]) {
  return slots.map(options => options.map(speciesId => ({ speciesId, form: 'normal' })));
}

const slots = buildSlots(
  ['snorlax'],
  ['gyarados', 'pelipper'],
  ['dragonite', 'garchomp', 'flygon'],
);

it('picks a charged move that is super effective against every option of its slot', () => {
  const multipliers = pickVillainTeam(catalog, slots).flatMap(({ charged }, index) =>
    slots[index].map(option =>
      getEffectiveness(catalog.findMove(charged)!.type, catalog.findSpecies(option)!.types),
    ),
  );
  expect(Math.min(...multipliers)).toBeGreaterThan(1);
});

it('picks three distinct species for three equal slots', () => {
  const team = pickVillainTeam(catalog, buildSlots(['snorlax'], ['snorlax'], ['snorlax']));
  expect(new Set(team.map(counter => counter.speciesId)).size).toBe(3);
});

it('picks no Mega', () => {
  expect(
    pickVillainTeam(catalog, slots).filter(counter => catalog.findSpecies(counter)?.mega),
  ).toEqual([]);
});

it("assigns each of the player's creatures to the slot that it counters", () => {
  const creatures = ['mamoswine', 'pidgey', 'electivire', 'machamp'].map(id => buildCreature(id));
  const team = pickOwnedVillainTeam(catalog, slots, creatures);
  expect(team.map(pick => pick.creatureId)).toEqual(['machamp', 'electivire', 'mamoswine']);
});

it('fills only the first slot from a collection of one', () => {
  expect(pickOwnedVillainTeam(catalog, slots, [buildCreature('machamp')])).toHaveLength(1);
});

it('rejects a slot without options', () => {
  expect(() => pickVillainTeam(catalog, buildSlots(['snorlax'], []))).toThrow(/slots\[1\]/);
});
