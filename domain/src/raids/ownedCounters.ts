import type { Catalog } from '../catalog/createCatalog.ts';
import type { Creature } from '../collection/creature.ts';
import {
  listOwnedCombatants,
  listOwnedMaxCombatants,
  listOwnedMegaCombatants,
} from './engine/ownedCombatant.ts';
import type { RankedCounter } from './raidBoss.ts';

/**
 * Returns whether `creatures` holds a copy of `counter` with any level and moves. A shadow, a
 * Mega, a Dynamax and a Gigantamax counter each need a copy of that kind.
 */
export function isCounterOwned(
  catalog: Catalog,
  creatures: readonly Creature[],
  counter: RankedCounter,
): boolean {
  const { speciesId, form, shadow, maxBattle } = counter;
  const copies = creatures.filter(creature => creature.speciesId === speciesId);
  const combatants = maxBattle
    ? listOwnedMaxCombatants(catalog, copies).filter(
        ({ gigantamax }) => maxBattle.role === 'tank' || gigantamax === maxBattle.gigantamax,
      )
    : [...listOwnedCombatants(catalog, copies), ...listOwnedMegaCombatants(catalog, copies)];
  return combatants.some(
    combatant => combatant.species.form === form && combatant.shadow === shadow,
  );
}

/** Returns the entries of `counters` that the player owns, with one pass over `creatures`. */
export function listOwnedCounters<Counter extends RankedCounter>(
  catalog: Catalog,
  creatures: readonly Creature[],
  counters: readonly Counter[],
): Counter[] {
  const speciesIds = new Set(counters.map(counter => counter.speciesId));
  const candidates = creatures.filter(creature => speciesIds.has(creature.speciesId));
  return counters.filter(counter => isCounterOwned(catalog, candidates, counter));
}
