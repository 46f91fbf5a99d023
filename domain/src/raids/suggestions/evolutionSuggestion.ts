import { getSpeciesReference, type Catalog } from '../../catalog/createCatalog.ts';
import { listEvolutions } from '../../catalog/evolutions.ts';
import type { Species, SpeciesReference } from '../../catalog/types.ts';
import type { Creature } from '../../collection/creature.ts';
import { getStatusMoveId } from '../../collection/creatureMoves.ts';
import type { FeaturedEntry, GameEvent } from '../../events/gameEvent.ts';
import { findBestCopy } from './ownedCopies.ts';

/** Evolve `creatureId` into `evolution` during `eventId` to get `moveId`. */
export interface EvolutionSuggestion {
  kind: 'evolve_for_move';
  eventId: string;
  creatureId: string;
  ivPercent: number | null;
  evolution: SpeciesReference;
  moveId: string;
}

function listDescendants(catalog: Catalog, species: Species): Species[] {
  return listEvolutions(catalog, species).map(evolution => evolution.species);
}

/** An event can feature any stage, and the catalog may not list a move that is new to the line. */
function listMoveLearners(catalog: Catalog, featured: Species, moveId: string): Species[] {
  const finalStages = [featured, ...listDescendants(catalog, featured)].filter(
    species => species.evolutions.length === 0,
  );
  const learners = finalStages.filter(({ eliteMoves, fastMoves, chargedMoves }) =>
    [...eliteMoves, ...fastMoves, ...chargedMoves].includes(moveId),
  );
  return learners.length > 0 ? learners : finalStages;
}

function suggestForEntry(
  catalog: Catalog,
  creatures: readonly Creature[],
  eventId: string,
  entry: FeaturedEntry,
): EvolutionSuggestion[] {
  const featured = catalog.findSpecies(entry);
  const moveId = entry.exclusiveMove;
  if (!featured || !moveId) {
    return [];
  }
  const isChargedMove = catalog.findMove(moveId)?.kind !== 'fast';
  return listMoveLearners(catalog, featured, moveId).flatMap(learner => {
    const ancestors = catalog.species.filter(
      species =>
        species.familyId === learner.familyId &&
        listDescendants(catalog, species).includes(learner),
    );
    const best = findBestCopy(
      creatures.filter(
        ({ speciesId, form, charged }) =>
          ancestors.some(species => species.id === speciesId && species.form === form) &&
          // Frustration stays through an evolution and blocks the exclusive charged move.
          !(isChargedMove && charged[0] === getStatusMoveId(featured, 'shadow')),
      ),
    );
    if (!best) {
      return [];
    }
    return {
      kind: 'evolve_for_move',
      eventId,
      creatureId: best.creature.id,
      ivPercent: best.ivPercent,
      evolution: getSpeciesReference(learner),
      moveId,
    };
  });
}

/** Lists at most one suggestion per event, the highest IVs first. */
export function listEvolutionSuggestions(
  catalog: Catalog,
  creatures: readonly Creature[],
  events: readonly GameEvent[],
): EvolutionSuggestion[] {
  const compareIvs = (first: EvolutionSuggestion, second: EvolutionSuggestion) =>
    (second.ivPercent ?? -1) - (first.ivPercent ?? -1);
  return events
    .flatMap(event =>
      event.featured
        .flatMap(entry => suggestForEntry(catalog, creatures, event.id, entry))
        .sort(compareIvs)
        .slice(0, 1),
    )
    .sort(compareIvs);
}
