import type { MegaKind, SpeciesReference } from '../catalog/types.ts';

export const CREATURE_STATUSES = [
  'shiny',
  'shadow',
  'purified',
  'lucky',
  'dynamax',
  'gigantamax',
] as const;
export type CreatureStatus = (typeof CREATURE_STATUSES)[number];

export interface MegaForm {
  kind: MegaKind;
  megaLevel: number;
  /** A local file URI until the upload succeeds, then the server path `/media/<id>`. */
  screenshotUri: string | null;
}

/** A creature that the player saved. Null means unknown; `form` is never a Mega form. */
export interface Creature extends SpeciesReference {
  id: string;
  nickname: string | null;
  cp: number | null;
  hp: number | null;
  level: number | null;
  ivAtk: number | null;
  ivDef: number | null;
  ivSta: number | null;
  fast: string | null;
  /** Up to two move ids; empty when unknown. */
  charged: string[];
  status: CreatureStatus[];
  /** `YYYY-MM-DD`. */
  caughtDate: string | null;
  isBuddy: boolean;
  megaForms: MegaForm[];
  needsDetails: boolean;
  createdAt: string;
  updatedAt: string;
}
