import { getSpeciesReference, type Catalog } from '../../catalog/createCatalog.ts';
import { CREATURE_TYPES, type CreatureType, type Move, type Species } from '../../catalog/types.ts';
import { findBaseSpecies } from '../baseSpecies.ts';

const STAB_MULTIPLIER = Math.fround(1.2);
/** The index after the 18 types, for a Hidden Power whose type is unknown. */
export const UNKNOWN_TYPE_INDEX = CREATURE_TYPES.length;

const HIDDEN_POWER_ID = 'hidden_power';
const HIDDEN_POWER_TYPES = CREATURE_TYPES.filter(type => type !== 'normal' && type !== 'fairy');
/** The power multiplier of a Mega's "+" move at Mega Levels 1 to 4. */
const SPECIAL_MOVE_MULTIPLIERS = [1, 1.1, 1.2, 1.3];
const TURN_MS = 500;
const MIN_COMPENSATED_DURATION_CHANGE = 0.199;

export type MoveSource = 'standard' | 'elite' | 'shadow' | 'purified' | 'mega';

/** A move as one species uses it in a raid. */
export interface BattleMove {
  id: string;
  type: CreatureType;
  /** The index in `CREATURE_TYPES`, or `UNKNOWN_TYPE_INDEX`. */
  typeIndex: number;
  /** Includes the same-type attack bonus and the compensation for the rounded duration. */
  power: number;
  energy: number;
  seconds: number;
  source: MoveSource;
  /** Set on the variants of Hidden Power that have a type. */
  hiddenPowerType: CreatureType | null;
  /** Set on the variants of a "+" move, one for each Mega Level. */
  megaLevel: number | null;
}

export interface Learnset {
  fast: BattleMove[];
  charged: BattleMove[];
}

const learnsetsByCatalog = new WeakMap<Catalog, Map<Species, Learnset>>();

/** Returns `move` as `species` uses it. Hidden Power has an unknown type and no STAB. */
export function createBattleMove(species: Species, move: Move, source: MoveSource): BattleMove {
  // Raids run in half-second turns, and the game rescales the power after a large rounding.
  const durationMs = Math.max(1, Math.round(move.durationMs / TURN_MS)) * TURN_MS;
  const durationChange = (durationMs - move.durationMs) / durationMs;
  const compensation =
    Math.abs(durationChange) >= MIN_COMPENSATED_DURATION_CHANGE ? 1 + durationChange : 1;
  const isTypeKnown = move.id !== HIDDEN_POWER_ID;
  return {
    id: move.id,
    type: move.type,
    typeIndex: isTypeKnown ? CREATURE_TYPES.indexOf(move.type) : UNKNOWN_TYPE_INDEX,
    power: move.power * compensation * (isTypeKnown ? getStab(species, move.type) : 1),
    energy: move.energy,
    seconds: durationMs / 1000,
    source,
    hiddenPowerType: null,
    megaLevel: null,
  };
}

export function getStab(species: Species, type: CreatureType): number {
  return species.types.includes(type) ? STAB_MULTIPLIER : 1;
}

function listVariants(species: Species, move: BattleMove): BattleMove[] {
  if (move.source === 'mega') {
    return SPECIAL_MOVE_MULTIPLIERS.map((multiplier, index) => ({
      ...move,
      power: move.power * multiplier,
      megaLevel: index + 1,
    }));
  }
  if (move.id === HIDDEN_POWER_ID) {
    const typedVariants = HIDDEN_POWER_TYPES.map(type => ({
      ...move,
      typeIndex: CREATURE_TYPES.indexOf(type),
      power: move.power * getStab(species, type),
      hiddenPowerType: type,
    }));
    return [move, ...typedVariants];
  }
  return [move];
}

function createLearnset(catalog: Catalog, species: Species): Learnset {
  const learnset: Learnset = { fast: [], charged: [] };
  function addMove(moveId: string | null | undefined, source: MoveSource): void {
    const move = moveId ? catalog.findMove(moveId) : undefined;
    if (move) {
      learnset[move.kind].push(...listVariants(species, createBattleMove(species, move, source)));
    }
  }
  species.fastMoves.forEach(moveId => addMove(moveId, 'standard'));
  species.chargedMoves.forEach(moveId => addMove(moveId, 'standard'));
  species.eliteMoves.forEach(moveId => addMove(moveId, 'elite'));
  addMove(species.mega?.specialMove, 'mega');
  // A purified creature keeps Return while it is Mega Evolved.
  const baseSpecies = species.mega
    ? findBaseSpecies(catalog, getSpeciesReference(species))
    : species;
  if (baseSpecies?.shadow?.isReleased) {
    addMove(baseSpecies.shadow.shadowMove, 'shadow');
    addMove(baseSpecies.shadow.purifiedMove, 'purified');
  }
  return learnset;
}

/** Returns every move that any copy of `species` can have. The result is memoized per catalog. */
export function getLearnset(catalog: Catalog, species: Species): Learnset {
  let learnsets = learnsetsByCatalog.get(catalog);
  if (!learnsets) {
    learnsets = new Map();
    learnsetsByCatalog.set(catalog, learnsets);
  }
  let learnset = learnsets.get(species);
  if (!learnset) {
    learnset = createLearnset(catalog, species);
    learnsets.set(species, learnset);
  }
  return learnset;
}
