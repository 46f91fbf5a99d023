import type { BaseStats } from '../catalog/types.ts';
import {
  calculateCp,
  calculateHp,
  MAX_IV,
  MIN_HP,
  PERFECT_IVS,
  type Ivs,
} from '../stats/combatStats.ts';
import { CP_MULTIPLIERS, getCpMultiplier, MIN_LEVEL } from '../stats/cpMultiplier.ts';
import { LEVEL_STEP } from '../stats/findLevels.ts';

const IV_COUNT = MAX_IV + 1;
export const IV_SPREAD_COUNT = IV_COUNT ** 3;

export interface LeagueRankInput {
  baseStats: BaseStats;
  ivs: Ivs;
  cpCap: number | null;
  levelCap: number;
}

export interface LeagueRank {
  /** 1 to 4,096. Spreads with equal stat products share the best rank. */
  rank: number;
  /** The highest level within both caps. */
  level: number;
  cp: number;
  isTied: boolean;
}

function findHighestLevel({ baseStats, ivs, cpCap, levelCap }: LeagueRankInput): number {
  for (let level = levelCap; level >= MIN_LEVEL; level -= LEVEL_STEP) {
    if (calculateCp(baseStats, ivs, level) <= (cpCap ?? Infinity)) {
      return level;
    }
  }
  throw new RangeError(`no level up to levelCap ${levelCap} has a CP within cpCap ${cpCap}`);
}

/** The integer factors are multiplied first, so that equal products compare as equal. */
function calculateStatProduct(baseStats: BaseStats, ivs: Ivs, level: number): number {
  const multiplier = getCpMultiplier(level);
  const attackTimesDefense = (baseStats.baseAtk + ivs.ivAtk) * (baseStats.baseDef + ivs.ivDef);
  return attackTimesDefense * calculateHp(baseStats, ivs, level) * multiplier * multiplier;
}

/**
 * Counts the spreads whose stat product is above or equal to `statProduct`, in one pass.
 * A higher IV never allows a higher level, so each level search continues from a previous result.
 * The CP and stat product formulas are inlined, with the same order of operations, and module
 * values are copied to locals, because a call or a scope lookup per spread dominates on Hermes.
 */
function countSpreads({ baseStats, cpCap, levelCap }: LeagueRankInput, statProduct: number) {
  const { baseAtk, baseDef, baseSta } = baseStats;
  const [multipliers, ivCount, minHp] = [CP_MULTIPLIERS, IV_COUNT, MIN_HP];
  const excludedCp = (cpCap ?? Infinity) + 1;
  const staminaRoots: number[] = [];
  for (let ivSta = 0; ivSta < ivCount; ivSta++) {
    staminaRoots.push(Math.sqrt(baseSta + ivSta));
  }
  let higherCount = 0;
  let equalCount = 0;

  for (let ivAtk = 0; ivAtk < ivCount; ivAtk++) {
    let firstLevelIndex = (levelCap - MIN_LEVEL) / LEVEL_STEP;
    for (let ivDef = 0; ivDef < ivCount; ivDef++) {
      const attackTimesDefense = (baseAtk + ivAtk) * (baseDef + ivDef);
      const attackTimesDefenseRoot = (baseAtk + ivAtk) * Math.sqrt(baseDef + ivDef);
      let levelIndex = firstLevelIndex;
      let multiplier = multipliers[levelIndex]!;
      for (let ivSta = 0; ivSta < ivCount; ivSta++) {
        const cpFactor = attackTimesDefenseRoot * staminaRoots[ivSta]!;
        while ((cpFactor * multiplier * multiplier) / 10 >= excludedCp && levelIndex > 0) {
          multiplier = multipliers[--levelIndex]!;
        }
        if (ivSta === 0) {
          firstLevelIndex = levelIndex;
        }
        // eslint-disable-next-line no-bitwise -- Floors a positive value without a call.
        const hp = ((baseSta + ivSta) * multiplier) | 0;
        const product = attackTimesDefense * (hp < minHp ? minHp : hp) * multiplier * multiplier;
        if (product > statProduct) {
          higherCount++;
        } else if (product === statProduct) {
          equalCount++;
        }
      }
    }
  }
  return { higherCount, equalCount };
}

/** Ranks `ivs` among all 4,096 spreads by the stat product at the highest level within the caps. */
export function getLeagueRank(input: LeagueRankInput): LeagueRank {
  const { baseStats, ivs } = input;
  const level = findHighestLevel(input);
  const statProduct = calculateStatProduct(baseStats, ivs, level);
  const { higherCount, equalCount } = countSpreads(input, statProduct);
  return {
    rank: higherCount + 1,
    level,
    cp: calculateCp(baseStats, ivs, level),
    isTied: equalCount > 1,
  };
}

export interface BestSpread {
  ivs: Ivs;
  level: number;
  cp: number;
}

/** Returns the spread of rank 1. Among equal stat products, it has the highest IVs. */
export function findBestSpread(input: Omit<LeagueRankInput, 'ivs'>): BestSpread {
  const { baseStats, cpCap } = input;
  let best = { statProduct: 0, ivs: PERFECT_IVS, level: MIN_LEVEL };
  for (let ivAtk = 0; ivAtk < IV_COUNT; ivAtk++) {
    for (let ivDef = 0; ivDef < IV_COUNT; ivDef++) {
      // A higher IV never allows a higher level, so each search continues from the previous one.
      let level = input.levelCap;
      for (let ivSta = 0; ivSta < IV_COUNT; ivSta++) {
        const ivs = { ivAtk, ivDef, ivSta };
        level = findHighestLevel({ baseStats, ivs, cpCap, levelCap: level });
        const statProduct = calculateStatProduct(baseStats, ivs, level);
        best = statProduct >= best.statProduct ? { statProduct, ivs, level } : best;
      }
    }
  }
  return { ivs: best.ivs, level: best.level, cp: calculateCp(baseStats, best.ivs, best.level) };
}
