import type { Catalog } from '../catalog/createCatalog.ts';
import type { Move, Species } from '../catalog/types.ts';
import type { CreatureStatus } from './creature.ts';

export interface MoveOption {
  move: Move;
  source: 'standard' | 'elite' | 'shadow' | 'purified';
}

/** Returns Frustration or Return, or the move that `species` has in their place. */
export function getStatusMoveId(
  species: Species | undefined,
  status: 'shadow' | 'purified',
): string {
  return status === 'shadow'
    ? (species?.shadow?.shadowMove ?? 'frustration')
    : (species?.shadow?.purifiedMove ?? 'return');
}

/** Returns the moves that a creature of `species` with `status` can know. */
export function listMoveOptions(
  catalog: Catalog,
  species: Species,
  status: readonly CreatureStatus[],
): Record<Move['kind'], MoveOption[]> {
  const options: Record<Move['kind'], MoveOption[]> = { fast: [], charged: [] };
  const addOptions = (moveIds: string[], source: MoveOption['source']) => {
    for (const move of moveIds.map(catalog.findMove)) {
      if (move && !options[move.kind].some(option => option.move === move)) {
        options[move.kind].push({ move, source });
      }
    }
  };

  addOptions([...species.fastMoves, ...species.chargedMoves], 'standard');
  addOptions(species.eliteMoves, 'elite');
  for (const source of ['shadow', 'purified'] as const) {
    if (status.includes(source)) {
      addOptions([getStatusMoveId(species, source)], source);
    }
  }
  return options;
}
