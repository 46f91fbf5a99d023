import { z } from 'zod';
import {
  EGG_SOURCES,
  type Guide,
  type GuideKind,
  MAX_EGG_RARITY,
  RESEARCH_CATEGORIES,
  VILLAIN_RANKS,
} from '../../../domain/src/index.ts';
import { creatureTypeSchema } from '../catalog/catalog.schemas.ts';
import {
  identifierSchema,
  instantSchema,
  localizedTextSchema,
  speciesReferenceSchema,
} from '../content/content.schemas.ts';

const encounterSchema = speciesReferenceSchema.extend({ shinyAvailable: z.boolean() });

const eggPoolSchema = z.object({
  distanceKm: z.int().min(1).max(99),
  source: z.enum(EGG_SOURCES),
  entries: z
    .array(
      encounterSchema.extend({
        rarity: z.int().min(1).max(MAX_EGG_RARITY),
        isRegional: z.boolean(),
      }),
    )
    .min(1)
    .max(100),
});

const researchTaskSchema = z.object({
  category: z.enum(RESEARCH_CATEGORIES),
  task: localizedTextSchema,
  encounters: z.array(encounterSchema).max(50),
  items: z
    .array(z.object({ name: localizedTextSchema, amount: z.int().min(1).max(1_000_000) }))
    .max(20),
});

const villainLineupSchema = z.object({
  rank: z.enum(VILLAIN_RANKS),
  name: localizedTextSchema,
  quote: localizedTextSchema.nullable(),
  type: creatureTypeSchema.nullable(),
  slots: z
    .array(z.object({ options: z.array(encounterSchema).min(1).max(3), isCatchable: z.boolean() }))
    .length(3),
});

const promoCodeSchema = z.object({
  code: z.string().regex(/^\S{1,64}$/),
  reward: localizedTextSchema,
});

const villainCounterSchema = speciesReferenceSchema.extend({
  shadow: z.boolean(),
  fast: identifierSchema,
  charged: identifierSchema,
  score: z.number(),
  hiddenPowerType: creatureTypeSchema.optional(),
});

function createGuideSchema<Kind extends GuideKind, Payload extends z.ZodType>(
  kind: Kind,
  payload: Payload,
) {
  return z.object({
    id: identifierSchema,
    kind: z.literal(kind),
    payload,
    validTo: instantSchema.nullable(),
    isSample: z.boolean(),
    updatedAt: instantSchema,
  });
}

export const eggGuideSchema = createGuideSchema('egg', eggPoolSchema);
export const researchGuideSchema = createGuideSchema('research', researchTaskSchema);
export const villainGuideSchema = createGuideSchema('rocket', villainLineupSchema);
export const promoGuideSchema = createGuideSchema('promo', promoCodeSchema);

export const guideSchema = z
  .discriminatedUnion('kind', [
    eggGuideSchema,
    researchGuideSchema,
    villainGuideSchema.extend({ counterTeam: z.array(villainCounterSchema).optional() }),
    promoGuideSchema,
  ])
  .meta({ id: 'Guide' }) satisfies z.ZodType<Guide>;

export const guideListSchema = z.array(guideSchema);
