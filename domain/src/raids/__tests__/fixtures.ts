import { getBundledCatalog } from '../../catalog/index.ts';
import { createCreature, type Creature } from '../../collection/index.ts';
import type { RaidBoss, RaidTier, RankedCounter } from '../index.ts';

export const catalog = getBundledCatalog();

export function buildBoss(
  speciesId: string,
  tier: RaidTier,
  overrides: Partial<RaidBoss> = {},
): RaidBoss {
  return {
    id: `boss-${speciesId}`,
    speciesId,
    form: 'normal',
    tier,
    shadow: false,
    shiny: false,
    moves: [],
    activeFrom: '2027-01-13T06:00:00Z',
    activeTo: '2027-01-20T06:00:00Z',
    localTime: false,
    counters: [],
    counterCount: 0,
    isSample: false,
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Returns a level 40 creature with perfect IVs and unknown moves. Its id is `speciesId`. */
export function buildCreature(speciesId: string, overrides: Partial<Creature> = {}): Creature {
  const values = { speciesId, form: 'normal', level: 40, ivAtk: 15, ivDef: 15, ivSta: 15 };
  return { ...createCreature(values, speciesId, 0), ...overrides };
}

export function buildCopies(
  count: number,
  speciesId: string,
  overrides: Partial<Creature> = {},
): Creature[] {
  return Array.from({ length: count }, (_, index) =>
    buildCreature(speciesId, { id: `${speciesId}-${index}`, ...overrides }),
  );
}

export function buildCounter(
  speciesId: string,
  overrides: Partial<RankedCounter> = {},
): RankedCounter {
  return {
    speciesId,
    form: 'normal',
    shadow: false,
    fast: 'tackle',
    charged: 'swift',
    score: 1,
    ...overrides,
  };
}

export function formatCounter({ speciesId, form, shadow }: RankedCounter): string {
  return `${speciesId}/${form}${shadow ? '/shadow' : ''}`;
}

export const rayquaza = buildBoss('rayquaza', '5');
export const gigantamaxCharizard = buildBoss('charizard', 'gigantamax');
