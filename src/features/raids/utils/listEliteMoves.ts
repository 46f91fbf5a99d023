import type { Catalog, RankedCounter } from '../../../../domain/src';

/** Lists the elite moves that `counter` uses. A Max Battle counter uses no charged move. */
export function listEliteMoves(catalog: Catalog, counter: RankedCounter): string[] {
  const usedMoves = counter.maxBattle ? [counter.fast] : [counter.fast, counter.charged];
  const eliteMoves = catalog.findSpecies(counter)?.eliteMoves ?? [];
  return usedMoves.filter(moveId => eliteMoves.includes(moveId));
}
