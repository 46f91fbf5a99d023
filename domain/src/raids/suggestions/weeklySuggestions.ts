import type { Catalog } from '../../catalog/createCatalog.ts';
import type { Creature } from '../../collection/creature.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import type { ResolvedBoss } from '../bossSchedule.ts';
import { canRankCounters } from '../rankCounters.ts';
import { pickOwnedTeam } from '../pickOwnedTeam.ts';
import type { RaidBoss } from '../raidBoss.ts';
import type { RaidTier } from '../raidTier.ts';
import { listEvolutionSuggestions, type EvolutionSuggestion } from './evolutionSuggestion.ts';
import { listWeakTypeSuggestions, type WeakTypeSuggestion } from './weakTypeSuggestion.ts';

const MAX_SUGGESTION_COUNT = 3;
/** The tiers that need a group, in order of interest. */
const HEADLINE_TIERS: RaidTier[] = [
  'primal',
  'mega_legendary',
  'super_mega',
  '5',
  'gigantamax',
  'max',
  'mega',
];
/** Each boss costs one pass over the collection. */
const MAX_EVALUATED_BOSS_COUNT = 3;
const MIN_READY_PICK_COUNT = 3;
const MIN_READY_SHARE = 0.5;

/** The player already has a good team for `bossId`. */
export interface ReadyTeamSuggestion {
  kind: 'team_ready';
  bossId: string;
  creatureIds: string[];
  /** The mean `shareOfBest` of the picks. */
  shareOfBest: number;
  trainerCount: number;
  isEstimate: boolean;
}

export type WeeklySuggestion = EvolutionSuggestion | WeakTypeSuggestion | ReadyTeamSuggestion;

export interface WeeklySuggestionInput {
  creatures: readonly Creature[];
  /** The week's events that have not ended. */
  events: readonly GameEvent[];
  /** Any bosses. Those that are not active between `fromMs` and `toMs` are ignored. */
  bosses: readonly ResolvedBoss[];
  /** The start of the week, or the current time when that is later. */
  fromMs: number;
  toMs: number;
}

function findReadyTeam(
  catalog: Catalog,
  creatures: readonly Creature[],
  bosses: readonly RaidBoss[],
): ReadyTeamSuggestion | undefined {
  const headlineBosses = HEADLINE_TIERS.flatMap(tier => bosses.filter(boss => boss.tier === tier));
  for (const boss of headlineBosses.slice(0, MAX_EVALUATED_BOSS_COUNT)) {
    const { picks, trainerCount } = pickOwnedTeam(catalog, boss, creatures);
    const shareOfBest = picks.reduce((sum, pick) => sum + pick.shareOfBest, 0) / picks.length;
    if (trainerCount && picks.length >= MIN_READY_PICK_COUNT && shareOfBest >= MIN_READY_SHARE) {
      return {
        kind: 'team_ready',
        bossId: boss.id,
        creatureIds: picks.map(pick => pick.creatureId),
        shareOfBest,
        trainerCount,
        isEstimate: picks.some(pick => pick.isEstimate),
      };
    }
  }
  return undefined;
}

/** Returns up to three suggestions: the best of each kind first, then the runners-up. */
export function listWeeklySuggestions(
  catalog: Catalog,
  { creatures, events, bosses, fromMs, toMs }: WeeklySuggestionInput,
): WeeklySuggestion[] {
  if (creatures.length === 0) {
    return [];
  }
  const weekBosses = bosses.filter(
    boss =>
      Math.max(boss.startMs, fromMs) < Math.min(boss.endMs, toMs) && canRankCounters(catalog, boss),
  );
  const [evolution, ...otherEvolutions] = listEvolutionSuggestions(catalog, creatures, events);
  const [weakType, ...otherWeakTypes] = listWeakTypeSuggestions(
    catalog,
    creatures,
    weekBosses,
  ).filter(({ bossId }, index, all) => all.findIndex(other => other.bossId === bossId) === index);
  const readyTeam = findReadyTeam(catalog, creatures, weekBosses);
  return [evolution, weakType, readyTeam, ...otherEvolutions, ...otherWeakTypes]
    .filter(suggestion => suggestion !== undefined)
    .slice(0, MAX_SUGGESTION_COUNT);
}
