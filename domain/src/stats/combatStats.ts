import type { BaseStats } from '../catalog/types.ts';
import { getCpMultiplier } from './cpMultiplier.ts';

export const MAX_IV = 15;
export const MIN_CP = 10;
export const MIN_HP = 10;

export interface Ivs {
  ivAtk: number;
  ivDef: number;
  ivSta: number;
}

export const IV_FIELDS = ['ivAtk', 'ivDef', 'ivSta'] as const;
export type IvFieldName = (typeof IV_FIELDS)[number];

export interface CpRange {
  min: number;
  max: number;
}

export const PERFECT_IVS: Ivs = { ivAtk: MAX_IV, ivDef: MAX_IV, ivSta: MAX_IV };

export function calculateCp(baseStats: BaseStats, ivs: Ivs, level: number): number {
  const multiplier = getCpMultiplier(level);
  const attack = baseStats.baseAtk + ivs.ivAtk;
  const defense = baseStats.baseDef + ivs.ivDef;
  const stamina = baseStats.baseSta + ivs.ivSta;
  const cp = (attack * Math.sqrt(defense) * Math.sqrt(stamina) * multiplier * multiplier) / 10;
  return Math.max(MIN_CP, Math.floor(cp));
}

export function calculateHp(baseStats: BaseStats, ivs: Ivs, level: number): number {
  return Math.max(MIN_HP, Math.floor((baseStats.baseSta + ivs.ivSta) * getCpMultiplier(level)));
}

/** Returns the IV sum as a percentage of 45, rounded to 0.1. */
export function calculateIvPercent(ivs: Ivs): number {
  return Math.round(((ivs.ivAtk + ivs.ivDef + ivs.ivSta) / (3 * MAX_IV)) * 1000) / 10;
}

/** Returns the CP range of an encounter at `level` whose IVs are each at least `ivFloor`. */
export function calculateCpRange(baseStats: BaseStats, level: number, ivFloor: number): CpRange {
  return {
    min: calculateCp(baseStats, { ivAtk: ivFloor, ivDef: ivFloor, ivSta: ivFloor }, level),
    max: calculateCp(baseStats, PERFECT_IVS, level),
  };
}
