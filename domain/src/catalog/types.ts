import type { LocalizedText } from '../text/language.ts';

/** In the index order of the game master's `attackScalar`. */
export const CREATURE_TYPES = [
  'normal',
  'fighting',
  'flying',
  'poison',
  'ground',
  'rock',
  'bug',
  'ghost',
  'steel',
  'fire',
  'water',
  'grass',
  'electric',
  'psychic',
  'ice',
  'dragon',
  'dark',
  'fairy',
] as const;
export type CreatureType = (typeof CREATURE_TYPES)[number];

export const WEATHERS = [
  'clear',
  'rainy',
  'partly_cloudy',
  'cloudy',
  'windy',
  'snow',
  'fog',
] as const;
export type Weather = (typeof WEATHERS)[number];

export const MEGA_KINDS = ['mega', 'mega_x', 'mega_y', 'primal'] as const;
export type MegaKind = (typeof MEGA_KINDS)[number];

export interface BaseStats {
  baseAtk: number;
  baseDef: number;
  baseSta: number;
}

/** Identifies one catalog entry, for example `{speciesId: 'mr_mime', form: 'galar'}`. */
export interface SpeciesReference {
  speciesId: string;
  form: string;
}

export interface MegaData {
  kind: MegaKind;
  /** The form that evolves into this one and that a raid against it yields. */
  baseForm: string;
  /** Levels added at Mega Level 4, or null where the game has no Super Max for this form. */
  superMaxLevelBonus: number | null;
  /** The additional "+" charged move, available from Mega Level 1. */
  specialMove: string | null;
}

export interface ShadowData {
  shadowMove: string;
  purifiedMove: string;
  isReleased: boolean;
}

/** One form of one species. Mega and Primal forms are entries of their own, with `mega` set. */
export interface Species extends BaseStats {
  /** The lower-case English name, shared by all forms of the species. */
  id: string;
  form: string;
  dex: number;
  /** The species name without the form, as the appraisal screen shows it. */
  name: LocalizedText;
  /** The name with the form, such as "Alolan Meowth". Absent where it equals `name`. */
  displayName?: LocalizedText;
  /** The form alone, such as "Alola". Absent for a default form that the game does not name. */
  formName?: LocalizedText;
  types: CreatureType[];
  fastMoves: string[];
  /** Includes signature moves that come with the form. */
  chargedMoves: string[];
  /** Fast and charged moves that need an Elite TM or an event. Disjoint from the lists above. */
  eliteMoves: string[];
  familyId: string;
  /** Direct evolutions, without Mega forms. */
  evolutions: (SpeciesReference & { candyCost: number })[];
  rarity: 'standard' | 'legendary' | 'mythical' | 'ultra_beast';
  isReleased: boolean;
  mega?: MegaData;
  shadow?: ShadowData;
  canDynamax: boolean;
  canGigantamax: boolean;
  /** The type of the G-Max move, or of the fixed Max move of a species that has one. */
  maxMoveType?: CreatureType;
}

export interface Move {
  /** The lower-case move name without the game master's `_FAST` suffix, such as `frenzy_plant`. */
  id: string;
  name: LocalizedText;
  type: CreatureType;
  kind: 'fast' | 'charged';
  power: number;
  /** Positive: the energy that a fast move gains or a charged move costs. */
  energy: number;
  durationMs: number;
}

export interface CatalogSnapshot {
  /** The ISO instant of the source data. A later version replaces an earlier one. */
  version: string;
  /** Sorted by `dex`, with the default form of each species first. */
  species: Species[];
  moves: Move[];
  typeNames: Record<CreatureType, LocalizedText>;
  weatherNames: Record<Weather, LocalizedText>;
}
