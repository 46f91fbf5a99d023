import type { Catalog } from '../../catalog/createCatalog.ts';
import { getEffectiveness, WEATHER_BOOSTED_TYPES } from '../../catalog/typeChart.ts';
import {
  CREATURE_TYPES,
  type CreatureType,
  type Move,
  type Species,
  type SpeciesReference,
  type Weather,
} from '../../catalog/types.ts';
import { MAX_IV } from '../../stats/combatStats.ts';
import type { BossDefinition } from '../raidBoss.ts';
import { isMaxBattle, RAID_TIER_RULES, type RaidTier } from '../raidTier.ts';
import {
  createBattleMove,
  UNKNOWN_TYPE_INDEX,
  type BattleMove,
  type Learnset,
} from './learnset.ts';

const WEATHER_MULTIPLIER = Math.fround(1.2);
const UNKNOWN_TYPE_MULTIPLIER = 1;
const SHADOW_CP_MULTIPLIERS: Partial<Record<RaidTier, number>> = { '3': 0.76, '5': 0.82 };

export interface BattleConditions {
  /** Has no effect in Max Battles. */
  weather?: Weather | null;
  /** Fixes the boss's fast move. By default, scores are the mean over all its movesets. */
  bossFast?: string | null;
  bossCharged?: string | null;
}

export interface Opponent {
  attack: number;
  defense: number;
  hp: number;
  moves: Learnset;
  weather: Weather | null;
  /** Effectiveness times weather boost of a move against this opponent, by `typeIndex`. */
  multipliers: number[];
}

/** Returns effectiveness times weather boost. */
function getTypeMultiplier(
  type: CreatureType,
  defenderTypes: CreatureType[],
  weather: Weather | null,
): number {
  const isBoosted = weather !== null && WEATHER_BOOSTED_TYPES[weather].includes(type);
  return getEffectiveness(type, defenderTypes) * (isBoosted ? WEATHER_MULTIPLIER : 1);
}

/** Returns the power of the opponent's `move` against `defenderTypes`, with all multipliers. */
export function getIncomingPower(
  opponent: Opponent,
  move: BattleMove,
  defenderTypes: CreatureType[],
): number {
  return move.typeIndex === UNKNOWN_TYPE_INDEX
    ? move.power
    : move.power * getTypeMultiplier(move.type, defenderTypes, opponent.weather);
}

export function calculateDamage(power: number, attack: number, defense: number): number {
  return Math.floor(Math.fround((0.5 * power * attack) / defense)) + 1;
}

export function requireSpecies(catalog: Catalog, reference: SpeciesReference): Species {
  const species = catalog.findSpecies(reference);
  if (!species) {
    throw new RangeError(
      `The catalog has no speciesId "${reference.speciesId}" with form "${reference.form}"`,
    );
  }
  return species;
}

function findMoves(catalog: Catalog, moveIds: string[], kind: Move['kind']): Move[] {
  return moveIds
    .flatMap(moveId => catalog.findMove(moveId) ?? [])
    .filter(move => move.kind === kind);
}

/**
 * Lists the moves that `boss` can use: those of its record, or for a kind that the record lacks,
 * those of its species. Only Max Battle bosses use elite moves.
 */
export function listBossMoves(
  catalog: Catalog,
  boss: Omit<BossDefinition, 'shadow'>,
): Record<Move['kind'], Move[]> {
  const species = requireSpecies(catalog, boss);
  const eliteMoves = isMaxBattle(boss.tier) ? species.eliteMoves : [];
  const speciesMoves = [...species.fastMoves, ...species.chargedMoves, ...eliteMoves];
  function listMovesOfKind(kind: Move['kind']): Move[] {
    const recordMoves = findMoves(catalog, boss.moves, kind);
    return recordMoves.length > 0 ? recordMoves : findMoves(catalog, speciesMoves, kind);
  }
  return { fast: listMovesOfKind('fast'), charged: listMovesOfKind('charged') };
}

function selectMoves(species: Species, moves: Move[], moveId?: string | null): BattleMove[] {
  const selectedMoves = moveId ? moves.filter(move => move.id === moveId) : moves;
  if (selectedMoves.length === 0) {
    throw new RangeError(
      moveId
        ? `Boss "${species.id}" cannot use move "${moveId}" in that slot`
        : `Boss "${species.id}" needs at least one fast and one charged move`,
    );
  }
  return selectedMoves.map(move =>
    createBattleMove(move, species.types.includes(move.type), 'standard'),
  );
}

/** Throws a RangeError when `catalog` lacks the boss or the boss lacks a selected move. */
export function createBossOpponent(
  catalog: Catalog,
  boss: BossDefinition,
  conditions: BattleConditions,
): Opponent {
  const species = requireSpecies(catalog, boss);
  const rules = RAID_TIER_RULES[boss.tier];
  const shadowMultiplier = boss.shadow ? SHADOW_CP_MULTIPLIERS[boss.tier] : undefined;
  const cpMultiplier = Math.fround(shadowMultiplier ?? rules.cpMultiplier);
  const weather = rules.isMaxBattle ? null : (conditions.weather ?? null);
  const moves = listBossMoves(catalog, boss);
  return {
    attack: (species.baseAtk + MAX_IV) * cpMultiplier * rules.attackMultiplier,
    defense: (species.baseDef + MAX_IV) * cpMultiplier,
    hp: rules.hp,
    moves: {
      fast: selectMoves(species, moves.fast, conditions.bossFast),
      charged: selectMoves(species, moves.charged, conditions.bossCharged),
    },
    weather,
    multipliers: [
      ...CREATURE_TYPES.map(type => getTypeMultiplier(type, species.types, weather)),
      UNKNOWN_TYPE_MULTIPLIER,
    ],
  };
}
