import { z } from 'zod';
import {
  type CounterEntry,
  DEFAULT_COUNTER_LEVEL,
  MAX_BATTLE_ROLES,
  RAID_TIERS,
  type RaidBoss,
  WEATHERS,
} from '../../../domain/src/index.ts';
import { creatureTypeSchema } from '../catalog/catalog.schemas.ts';
import {
  identifierSchema,
  instantSchema,
  speciesReferenceSchema,
} from '../content/content.schemas.ts';

const raidTierSchema = z.enum(RAID_TIERS).meta({ id: 'RaidTier' });

export const counterEntrySchema = speciesReferenceSchema
  .extend({
    shadow: z.boolean(),
    fast: identifierSchema,
    charged: identifierSchema,
    score: z.number(),
    hiddenPowerType: creatureTypeSchema.optional(),
    maxBattle: z
      .object({
        role: z.enum(MAX_BATTLE_ROLES),
        gigantamax: z.boolean(),
        moveType: creatureTypeSchema,
      })
      .optional(),
    verified: z.boolean(),
  })
  .meta({ id: 'CounterEntry' }) satisfies z.ZodType<CounterEntry>;

const counterListShape = { counters: z.array(counterEntrySchema), counterCount: z.int() };

export const counterListSchema = z.object(counterListShape).meta({ id: 'CounterList' });

/** The fields that an editor writes. */
export const bossFieldsSchema = speciesReferenceSchema.extend({
  id: identifierSchema,
  tier: raidTierSchema,
  shadow: z.boolean(),
  shiny: z.boolean(),
  moves: z.array(identifierSchema).max(30),
  activeFrom: instantSchema,
  activeTo: instantSchema,
  localTime: z.boolean(),
});

export const bossSchema = bossFieldsSchema
  .extend({ ...counterListShape, isSample: z.boolean(), updatedAt: instantSchema })
  .meta({ id: 'RaidBoss' }) satisfies z.ZodType<RaidBoss>;

export const bossListSchema = z.array(bossSchema);

export const counterQuerySchema = z.object({
  level: z.coerce.number().min(1).max(51).multipleOf(0.5).default(DEFAULT_COUNTER_LEVEL),
  weather: z.enum(WEATHERS).optional(),
  bossFast: identifierSchema.optional(),
  bossCharged: identifierSchema.optional(),
});
