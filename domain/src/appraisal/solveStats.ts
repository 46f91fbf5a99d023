import type { Species } from '../catalog/types.ts';
import { calculateCp, calculateHp, PERFECT_IVS, type Ivs } from '../stats/combatStats.ts';
import { MAX_EFFECTIVE_LEVEL } from '../stats/cpMultiplier.ts';
import { listLevels, MAX_BUDDY_LEVEL } from '../stats/findLevels.ts';
import { getAgreedReading, getCommonValue } from './readings.ts';
import type { AppraisalEvidence } from './types.ts';

/** One form at one displayed level, with the CP and HP that the formulas give. */
export interface StatCandidate {
  species: Species;
  level: number;
  cp: number;
  hp: number;
}

export interface SolvedStats {
  /** The candidates that fit. Empty when the formulas confirm nothing. */
  candidates: StatCandidate[];
  cp: number | null;
  hp: number | null;
  ivs: Ivs | null;
  /** True when a CP reading and an HP reading fit the same candidate. */
  isVerified: boolean;
}

type StatEvidence = Pick<AppraisalEvidence, 'ivs' | 'cpReadings' | 'hpReadings'>;

const ZERO_IVS: Ivs = { ivAtk: 0, ivDef: 0, ivSta: 0 };
/** A CP that no formula can check needs more agreeing readings. */
const UNCHECKED_CP_READING_COUNT = 3;

function listCandidates(forms: readonly Species[], ivs: Ivs): StatCandidate[] {
  return forms.flatMap(species => {
    const maxLevel = MAX_BUDDY_LEVEL + (species.mega?.superMaxLevelBonus ?? 0);
    return listLevels(Math.min(maxLevel, MAX_EFFECTIVE_LEVEL)).map(level => ({
      species,
      level,
      cp: calculateCp(species, ivs, level),
      hp: calculateHp(species, ivs, level),
    }));
  });
}

/** Returns whether `cp` and `hp` are both inside the range of all IV spreads at some level. */
export function isPlausiblePair(forms: readonly Species[], cp: number, hp: number): boolean {
  const highest = listCandidates(forms, PERFECT_IVS);
  return listCandidates(forms, ZERO_IVS).some(
    (lowest, index) =>
      lowest.cp <= cp && cp <= highest[index]!.cp && lowest.hp <= hp && hp <= highest[index]!.hp,
  );
}

function solveWithoutIvs(forms: readonly Species[], evidence: StatEvidence): SolvedStats {
  const cp = getAgreedReading(evidence.cpReadings, UNCHECKED_CP_READING_COUNT);
  const hp = getAgreedReading(evidence.hpReadings);
  const isPlausible = cp !== null && hp !== null && isPlausiblePair(forms, cp, hp);
  return {
    candidates: [],
    cp: isPlausible ? cp : null,
    hp: isPlausible || cp === null ? hp : null,
    ivs: null,
    isVerified: false,
  };
}

/** Artwork can cover digits, so a shorter reading is no evidence against the computed CP. */
function contradictsCp(reading: number | null, candidates: StatCandidate[]): boolean {
  return (
    reading !== null && candidates.some(({ cp }) => String(reading).length >= String(cp).length)
  );
}

/** Checks the readings against the CP and HP formulas of `forms`, and drops what is uncertain. */
export function solveStats(forms: readonly Species[], evidence: StatEvidence): SolvedStats {
  const { ivs, cpReadings, hpReadings } = evidence;
  if (!ivs) {
    return solveWithoutIvs(forms, evidence);
  }
  const candidates = listCandidates(forms, ivs);
  const verified = candidates.filter(
    candidate => cpReadings.includes(candidate.cp) && hpReadings.includes(candidate.hp),
  );
  if (verified.length > 0) {
    return {
      candidates: verified,
      cp: getCommonValue(verified.map(candidate => candidate.cp)),
      hp: getCommonValue(verified.map(candidate => candidate.hp)),
      ivs,
      isVerified: true,
    };
  }

  const cp = getAgreedReading(cpReadings);
  const hp = getAgreedReading(hpReadings);
  const unsolved: SolvedStats = { candidates: [], cp: null, hp: null, ivs, isVerified: false };
  if (cp !== null && hp !== null && isPlausiblePair(forms, cp, hp)) {
    // Other IVs would explain both numbers, so the bars may have been captured in mid-animation.
    return { ...unsolved, ivs: null };
  }
  const fittingReadings = cpReadings.filter(reading =>
    candidates.some(candidate => candidate.cp === reading),
  );
  const fittingCp = getAgreedReading(fittingReadings);
  const fitsCp = candidates.filter(candidate => candidate.cp === fittingCp);
  const fitsHp = candidates.filter(candidate => candidate.hp === hp);
  if (fitsHp.length === 0) {
    return { ...unsolved, candidates: fitsCp, cp: fittingCp };
  }
  if (fitsCp.length > 0) {
    // Each number fits a different level, so either one can be the misread.
    return unsolved;
  }
  if (contradictsCp(cp, fitsHp)) {
    return { ...unsolved, hp };
  }
  const derivedCp = getCommonValue(fitsHp.map(candidate => candidate.cp));
  return { ...unsolved, candidates: fitsHp, cp: derivedCp, hp };
}
