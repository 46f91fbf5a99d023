import { randomUUID } from 'node:crypto';
import { createCreature } from '../../../../domain/src';

export function buildCreature(fields = {}) {
  const values = { speciesId: 'pikachu', form: 'normal', cp: 500 };
  return { ...createCreature(values, randomUUID(), Date.parse('2026-01-01T00:00:00Z')), ...fields };
}
