import type { Catalog } from '../catalog/createCatalog.ts';
import type { MegaKind, Species } from '../catalog/types.ts';
import { CREATURE_STATUSES, type MegaForm } from '../collection/creature.ts';
import {
  fillDerivedStats,
  type CreatureValues,
  type StatValues,
} from '../collection/creatureValues.ts';
import { SCANNED_MEGA_LEVEL } from '../stats/boostedStats.ts';
import { BEST_BUDDY_LEVEL_BONUS } from '../stats/findLevels.ts';
import { compareIvs, type ImportItem } from './proposeMatches.ts';
import type { Appraisal } from './types.ts';

type BaseValues = Pick<StatValues, 'cp' | 'hp' | 'level'>;

const BASE_FIELDS = ['cp', 'hp', 'level'] as const;
const UNKNOWN_VALUES: BaseValues = { cp: null, hp: null, level: null };

/** Returns what `appraisal` proves about the creature without its Mega or Best Buddy boost. */
function getUnboostedValues(
  saved: CreatureValues,
  { cp, hp, level, megaKind, canBeMega, hasBuddyBoost }: Appraisal,
  forms: readonly Species[],
): BaseValues {
  const isBuddyBoosted =
    hasBuddyBoost ||
    (saved.isBuddy && saved.level !== null && level === saved.level + BEST_BUDDY_LEVEL_BONUS);
  if (!canBeMega && !isBuddyBoosted) {
    return { cp, hp, level };
  }
  // Super Max adds levels too, and the screen does not show whether it applies.
  const canSuperMax = forms.some(({ mega }) => mega?.kind === megaKind && mega.superMaxLevelBonus);
  if (level === null || canSuperMax || (canBeMega && !megaKind)) {
    return UNKNOWN_VALUES;
  }
  return { ...UNKNOWN_VALUES, level: isBuddyBoosted ? level - BEST_BUDDY_LEVEL_BONUS : level };
}

/** A saved value fills in for an unread one only while nothing shows that it is out of date. */
function mergeBaseValues(saved: CreatureValues, appraisal: Appraisal, scanned: BaseValues) {
  const isCurrent =
    compareIvs(saved, appraisal.ivs) !== 'different' &&
    BASE_FIELDS.every(
      field => saved[field] === null || scanned[field] === null || saved[field] === scanned[field],
    );
  if (appraisal.canBeMega) {
    const hasSavedValues = BASE_FIELDS.some(field => saved[field] !== null);
    return hasSavedValues && !isCurrent ? saved : { ...saved, level: saved.level ?? scanned.level };
  }
  const fallback = isCurrent ? saved : UNKNOWN_VALUES;
  return {
    cp: scanned.cp ?? fallback.cp,
    hp: scanned.hp ?? fallback.hp,
    level: scanned.level ?? fallback.level,
  };
}

function attachMegaForm(megaForms: MegaForm[], kind: MegaKind, uri?: string): MegaForm[] {
  const allForms = megaForms.some(megaForm => megaForm.kind === kind)
    ? megaForms
    : [...megaForms, { kind, megaLevel: SCANNED_MEGA_LEVEL, screenshotUri: null }];
  return allForms.map(megaForm =>
    megaForm.kind === kind && uri ? { ...megaForm, screenshotUri: uri } : megaForm,
  );
}

/** Applies a scan to `saved`. Everything that a scan cannot see stays as it is. */
export function mergeAppraisal(
  saved: CreatureValues,
  { appraisal, megaScreenshotUri }: ImportItem,
  catalog: Catalog,
): CreatureValues {
  const { speciesId, formCandidates, megaKind } = appraisal;
  const form = formCandidates.includes(saved.form) ? saved.form : (formCandidates[0] ?? saved.form);
  const scanned = getUnboostedValues(saved, appraisal, catalog.listForms(speciesId));
  const { cp, hp, level } = mergeBaseValues(saved, appraisal, scanned);
  const merged: CreatureValues = {
    ...saved,
    ...appraisal.ivs,
    form,
    cp,
    hp,
    level,
    caughtDate: appraisal.caughtDate ?? saved.caughtDate,
    status: CREATURE_STATUSES.filter(
      status => saved.status.includes(status) || (status === 'lucky' && appraisal.isLucky),
    ),
    megaForms: megaKind
      ? attachMegaForm(saved.megaForms, megaKind, megaScreenshotUri)
      : saved.megaForms,
  };
  // A boosted screen shows no base values, so they are computed. An unread field stays unknown.
  const species = catalog.findSpecies(merged);
  const isBoosted = megaKind !== null || scanned.level !== appraisal.level;
  return species && isBoosted ? fillDerivedStats(species, merged) : merged;
}
