import { z } from 'zod';
import {
  CREATURE_LIMITS,
  CREATURE_STATUSES,
  isMediaPath,
  MEDIA_PATH_PATTERN,
  MEGA_KINDS,
  validateCreature,
} from '../../../domain/src/index.ts';
import { instantSchema } from '../content/content.schemas.ts';
import { createBoundedArraySchema } from '../http/bounded-array.ts';

const MAX_BATCH_LENGTH = 1000;
/** PostgreSQL has no year 0, and its JSON cannot hold half of a surrogate pair. */
const MIN_INSTANT = '1900';
const LONE_SURROGATE = /\p{Surrogate}/u;

function convertToUtc(instant: string): string {
  return instant.endsWith('Z') ? instant : new Date(instant).toISOString();
}

/** Stored in lower case, because devices compare ids as text. */
export const creatureIdSchema = z.guid().toLowerCase();
const timestampInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .max(40)
  .overwrite(convertToUtc)
  .refine(instant => instant >= MIN_INSTANT);
const statSchema = z.number().nullable();
const statusSchema = z.enum(CREATURE_STATUSES);
const optionalTextSchema = z.string().nullable().default(null);

const megaFormSchema = z.object({
  kind: z.enum(MEGA_KINDS),
  megaLevel: z.number(),
  screenshotUri: z.string().regex(MEDIA_PATH_PATTERN).nullable(),
});

const megaFormInputSchema = megaFormSchema.extend({
  screenshotUri: optionalTextSchema
    .overwrite(uri => (uri !== null && isMediaPath(uri) ? uri : null))
    .describe(
      'Stored as null unless it is from POST /media: no other device can read a local URI.',
    ),
});

const creatureSchema = z.object({
  id: creatureIdSchema,
  speciesId: z.string(),
  form: z.string(),
  nickname: optionalTextSchema,
  cp: statSchema,
  hp: statSchema,
  level: statSchema,
  ivAtk: statSchema,
  ivDef: statSchema,
  ivSta: statSchema,
  fast: optionalTextSchema,
  charged: z.array(z.string()),
  status: z.array(statusSchema),
  caughtDate: optionalTextSchema,
  isBuddy: z.boolean(),
  megaForms: z.array(megaFormSchema),
  needsDetails: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const storedCreatureSchema = creatureSchema.meta({ id: 'StoredCreature' });

export const ownedCreatureSchema = creatureSchema
  .extend({ ownerId: z.uuid() })
  .meta({ id: 'OwnedCreature' });

export const creatureInputSchema = creatureSchema
  .extend({
    charged: createBoundedArraySchema(z.string(), CREATURE_LIMITS.maxChargedMoveCount),
    status: createBoundedArraySchema(statusSchema, CREATURE_STATUSES.length),
    megaForms: createBoundedArraySchema(megaFormInputSchema, MEGA_KINDS.length),
    createdAt: timestampInputSchema,
    updatedAt: timestampInputSchema,
  })
  .superRefine((creature, context) => {
    const errors = validateCreature(creature);
    if (LONE_SURROGATE.test(creature.nickname ?? '')) {
      errors.nickname = 'invalid_character';
    }
    for (const [field, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  .meta({ id: 'CreatureInput' });

const deletionSchema = z.object({ id: creatureIdSchema, updatedAt: timestampInputSchema });

const invalidRecordSchema = z
  .object({ id: z.string() })
  .describe('Any other record is reported in `rejections`, and the rest are stored.');

function createBatchSchema<Item extends z.ZodType>(item: Item) {
  const recordSchema = z.union([item, invalidRecordSchema]);
  return createBoundedArraySchema(recordSchema, MAX_BATCH_LENGTH).default([]);
}

const ownerIdSchema = z
  .uuid()
  .optional()
  .describe("The account that the device expects; another account's token gives 409.");

export const uploadSchema = z
  .object({
    ownerId: ownerIdSchema,
    creatures: createBatchSchema(creatureInputSchema),
    deletions: createBatchSchema(deletionSchema),
  })
  .meta({ id: 'CreatureUpload' });

export const downloadQuerySchema = z.object({
  ownerId: ownerIdSchema,
  cursor: z.coerce.number().int().min(0).default(0),
});

const changesSchema = z.object({
  creatures: z.array(storedCreatureSchema),
  deletions: z.array(deletionSchema),
  cursor: z.number(),
});

export const downloadPageSchema = changesSchema
  .extend({ hasMore: z.boolean() })
  .meta({ id: 'CreaturePage' });

export const uploadResultSchema = changesSchema
  .extend({
    previousCursor: z.number(),
    rejections: z.array(
      z.object({ id: z.string(), code: z.enum(['invalid_request', 'quota_exceeded']) }),
    ),
  })
  .meta({
    id: 'CreatureUploadResult',
    description:
      'Lists only the records whose stored version is not the one that was sent. ' +
      'A device at `previousCursor` can advance to `cursor` without a download.',
  });

export type Upload = z.infer<typeof uploadSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type DownloadQuery = z.infer<typeof downloadQuerySchema>;
export type DownloadPage = z.infer<typeof downloadPageSchema>;
