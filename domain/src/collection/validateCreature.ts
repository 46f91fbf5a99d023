import { MEGA_KINDS } from '../catalog/types.ts';
import { SUPER_MAX_MEGA_LEVEL } from '../stats/boostedStats.ts';
import { MAX_IV, MIN_CP, MIN_HP } from '../stats/combatStats.ts';
import { MIN_LEVEL } from '../stats/cpMultiplier.ts';
import { LEVEL_STEP, MAX_BUDDY_LEVEL } from '../stats/findLevels.ts';
import type { CreatureStatus, MegaForm } from './creature.ts';
import { STAT_FIELDS, type CreatureValues } from './creatureValues.ts';

export interface NumberLimit {
  min: number;
  max: number;
  step: number;
}

const IV_LIMIT = { min: 0, max: MAX_IV, step: 1 };

export const CREATURE_LIMITS = {
  cp: { min: MIN_CP, max: 9999, step: 1 },
  hp: { min: MIN_HP, max: 999, step: 1 },
  level: { min: MIN_LEVEL, max: MAX_BUDDY_LEVEL, step: LEVEL_STEP },
  ivAtk: IV_LIMIT,
  ivDef: IV_LIMIT,
  ivSta: IV_LIMIT,
  megaLevel: { min: 0, max: SUPER_MAX_MEGA_LEVEL, step: 1 },
  maxNicknameLength: 40,
  maxIdentifierLength: 64,
  maxChargedMoveCount: 2,
  /** The game's field test began in March 2016. */
  minCaughtDate: '2016-01-01',
} as const;

export type CreatureErrorCode =
  | 'required'
  | 'not_a_number'
  | 'out_of_range'
  | 'invalid_step'
  | 'too_long'
  | 'invalid_character'
  | 'invalid_date'
  | 'date_too_early'
  | 'date_in_future'
  | 'too_many'
  | 'duplicate'
  | 'shadow_and_purified'
  | 'mega_form';

export type CreatureErrors = Partial<Record<keyof CreatureValues, CreatureErrorCode>>;
type CheckResult = CreatureErrorCode | undefined;

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const IDENTIFIER = /^[a-z0-9_]+$/;
// eslint-disable-next-line no-control-regex -- U+FFFD is what a wrong text encoding leaves.
const UNPRINTABLE_CHARACTER = /[\u0000-\u001f\ufffd]/;

function checkNumber(value: number, { min, max, step }: NumberLimit): CheckResult {
  if (Number.isNaN(value)) {
    return 'not_a_number';
  }
  if (value < min || value > max) {
    return 'out_of_range';
  }
  return value % step === 0 ? undefined : 'invalid_step';
}

function checkIdentifier(identifier: string): CheckResult {
  if (!identifier) {
    return 'required';
  }
  if (identifier.length > CREATURE_LIMITS.maxIdentifierLength) {
    return 'too_long';
  }
  return IDENTIFIER.test(identifier) ? undefined : 'invalid_character';
}

function checkUnique(items: readonly string[]): CheckResult {
  return items.some((item, index) => items.indexOf(item) !== index) ? 'duplicate' : undefined;
}

function checkForm(form: string): CheckResult {
  return MEGA_KINDS.some(kind => kind === form) ? 'mega_form' : checkIdentifier(form);
}

function checkNickname(nickname: string): CheckResult {
  if (nickname.length > CREATURE_LIMITS.maxNicknameLength) {
    return 'too_long';
  }
  return UNPRINTABLE_CHARACTER.test(nickname) ? 'invalid_character' : undefined;
}

function checkChargedMoves(moveIds: string[]): CheckResult {
  if (moveIds.length > CREATURE_LIMITS.maxChargedMoveCount) {
    return 'too_many';
  }
  return checkUnique(moveIds) ?? moveIds.map(checkIdentifier).find(Boolean);
}

function checkStatus(status: CreatureStatus[]): CheckResult {
  const hasConflict = status.includes('shadow') && status.includes('purified');
  return hasConflict ? 'shadow_and_purified' : checkUnique(status);
}

function checkCaughtDate(caughtDate: string, today: string | undefined): CheckResult {
  const [, year = NaN, month = NaN, day = NaN] = ISO_DATE.exec(caughtDate)?.map(Number) ?? [];
  // `Date.UTC` moves a day that does not exist into another month.
  if (new Date(Date.UTC(year, month - 1, day)).getUTCMonth() !== month - 1) {
    return 'invalid_date';
  }
  if (caughtDate < CREATURE_LIMITS.minCaughtDate) {
    return 'date_too_early';
  }
  return today !== undefined && caughtDate > today ? 'date_in_future' : undefined;
}

function checkMegaForms(megaForms: MegaForm[]): CheckResult {
  return (
    checkUnique(megaForms.map(({ kind }) => kind)) ??
    megaForms
      .map(({ megaLevel }) => checkNumber(megaLevel, CREATURE_LIMITS.megaLevel))
      .find(Boolean)
  );
}

/**
 * Returns an error code for each invalid field; an empty object means that `values` can be saved.
 * It does not consult the catalog, because a record may come from a device with a newer one.
 * `today` (`YYYY-MM-DD` in the player's time zone) enables the check for a future caught date.
 */
export function validateCreature(values: CreatureValues, today?: string): CreatureErrors {
  const errors: CreatureErrors = {};
  const addError = (field: keyof CreatureValues, code: CheckResult) => {
    if (code) {
      errors[field] = code;
    }
  };

  addError('speciesId', checkIdentifier(values.speciesId));
  addError('form', checkForm(values.form));
  for (const field of STAT_FIELDS) {
    const value = values[field];
    if (value !== null) {
      addError(field, checkNumber(value, CREATURE_LIMITS[field]));
    }
  }
  if (values.nickname !== null) {
    addError('nickname', checkNickname(values.nickname));
  }
  if (values.fast !== null) {
    addError('fast', checkIdentifier(values.fast));
  }
  if (values.caughtDate !== null) {
    addError('caughtDate', checkCaughtDate(values.caughtDate, today));
  }
  addError('charged', checkChargedMoves(values.charged));
  addError('status', checkStatus(values.status));
  addError('megaForms', checkMegaForms(values.megaForms));
  return errors;
}
