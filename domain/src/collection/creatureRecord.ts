import type { Creature } from './creature.ts';
import {
  createCreatureValues,
  hasUnknownStats,
  type CreatureValues,
  type PartialCreatureValues,
} from './creatureValues.ts';

/** `needsDetails: true` records a field that a scan could not read; unknown stats always set it. */
export type CreatureChanges = Partial<CreatureValues & Pick<Creature, 'needsDetails'>>;

/** Returns an instant after `previousUpdatedAt`, so an edit wins even when the clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: string, nowMs: number): string {
  return new Date(Math.max(nowMs, Date.parse(previousUpdatedAt) + 1)).toISOString();
}

export function createCreature(
  values: PartialCreatureValues & CreatureChanges,
  id: string,
  nowMs: number,
): Creature {
  const completeValues = createCreatureValues(values);
  const createdAt = new Date(nowMs).toISOString();
  return {
    id,
    ...completeValues,
    needsDetails: values.needsDetails === true || hasUnknownStats(completeValues),
    createdAt,
    updatedAt: createdAt,
  };
}

/**
 * Applies `changes` and advances `updatedAt`. A `needsDetails` flag that only an unread caught date
 * explains stays until the date is set or `changes.needsDetails` is false.
 */
export function updateCreature(
  creature: Creature,
  changes: CreatureChanges,
  nowMs: number,
): Creature {
  const values = createCreatureValues({ ...creature, ...changes });
  const hasUnreadDate =
    creature.needsDetails && !hasUnknownStats(creature) && values.caughtDate === null;
  return {
    id: creature.id,
    ...values,
    needsDetails: (changes.needsDetails ?? hasUnreadDate) || hasUnknownStats(values),
    createdAt: creature.createdAt,
    updatedAt: getNextUpdatedAt(creature.updatedAt, nowMs),
  };
}
