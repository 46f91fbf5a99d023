import { z } from 'zod';
import { bossFieldsSchema, counterEntrySchema } from '../bosses/bosses.schemas.ts';
import {
  identifierSchema,
  instantSchema,
  speciesReferenceSchema,
} from '../content/content.schemas.ts';
import { eventSchema } from '../events/events.schemas.ts';
import {
  eggGuideSchema,
  promoGuideSchema,
  researchGuideSchema,
  villainGuideSchema,
} from '../guides/guides.schemas.ts';

export const RESOURCE_NAMES = ['events', 'bosses', 'guides', 'releases'] as const;
export const resourceNameSchema = z.enum(RESOURCE_NAMES).meta({ id: 'AdminResourceName' });
export type ResourceName = z.infer<typeof resourceNameSchema>;

/** In the format that the database returns, so that equal times compare as equal. */
const columnInstantSchema = z.iso
  .datetime({ abort: true })
  .overwrite(instant => new Date(instant).toISOString());

/** The version of the stored record that an edit is based on. A new record has none. */
const updatedAtSchema = columnInstantSchema.optional();

const contentShape = {
  isPublished: z.boolean(),
  isSample: z.boolean().optional(),
  updatedAt: updatedAtSchema,
};

export const adminEventSchema = eventSchema
  .extend({
    ...contentShape,
    startUtc: columnInstantSchema.nullable(),
    endUtc: columnInstantSchema.nullable(),
    previousSchedule: eventSchema.shape.previousSchedule.optional(),
  })
  .meta({ id: 'AdminEvent' });

export const adminBossSchema = bossFieldsSchema
  .extend({
    ...contentShape,
    activeFrom: columnInstantSchema,
    activeTo: columnInstantSchema,
    verifiedFingerprint: z.hash('sha256').nullable().default(null),
  })
  .meta({ id: 'AdminBoss' });

const guideShape = { ...contentShape, validTo: columnInstantSchema.nullable() };

export const adminGuideSchema = z
  .discriminatedUnion('kind', [
    eggGuideSchema.extend(guideShape),
    researchGuideSchema.extend(guideShape),
    villainGuideSchema.extend(guideShape),
    promoGuideSchema.extend(guideShape),
  ])
  .meta({ id: 'AdminGuide' });

export const adminReleaseSchema = speciesReferenceSchema
  .extend({
    id: identifierSchema,
    isReleased: z.boolean(),
    isShadowReleased: z.boolean(),
    updatedAt: updatedAtSchema,
  })
  .meta({ id: 'AdminRelease' });

export const adminRecordSchema = z
  .union([adminEventSchema, adminBossSchema, adminGuideSchema, adminReleaseSchema])
  .meta({ id: 'AdminRecord' });

export const periodSchema = z.enum(['current', 'past', 'all']).default('all');

export const changeSchema = z
  .object({
    id: z.int(),
    resource: resourceNameSchema,
    recordId: z.string(),
    source: z.enum(['form', 'import', 'revert']),
    editorEmail: z.string().nullable(),
    // Not `adminRecordSchema`, which an old change need not match after the schema has evolved.
    before: z.looseObject({ id: z.string() }).nullable(),
    after: z.looseObject({ id: z.string() }).nullable(),
    changedFields: z.array(z.string()),
    createdAt: instantSchema,
  })
  .meta({ id: 'AdminChange' });

export const changeQuerySchema = z.object({
  resource: resourceNameSchema.optional(),
  recordId: identifierSchema.optional(),
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(100).default(25),
});

export const changePageSchema = z.object({ changes: z.array(changeSchema), total: z.int() });

export const exportSchema = z
  .object({
    events: z.array(adminEventSchema),
    bosses: z.array(adminBossSchema),
    guides: z.array(adminGuideSchema),
    releases: z.array(adminReleaseSchema),
  })
  .meta({ id: 'AdminExport' });

/** The records are validated one by one, so that a reply can list the problems of all of them. */
export const importSchema = z.partialRecord(z.enum(RESOURCE_NAMES), z.array(z.unknown()));

export const importReportSchema = z
  .object({
    created: z.array(z.string()),
    updated: z.array(z.string()),
    unchangedCount: z.int(),
  })
  .meta({ id: 'AdminImportReport' });

export const bossDefinitionSchema = bossFieldsSchema.pick({
  speciesId: true,
  form: true,
  tier: true,
  shadow: true,
  moves: true,
});

export const rankingSchema = z
  .object({
    counters: z.array(counterEntrySchema.omit({ verified: true })),
    fingerprint: z.string(),
  })
  .meta({ id: 'AdminRanking' });

export type AdminEvent = z.infer<typeof adminEventSchema>;
export type AdminBoss = z.infer<typeof adminBossSchema>;
export type AdminGuide = z.infer<typeof adminGuideSchema>;
export type AdminRelease = z.infer<typeof adminReleaseSchema>;
export type Period = z.infer<typeof periodSchema>;
export type Change = z.infer<typeof changeSchema>;
export type ChangeQuery = z.infer<typeof changeQuerySchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
export type ImportFile = z.infer<typeof importSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;
