import { z } from 'zod';
import { EVENT_TYPES, type GameEvent } from '../../../domain/src/index.ts';
import {
  identifierSchema,
  instantSchema,
  localizedTextSchema,
  speciesReferenceSchema,
} from '../content/content.schemas.ts';

const scheduleSchema = z.object({
  startUtc: instantSchema.nullable(),
  endUtc: instantSchema.nullable(),
  localTime: z.boolean(),
});

const featuredEntrySchema = speciesReferenceSchema.extend({
  shinyAvailable: z.boolean(),
  note: localizedTextSchema.nullable(),
  exclusiveMove: identifierSchema.nullable(),
});

export const eventSchema = scheduleSchema
  .extend({
    id: identifierSchema,
    name: localizedTextSchema,
    type: z.enum(EVENT_TYPES),
    keyTimes: z.array(z.object({ label: localizedTextSchema, timeUtc: instantSchema })).max(20),
    ticketed: z.boolean(),
    ticketText: localizedTextSchema.nullable(),
    bonuses: z.array(localizedTextSchema).max(50),
    featured: z.array(featuredEntrySchema).max(200),
    links: z.array(z.url({ protocol: /^https?$/ }).max(2000)).max(20),
    previousSchedule: scheduleSchema.extend({ changedAt: instantSchema }).nullable(),
    changeNote: localizedTextSchema.nullable(),
    isSample: z.boolean(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'GameEvent' }) satisfies z.ZodType<GameEvent>;

export const eventListSchema = z.array(eventSchema);
