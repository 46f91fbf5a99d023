import type { CreatureType, SpeciesReference } from '../catalog/types.ts';
import type { RaidTier } from './raidTier.ts';

/** The number of counters that a player without an entitlement receives. */
export const FREE_COUNTER_COUNT = 6;

export const MAX_BATTLE_ROLES = ['attacker', 'tank'] as const;
export type MaxBattleRole = (typeof MAX_BATTLE_ROLES)[number];

export interface RankedCounter extends SpeciesReference {
  shadow: boolean;
  fast: string;
  charged: string;
  /** Raids: effective damage per second. Max Battles: Max Attack damage, or a tank's hits survived. */
  score: number;
  /** Present only for Hidden Power, whose type differs between copies. */
  hiddenPowerType?: CreatureType;
  /** Present only in Max Battles. */
  maxBattle?: { role: MaxBattleRole; gigantamax: boolean; moveType: CreatureType };
}

export interface CounterEntry extends RankedCounter {
  /** True when an editor approved the exact list that contains this entry. */
  verified: boolean;
}

/** The part of a boss that determines its counters. */
export interface BossDefinition extends SpeciesReference {
  tier: RaidTier;
  shadow: boolean;
  /** Fast and charged move ids. A kind that is absent falls back to the species' moves. */
  moves: string[];
}

export interface CounterList {
  counters: CounterEntry[];
  /** The length of the full list, which exceeds `counters.length` when entries are locked. */
  counterCount: number;
}

/** `activeFrom` is inclusive and `activeTo` is exclusive. */
export interface BossSchedule {
  activeFrom: string;
  activeTo: string;
  /** When true, the UTC fields of both times are a wall clock that applies in every zone. */
  localTime: boolean;
}

export interface RaidBoss extends BossDefinition, BossSchedule, CounterList {
  id: string;
  shiny: boolean;
  isSample: boolean;
  updatedAt: string;
}

/** Returns `list` without the entries that need an entitlement, unless `isSubscriber`. */
export function limitCounters<List extends CounterList>(list: List, isSubscriber: boolean): List {
  return isSubscriber ? list : { ...list, counters: list.counters.slice(0, FREE_COUNTER_COUNT) };
}
