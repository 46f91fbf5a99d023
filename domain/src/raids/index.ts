export * from './bestMoveset.ts';
export * from './bossSchedule.ts';
export * from './catchCp.ts';
export { listBossMoves, type BattleConditions } from './engine/opponent.ts';
export type { AssumedField } from './engine/ownedCombatant.ts';
export * from './groupBosses.ts';
export * from './ownedCounters.ts';
export type { OwnedPick } from './ownedPick.ts';
export * from './pickOwnedTeam.ts';
export * from './raidBoss.ts';
export * from './raidTier.ts';
export {
  canRankCounters,
  DEFAULT_COUNTER_LEVEL,
  getShareOfBest,
  rankCounters,
  type CounterOptions,
} from './rankCounters.ts';
export * from './searchString.ts';
export type { EvolutionSuggestion } from './suggestions/evolutionSuggestion.ts';
export {
  summarizeOwnedCopies,
  type BestCopy,
  type OwnedCopies,
} from './suggestions/ownedCopies.ts';
export type { WeakTypeSuggestion } from './suggestions/weakTypeSuggestion.ts';
export * from './suggestions/weeklySuggestions.ts';
export type { TeamImprovement } from './teamImprovement.ts';
export * from './villainTeam.ts';
