import type { Creature } from '../collection/creature.ts';
import { MAX_POWER_UP_LEVEL, MIN_LEVEL } from './cpMultiplier.ts';
import { LEVEL_STEP } from './findLevels.ts';

export interface PowerUpCost {
  stardust: number;
  candy: number;
  candyXl: number;
}

const FIRST_CANDY_XL_LEVEL = 40;

// Each table holds the cost of one step at index `floor(level) - 1`. Candy from level 40 is XL.
// prettier-ignore
const STARDUST_COSTS = [
  200, 400, 600, 800, 1000, 1300, 1600, 1900, 2200, 2500, 3000, 3500, 4000, 4500, 5000, 6000,
  7000, 8000, 9000, 10000, 11000, 12000, 13000, 14000, 15000,
].flatMap(cost => [cost, cost]);
// prettier-ignore
const CANDY_COSTS = [
  1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4,
  6, 6, 8, 8, 10, 10, 12, 12, 15, 10, 10, 12, 12, 15, 15, 17, 17, 20, 20,
];
// prettier-ignore
const ETERNATUS_CANDY_COSTS = [
  30, 30, 30, 30, 30, 30, 30, 30, 30, 30, 60, 60, 60, 60, 60, 60, 60, 60, 60, 60,
  90, 90, 90, 90, 90, 120, 120, 120, 120, 120, 175, 175, 225, 225, 300, 300, 375, 375, 890,
  100, 100, 200, 200, 400, 400, 635, 635, 890, 890,
];

// Whole percentages keep the products exact before they are rounded.
const SHADOW_COST_PERCENT = 120;
export const PURIFIED_COST_PERCENT = 90;
const LUCKY_STARDUST_PERCENT = 50;

function getCostPercent(status: Creature['status']): number {
  if (status.includes('shadow')) {
    return SHADOW_COST_PERCENT;
  }
  return status.includes('purified') ? PURIFIED_COST_PERCENT : 100;
}

/** Returns the cost of powering up from `fromLevel` to `toLevel`, or to level 50 if that is lower. */
export function calculatePowerUpCost(
  { speciesId, status }: Pick<Creature, 'speciesId' | 'status'>,
  fromLevel: number,
  toLevel: number,
): PowerUpCost {
  const candyCosts = speciesId === 'eternatus' ? ETERNATUS_CANDY_COSTS : CANDY_COSTS;
  const candyPercent = getCostPercent(status);
  const stardustPercent = status.includes('lucky')
    ? (candyPercent * LUCKY_STARDUST_PERCENT) / 100
    : candyPercent;

  const cost = { stardust: 0, candy: 0, candyXl: 0 };
  for (let level = fromLevel; level < Math.min(toLevel, MAX_POWER_UP_LEVEL); level += LEVEL_STEP) {
    const index = Math.floor(level) - MIN_LEVEL;
    const candyKind = level < FIRST_CANDY_XL_LEVEL ? 'candy' : 'candyXl';
    cost.stardust += Math.ceil((STARDUST_COSTS[index]! * stardustPercent) / 100);
    cost[candyKind] += Math.ceil((candyCosts[index]! * candyPercent) / 100);
  }
  return cost;
}
