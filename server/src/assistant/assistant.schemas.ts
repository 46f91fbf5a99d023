import { z } from 'zod';
import { GUIDE_KINDS, LANGUAGES, MAX_QUESTION_LENGTH } from '../../../domain/src/index.ts';
import { counterEntrySchema } from '../bosses/bosses.schemas.ts';
import { creatureTypeSchema } from '../catalog/catalog.schemas.ts';
import {
  identifierSchema,
  instantSchema,
  speciesReferenceSchema,
} from '../content/content.schemas.ts';
import { createBoundedArraySchema } from '../http/bounded-array.ts';
import { isTimeZone } from './time-zone.ts';

const MAX_TOPIC_TAG_COUNT = 200;

/** What a follow-up question can refer to. The app returns it unchanged with its next question. */
const conversationContextSchema = z
  .object({
    // Not an enum, so that a context which an earlier release returned stays valid.
    topic: createBoundedArraySchema(z.string().max(40), MAX_TOPIC_TAG_COUNT),
    species: speciesReferenceSchema.optional(),
    moveId: identifierSchema.optional(),
    eventId: identifierSchema.optional(),
    lineupId: identifierSchema.optional(),
    type: creatureTypeSchema.optional(),
    level: z.number().optional(),
    distanceKm: z.number().optional(),
    starCount: z.number().optional(),
  })
  .meta({ id: 'ConversationContext' });

export const questionRequestSchema = z.object({
  question: z
    .string()
    .trim()
    .min(1)
    .max(MAX_QUESTION_LENGTH)
    .refine(text => !text.includes('\0'), 'Expected no NUL character.'),
  language: z.enum(LANGUAGES).default('en'),
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, 'Expected an IANA time zone name.')
    .default('UTC'),
  /** The default is false in English and true in the other languages. */
  uses24HourClock: z.boolean().optional(),
  context: conversationContextSchema.optional(),
  /** Repeating the latest request with the same `requestId` is not counted again. */
  requestId: z.string().max(64).optional(),
});

/** A species has the id `speciesId:form`, and a part of the type chart has `type` or `type:type`. */
const sourceSchema = z
  .object({
    kind: z.enum(['event', 'boss', 'species', 'move', 'types', ...GUIDE_KINDS]),
    id: z.string(),
    label: z.string(),
  })
  .meta({ id: 'AnswerSource' });

const rowSchema = z
  .object({
    title: z.string(),
    subtitle: z.string(),
    species: speciesReferenceSchema.optional(),
    type: creatureTypeSchema.optional(),
    canBeShiny: z.boolean().optional(),
    source: sourceSchema,
  })
  .meta({ id: 'AnswerRow' });

const suggestionSchema = z.object({ label: z.string(), question: z.string() });

export const quotaSchema = z
  .object({ limit: z.int(), remaining: z.int(), resetsAt: instantSchema })
  .meta({ id: 'AssistantQuota' });

export const replySchema = z
  .object({
    answer: z.string(),
    recordIds: z.array(z.string()),
    isUnsure: z.boolean(),
    sources: z.array(sourceSchema),
    rows: z.array(rowSchema),
    counters: z.array(counterEntrySchema),
    /** The counters that need an entitlement. */
    lockedCounterCount: z.int(),
    /** Questions that can be answered, or the choices for an ambiguous name. */
    suggestions: z.array(suggestionSchema),
    context: conversationContextSchema.optional(),
    quota: quotaSchema,
  })
  .meta({ id: 'AssistantReply' });

export type ConversationContext = z.infer<typeof conversationContextSchema>;
export type QuestionRequest = z.infer<typeof questionRequestSchema>;
export type Source = z.infer<typeof sourceSchema>;
export type Row = z.infer<typeof rowSchema>;
export type Suggestion = z.infer<typeof suggestionSchema>;
export type Quota = z.infer<typeof quotaSchema>;
export type Reply = z.infer<typeof replySchema>;
