import type { MegaKind } from '../catalog/types.ts';
import type { Ivs } from '../stats/combatStats.ts';
import type { PrintedDate } from './caughtDate.ts';
import type { SpeciesMatch } from './matchSpeciesName.ts';

/** The fields that review can ask for, in the order in which it asks. */
export const APPRAISAL_FIELDS = ['species', 'form', 'cp', 'hp', 'ivs', 'caughtDate'] as const;
export type AppraisalField = (typeof APPRAISAL_FIELDS)[number];

/** The unverified readings of one screenshot. It is plain JSON and holds no recognized text. */
export interface AppraisalEvidence {
  species: SpeciesMatch;
  /** Null when the bars are missing or still animating. */
  ivs: Ivs | null;
  /** One value for each rendering of the field that OCR could read. */
  cpReadings: number[];
  hpReadings: number[];
  printedDate: PrintedDate | null;
  isLucky: boolean;
}

/** The values that the player entered in review. Each one overrides the evidence. */
export interface AppraisalAnswers {
  speciesId?: string;
  form?: string;
  cp?: number;
  hp?: number;
  ivs?: Ivs;
  caughtDate?: string;
}

/** What a screenshot certainly shows. Null means unread. */
export interface Appraisal {
  speciesId: string | null;
  /** Never a Mega form: for a Mega screenshot it is the form that evolved. */
  form: string | null;
  /** The forms that fit, with the species' default first. */
  formCandidates: string[];
  megaKind: MegaKind | null;
  /** True when a Mega form fits, even if unread fields leave `megaKind` open. */
  canBeMega: boolean;
  /** `cp`, `hp` and `level` are as displayed, so they include any Mega or Best Buddy boost. */
  cp: number | null;
  hp: number | null;
  level: number | null;
  /** True when the CP was not legible, and species, IVs and HP allow only this value. */
  isCpDerived: boolean;
  /** The computed HP that review offers when `hp` is unread. */
  suggestedHp: number | null;
  /** True above level 50. At a lower level the boost is indistinguishable from a power-up. */
  hasBuddyBoost: boolean;
  ivs: Ivs | null;
  caughtDate: string | null;
  /** The dates that review offers when the order of day and month is not certain. */
  dateCandidates: string[];
  isLucky: boolean;
  unreadFields: AppraisalField[];
}
