import type { BaseStats, SpeciesReference } from '../catalog/types.ts';
import { calculateCp, calculateHp, IV_FIELDS, MAX_IV, type Ivs } from '../stats/combatStats.ts';
import { findLevels, listLevels } from '../stats/findLevels.ts';
import type { Creature } from './creature.ts';

/** The fields that a player or an import supplies. */
export type CreatureValues = Omit<Creature, 'id' | 'needsDetails' | 'createdAt' | 'updatedAt'>;
export type PartialCreatureValues = SpeciesReference & Partial<CreatureValues>;

export const STAT_FIELDS = ['cp', 'hp', 'level', ...IV_FIELDS] as const;
export type StatValues = Pick<Creature, (typeof STAT_FIELDS)[number]>;

const CP_TOLERANCE = 1;

/** Sets each absent field to unknown and drops properties that are not creature values. */
export function createCreatureValues(values: PartialCreatureValues): CreatureValues {
  return {
    speciesId: values.speciesId,
    form: values.form,
    nickname: values.nickname || null,
    cp: values.cp ?? null,
    hp: values.hp ?? null,
    level: values.level ?? null,
    ivAtk: values.ivAtk ?? null,
    ivDef: values.ivDef ?? null,
    ivSta: values.ivSta ?? null,
    fast: values.fast ?? null,
    charged: values.charged ?? [],
    status: values.status ?? [],
    caughtDate: values.caughtDate ?? null,
    isBuddy: values.isBuddy ?? false,
    megaForms: values.megaForms ?? [],
  };
}

/** Returns null unless all three IVs are known. */
export function getKnownIvs({ ivAtk, ivDef, ivSta }: Pick<Creature, keyof Ivs>): Ivs | null {
  return ivAtk === null || ivDef === null || ivSta === null ? null : { ivAtk, ivDef, ivSta };
}

export function hasUnknownStats(values: StatValues): boolean {
  return STAT_FIELDS.some(field => values[field] === null);
}

/**
 * Fills an unknown level, CP or HP where the other values allow exactly one result.
 * It never replaces a known value. `values` must have passed `validateCreature`.
 */
export function fillDerivedStats<Values extends StatValues>(
  baseStats: BaseStats,
  values: Values,
): Values {
  const ivs = getKnownIvs(values);
  if (!ivs || !hasUnknownStats(values)) {
    return values;
  }
  const [level, otherLevel] =
    values.level === null ? findLevels(baseStats, ivs, values) : [values.level];
  if (level === undefined || otherLevel !== undefined) {
    return values;
  }
  return {
    ...values,
    level,
    cp: values.cp ?? calculateCp(baseStats, ivs, level),
    hp: values.hp ?? calculateHp(baseStats, ivs, level),
  };
}

/**
 * The "check values" rule: true when `cp` is more than 1 outside what the known level and IVs
 * allow. `values` must have passed `validateCreature`.
 */
export function hasCpMismatch(baseStats: BaseStats, values: StatValues): boolean {
  const { cp, level, ivAtk, ivDef, ivSta } = values;
  if (cp === null) {
    return false;
  }
  const lowestIvs = { ivAtk: ivAtk ?? 0, ivDef: ivDef ?? 0, ivSta: ivSta ?? 0 };
  const highestIvs = { ivAtk: ivAtk ?? MAX_IV, ivDef: ivDef ?? MAX_IV, ivSta: ivSta ?? MAX_IV };
  return (level === null ? listLevels() : [level]).every(
    candidateLevel =>
      cp < calculateCp(baseStats, lowestIvs, candidateLevel) - CP_TOLERANCE ||
      cp > calculateCp(baseStats, highestIvs, candidateLevel) + CP_TOLERANCE,
  );
}
