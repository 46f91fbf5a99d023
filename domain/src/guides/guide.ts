import type { CreatureType, SpeciesReference } from '../catalog/types.ts';
import type { RankedCounter } from '../raids/raidBoss.ts';
import type { LocalizedText } from '../text/language.ts';

export const GUIDE_KINDS = ['egg', 'research', 'rocket', 'promo'] as const;
export type GuideKind = (typeof GUIDE_KINDS)[number];

export const EGG_SOURCES = ['standard', 'adventure_sync', 'gift_exchange'] as const;
export const RESEARCH_CATEGORIES = [
  'event',
  'catch',
  'throw',
  'battle',
  'explore',
  'training',
  'buddy',
  'rocket',
  'other',
] as const;
export const VILLAIN_RANKS = ['boss', 'leader', 'grunt'] as const;
export const MAX_EGG_RARITY = 5;

export interface Encounter extends SpeciesReference {
  shinyAvailable: boolean;
}

export interface EggEntry extends Encounter {
  /** From 1, the most common, to 5, as the game's egg icons show it. */
  rarity: number;
  isRegional: boolean;
}

export interface EggPool {
  distanceKm: number;
  source: (typeof EGG_SOURCES)[number];
  entries: EggEntry[];
}

export interface ResearchTask {
  category: (typeof RESEARCH_CATEGORIES)[number];
  task: LocalizedText;
  encounters: Encounter[];
  items: { name: LocalizedText; amount: number }[];
}

export interface VillainSlot {
  options: Encounter[];
  /** Whether the creature of this slot can be caught after a win. */
  isCatchable: boolean;
}

export interface VillainLineup {
  rank: (typeof VILLAIN_RANKS)[number];
  name: LocalizedText;
  /** What a grunt says before the battle, which is how players tell them apart. */
  quote: LocalizedText | null;
  type: CreatureType | null;
  slots: VillainSlot[];
}

interface PromoCode {
  code: string;
  reward: LocalizedText;
}

interface GuideRecord<Kind extends GuideKind, Payload> {
  id: string;
  kind: Kind;
  payload: Payload;
  validTo: string | null;
  isSample: boolean;
  updatedAt: string;
}

export type EggGuide = GuideRecord<'egg', EggPool>;
export type ResearchGuide = GuideRecord<'research', ResearchTask>;
export type PromoGuide = GuideRecord<'promo', PromoCode>;
export type VillainGuide = GuideRecord<'rocket', VillainLineup> & {
  /** One counter per slot. The server computes it, and sends it to subscribers only. */
  counterTeam?: RankedCounter[];
};

export type Guide = EggGuide | ResearchGuide | VillainGuide | PromoGuide;
export type GuideOfKind<Kind extends GuideKind> = Extract<Guide, { kind: Kind }>;

export function isGuideValid({ validTo }: Pick<Guide, 'validTo'>, nowMs: number): boolean {
  return validTo === null || Date.parse(validTo) > nowMs;
}

export function selectGuides<Kind extends GuideKind>(
  guides: readonly Guide[],
  kind: Kind,
): GuideOfKind<Kind>[] {
  return guides.filter((guide): guide is GuideOfKind<Kind> => guide.kind === kind);
}
