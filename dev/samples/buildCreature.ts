import { v4 } from 'uuid';
import {
  createCreature,
  createCreatureValues,
  type Creature,
  fillDerivedStats,
  getBundledCatalog,
  PERFECT_IVS,
} from '../../domain/src';

const CREATED_AT_MS = Date.UTC(2027, 0, 1);

/** Returns a perfect level 40 Charizard with `overrides`. An unset CP and HP follow from the rest. */
export function buildCreature(overrides: Partial<Creature> = {}): Creature {
  const values = createCreatureValues({
    speciesId: 'charizard',
    form: 'normal',
    level: 40,
    ...PERFECT_IVS,
    ...overrides,
  });
  const species = getBundledCatalog().findSpecies(values);
  const filledValues = species ? fillDerivedStats(species, values) : values;
  return createCreature({ ...filledValues, ...overrides }, overrides.id ?? v4(), CREATED_AT_MS);
}
