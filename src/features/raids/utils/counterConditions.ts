import { DEFAULT_COUNTER_LEVEL, type Weather } from '../../../../domain/src';

/** What the player chose for a counter list. An absent field is not restricted. */
export interface CounterConditions {
  level: number;
  weather?: Weather;
  bossFast?: string;
  bossCharged?: string;
}

export const DEFAULT_CONDITIONS: CounterConditions = { level: DEFAULT_COUNTER_LEVEL };

export function areDefaultConditions(conditions: CounterConditions): boolean {
  const { level, weather, bossFast, bossCharged } = conditions;
  return level === DEFAULT_COUNTER_LEVEL && !weather && !bossFast && !bossCharged;
}
