import type { Catalog } from '../catalog/createCatalog.ts';
import type { Species } from '../catalog/types.ts';
import { MAX_POWER_UP_LEVEL } from '../stats/cpMultiplier.ts';
import { listPossibleDates, resolveCaughtDate, type DateOrder } from './caughtDate.ts';
import { getCommonValue } from './readings.ts';
import { isPlausiblePair, solveStats, type SolvedStats } from './solveStats.ts';
import {
  APPRAISAL_FIELDS,
  type Appraisal,
  type AppraisalAnswers,
  type AppraisalEvidence,
} from './types.ts';

export interface AppraisalContext {
  catalog: Catalog;
  /** From `inferDateOrder`, over the whole batch. */
  dateOrder: DateOrder | null;
  /** The device's local date as `YYYY-MM-DD`. */
  today: string;
}

function getBaseForm(species: Species): string {
  return species.mega?.baseForm ?? species.form;
}

/** An answer is certain, so it replaces the readings with a set that agrees. */
function applyAnswers(evidence: AppraisalEvidence, answers: AppraisalAnswers): AppraisalEvidence {
  const { speciesId, cp, hp, ivs } = answers;
  return {
    ...evidence,
    species: speciesId ? { speciesIds: [speciesId], isExact: true } : evidence.species,
    ivs: ivs ?? evidence.ivs,
    cpReadings: cp === undefined ? evidence.cpReadings : [cp, cp, cp],
    hpReadings: hp === undefined ? evidence.hpReadings : [hp, hp],
  };
}

/** Returns the species when its name is exact, or when CP and HP confirm just one near match. */
export function identifySpecies(evidence: AppraisalEvidence, catalog: Catalog): string | null {
  const { speciesIds, isExact } = evidence.species;
  return getCommonValue(
    speciesIds.filter(id => isExact || solveStats(catalog.listForms(id), evidence).isVerified),
  );
}

/** Drops forms that are not in the game yet, unless only such a form fits. */
function solveForms(forms: readonly Species[], evidence: AppraisalEvidence) {
  const releasedForms = forms.filter(species => species.isReleased);
  const released = solveStats(releasedForms, evidence);
  const all = solveStats(forms, evidence);
  const useAll = releasedForms.length === 0 || (all.isVerified && !released.isVerified);
  return useAll ? { stats: all, forms } : { stats: released, forms: releasedForms };
}

function fitsMegaForm({ candidates, cp, hp }: SolvedStats, forms: readonly Species[]): boolean {
  if (candidates.length > 0) {
    return candidates.some(({ species }) => species.mega);
  }
  const megaForms = forms.filter(species => species.mega);
  return cp !== null && hp !== null && isPlausiblePair(megaForms, cp, hp);
}

function describeCandidates({ candidates }: SolvedStats, forms: readonly Species[]) {
  const fittingForms = candidates.length > 0 ? candidates.map(({ species }) => species) : forms;
  const formCandidates = [...new Set(fittingForms.map(getBaseForm))];
  const level = getCommonValue(candidates.map(candidate => candidate.level));
  return {
    form: getCommonValue(formCandidates),
    formCandidates,
    level,
    megaKind: getCommonValue(candidates.map(({ species }) => species.mega?.kind ?? null)),
    hasBuddyBoost:
      level !== null &&
      candidates.every(
        ({ species }) => level > MAX_POWER_UP_LEVEL + (species.mega?.superMaxLevelBonus ?? 0),
      ),
  };
}

/**
 * Turns `evidence` into certain values. Call it again after each answer in review: one answer
 * often settles other fields, as the species does for CP, HP and level.
 */
export function resolveAppraisal(
  scannedEvidence: AppraisalEvidence,
  { catalog, dateOrder, today }: AppraisalContext,
  answers: AppraisalAnswers = {},
): Appraisal {
  const evidence = applyAnswers(scannedEvidence, answers);
  const speciesId = identifySpecies(evidence, catalog);
  const allowedForms = (speciesId ? catalog.listForms(speciesId) : []).filter(
    species => answers.form === undefined || getBaseForm(species) === answers.form,
  );
  const { stats, forms } = solveForms(allowedForms, evidence);
  const { printedDate } = evidence;
  const values = {
    ...describeCandidates(stats, forms),
    speciesId,
    cp: answers.cp ?? stats.cp,
    hp: answers.hp ?? stats.hp,
    ivs: answers.ivs ?? stats.ivs,
    caughtDate:
      answers.caughtDate ?? (printedDate && resolveCaughtDate(printedDate, dateOrder, today)),
  };
  const isUnread = {
    species: speciesId === null,
    form: values.formCandidates.length > 1,
    cp: values.cp === null,
    hp: values.hp === null,
    ivs: values.ivs === null,
    caughtDate: values.caughtDate === null,
  };
  return {
    ...values,
    canBeMega: fitsMegaForm({ ...stats, cp: values.cp, hp: values.hp }, forms),
    isCpDerived: values.cp !== null && !evidence.cpReadings.includes(values.cp),
    suggestedHp: isUnread.hp ? getCommonValue(stats.candidates.map(({ hp }) => hp)) : null,
    dateCandidates: isUnread.caughtDate && printedDate ? listPossibleDates(printedDate, today) : [],
    isLucky: evidence.isLucky,
    unreadFields: APPRAISAL_FIELDS.filter(field => isUnread[field]),
  };
}
