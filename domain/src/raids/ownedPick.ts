import type { Catalog } from '../catalog/createCatalog.ts';
import {
  listAssumedFields,
  type AssumedField,
  type OwnedCombatant,
} from './engine/ownedCombatant.ts';
import type { Rating } from './engine/scorer.ts';
import type { MaxBattleRole, RankedCounter } from './raidBoss.ts';
import { toRankedCounter } from './rankCounters.ts';

/** One of the player's creatures as a counter. `form` is a Mega form when it should Mega Evolve. */
export interface OwnedPick extends RankedCounter {
  creatureId: string;
  /** The score divided by that of the catalog's best counter. It can exceed 1. */
  shareOfBest: number;
  /** The unknown fields that the score assumes. */
  assumedFields: AssumedField[];
  isEstimate: boolean;
}

export function toOwnedPick(
  catalog: Catalog,
  rating: Rating<OwnedCombatant>,
  role: MaxBattleRole | null,
  bestRating: Rating | undefined,
): OwnedPick {
  const assumedFields = listAssumedFields(catalog, rating.combatant);
  return {
    ...toRankedCounter(rating, role),
    creatureId: rating.combatant.creature.id,
    shareOfBest: rating.score / (bestRating ?? rating).score,
    assumedFields,
    isEstimate: assumedFields.length > 0,
  };
}
