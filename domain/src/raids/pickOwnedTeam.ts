import type { Catalog } from '../catalog/createCatalog.ts';
import type { Creature } from '../collection/creature.ts';
import { MAX_POWER_UP_LEVEL } from '../stats/cpMultiplier.ts';
import { listMaxCombatants, listRaidCombatants } from './engine/combatant.ts';
import { listContenders } from './engine/contenders.ts';
import { createMaxScorer } from './engine/maxScorers.ts';
import { createBossOpponent, type Opponent } from './engine/opponent.ts';
import {
  listOwnedMaxCombatants,
  listOwnedMegaCombatants,
  type OwnedCombatant,
} from './engine/ownedCombatant.ts';
import { TEAM_SIZE } from './engine/raidModel.ts';
import { createRaidScorer } from './engine/raidScorer.ts';
import { selectBest, sumScores, type Rating, type Scorer } from './engine/scorer.ts';
import { toOwnedPick, type OwnedPick } from './ownedPick.ts';
import type { BossDefinition, MaxBattleRole } from './raidBoss.ts';
import { isMaxBattle, type RaidTier } from './raidTier.ts';
import { DEFAULT_COUNTER_LEVEL, type CounterOptions } from './rankCounters.ts';
import { findTeamImprovement, type TeamImprovement } from './teamImprovement.ts';
import { countMaxTrainers, countRaidTrainers } from './trainerCount.ts';

export const MAX_BATTLE_PARTY_SIZE = 3;

export interface OwnedTeam {
  /**
   * Up to six picks. Raids: in descending order, with at most one Mega. Max Battles: attackers
   * and tanks alternate, and the first `MAX_BATTLE_PARTY_SIZE` are the party to bring.
   */
  picks: OwnedPick[];
  /** Trainers needed when each brings this team; null with no picks or when a lobby is too few. */
  trainerCount: number | null;
  improvement: TeamImprovement | null;
}

type OwnedRating = Rating<OwnedCombatant>;

interface Battle {
  catalog: Catalog;
  opponent: Opponent;
  tier: RaidTier;
  level: number;
}

function excludePicks(combatants: OwnedCombatant[], picks: OwnedRating[]): OwnedCombatant[] {
  const pickedCreatures = new Set(picks.map(({ combatant }) => combatant.creature));
  return combatants.filter(({ creature }) => !pickedCreatures.has(creature));
}

/** Adds the Mega that raises the total most. It replaces its own base form or the last pick. */
function addBestMega(scorer: Scorer, team: OwnedRating[], megas: OwnedCombatant[]): OwnedRating[] {
  const lowestScore = team[TEAM_SIZE - 1]?.score;
  // Each pick has up to two Mega forms, so this many include the best Mega outside the team.
  const candidates = selectBest(scorer, megas, 2 * TEAM_SIZE + 1, lowestScore).map(mega => {
    const others = team.filter(({ combatant }) => combatant.creature !== mega.combatant.creature);
    return [mega, ...others.slice(0, TEAM_SIZE - 1)].sort(
      (first, second) => second.score - first.score,
    );
  });
  return candidates.reduce((best, next) => (sumScores(next) > sumScores(best) ? next : best), team);
}

function pickRaidTeam(battle: Battle, creatures: readonly Creature[]): OwnedTeam {
  const { catalog, opponent, tier, level } = battle;
  const scorer = createRaidScorer(catalog, [opponent]);
  const combatants = listContenders(catalog, scorer, creatures, TEAM_SIZE);
  const megas = listOwnedMegaCombatants(catalog, creatures);
  const team = addBestMega(scorer, selectBest(scorer, combatants, TEAM_SIZE), megas);
  const [bestRating] = selectBest(scorer, listRaidCombatants(catalog, level), 1);
  return {
    picks: team.map(rating => toOwnedPick(catalog, rating, null, bestRating)),
    trainerCount: countRaidTrainers(opponent, tier, team),
    improvement: findTeamImprovement({
      catalog,
      scorer,
      team,
      reserves: excludePicks(combatants, team),
      targetLevel: Math.min(level, MAX_POWER_UP_LEVEL),
    }),
  };
}

function pickMaxTeam(battle: Battle, creatures: readonly Creature[]): OwnedTeam {
  const { catalog, opponent, tier, level } = battle;
  const combatants = listOwnedMaxCombatants(catalog, creatures);
  const catalogCombatants = listMaxCombatants(catalog, level);
  function rankRole(role: MaxBattleRole) {
    const scorer = createMaxScorer(catalog, opponent, role);
    const [bestRating] = selectBest(scorer, catalogCombatants, 1);
    return { role, scorer, bestRating, ratings: selectBest(scorer, combatants, TEAM_SIZE) };
  }
  const attackers = rankRole('attacker');
  const tanks = rankRole('tank');

  const team: OwnedRating[] = [];
  const picks: OwnedPick[] = [];
  for (let index = 0; index < TEAM_SIZE; index++) {
    const { role, ratings, bestRating } = index % 2 === 0 ? attackers : tanks;
    const rating = ratings.find(({ combatant }) =>
      team.every(pick => pick.combatant !== combatant),
    );
    if (rating) {
      team.push(rating);
      picks.push(toOwnedPick(catalog, rating, role, bestRating));
    }
  }
  // The first attacker uses every Max turn, so it alone determines the damage.
  const leadAttacker = team.slice(0, 1);
  return {
    picks,
    trainerCount: countMaxTrainers(opponent, tier, team.slice(0, MAX_BATTLE_PARTY_SIZE)),
    improvement: findTeamImprovement({
      catalog,
      scorer: attackers.scorer,
      team: leadAttacker,
      reserves: excludePicks(combatants, leadAttacker),
      targetLevel: Math.min(level, MAX_POWER_UP_LEVEL),
    }),
  };
}

/**
 * Ranks `creatures` at their own levels. `options.level` is the level of the best counter that
 * the shares refer to, and the target of a suggested power-up. Throws as `rankCounters` does.
 */
export function pickOwnedTeam(
  catalog: Catalog,
  boss: BossDefinition,
  creatures: readonly Creature[],
  options: CounterOptions = {},
): OwnedTeam {
  const battle = {
    catalog,
    opponent: createBossOpponent(catalog, boss, options),
    tier: boss.tier,
    level: options.level ?? DEFAULT_COUNTER_LEVEL,
  };
  return isMaxBattle(boss.tier) ? pickMaxTeam(battle, creatures) : pickRaidTeam(battle, creatures);
}
