import { getSpeciesReference, type Catalog } from '../../catalog/createCatalog.ts';
import { CREATURE_TYPES, type CreatureType, type Move, type Species } from '../../catalog/types.ts';
import { findBaseSpecies } from '../baseSpecies.ts';
import { memoize } from './memoize.ts';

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

const indexesByCatalog = new WeakMap<Catalog, (species: Species) => Learnset>();

/** Hidden Power has an unknown type and no STAB. */
export function createBattleMove(move: Move, hasStab: boolean, source: MoveSource): BattleMove {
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
    power: move.power * compensation * (isTypeKnown && hasStab ? STAB_MULTIPLIER : 1),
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

function listMegaLevelVariants(move: BattleMove): BattleMove[] {
  return SPECIAL_MOVE_MULTIPLIERS.map((multiplier, index) => ({
    ...move,
    power: move.power * multiplier,
    megaLevel: index + 1,
  }));
}

function listHiddenPowerVariants(species: Species, move: BattleMove): BattleMove[] {
  return HIDDEN_POWER_TYPES.map(type => ({
    ...move,
    type,
    typeIndex: CREATURE_TYPES.indexOf(type),
    power: move.power * getStab(species, type),
    hiddenPowerType: type,
  }));
}

/** Returns the function that adds the moves of one `source` to a learnset. */
function createMoveAdder(catalog: Catalog, source: MoveSource) {
  // Species share their moves, so each exists once with STAB and once without.
  const getVariants = memoize((moveId: string) => {
    const move = catalog.findMove(moveId);
    return (
      move !== undefined && {
        kind: move.kind,
        plain: createBattleMove(move, false, source),
        stab: createBattleMove(move, true, source),
      }
    );
  });

  return (learnset: Learnset, species: Species, moveIds: string[]) => {
    const [firstType, secondType] = species.types;
    for (const moveId of moveIds) {
      const variants = getVariants(moveId);
      if (!variants) {
        continue;
      }
      const { type } = variants.plain;
      const move = type === firstType || type === secondType ? variants.stab : variants.plain;
      if (source === 'mega') {
        learnset.charged.push(...listMegaLevelVariants(move));
      } else if (moveId === HIDDEN_POWER_ID) {
        learnset.fast.push(move, ...listHiddenPowerVariants(species, move));
      } else {
        learnset[variants.kind].push(move);
      }
    }
  };
}

function createLearnsetIndex(catalog: Catalog): (species: Species) => Learnset {
  const addStandardMoves = createMoveAdder(catalog, 'standard');
  const addEliteMoves = createMoveAdder(catalog, 'elite');
  const addMegaMoves = createMoveAdder(catalog, 'mega');
  const addShadowMoves = createMoveAdder(catalog, 'shadow');
  const addPurifiedMoves = createMoveAdder(catalog, 'purified');

  return memoize((species: Species) => {
    const learnset: Learnset = { fast: [], charged: [] };
    addStandardMoves(learnset, species, species.fastMoves);
    addStandardMoves(learnset, species, species.chargedMoves);
    addEliteMoves(learnset, species, species.eliteMoves);
    if (species.mega?.specialMove) {
      addMegaMoves(learnset, species, [species.mega.specialMove]);
    }
    // A purified creature keeps Return while it is Mega Evolved.
    const base = species.mega ? findBaseSpecies(catalog, getSpeciesReference(species)) : species;
    if (base?.shadow?.isReleased) {
      addShadowMoves(learnset, species, [base.shadow.shadowMove]);
      addPurifiedMoves(learnset, species, [base.shadow.purifiedMove]);
    }
    return learnset;
  });
}

/** Returns every move that any copy of `species` can have. The result is memoized per catalog. */
export function getLearnset(catalog: Catalog, species: Species): Learnset {
  let index = indexesByCatalog.get(catalog);
  if (!index) {
    index = createLearnsetIndex(catalog);
    indexesByCatalog.set(catalog, index);
  }
  return index(species);
}
