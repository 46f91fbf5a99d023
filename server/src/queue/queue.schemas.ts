import { z } from 'zod';
import {
  isTrainerCode,
  isTrainerName,
  MAX_TRAINER_NAME_LENGTH,
  normalizeTrainerText,
} from '../../../domain/src/index.ts';
import { identifierSchema, instantSchema } from '../content/content.schemas.ts';

const trainerTextSchema = z.string().max(64).overwrite(normalizeTrainerText);

export const joinRequestSchema = z
  .object({
    bossId: identifierSchema,
    trainerName: trainerTextSchema.refine(
      isTrainerName,
      `Expected 1 to ${MAX_TRAINER_NAME_LENGTH} ASCII letters, digits or underscores.`,
    ),
    trainerCode: trainerTextSchema.refine(isTrainerCode, 'Expected 12 digits.'),
  })
  .meta({ id: 'JoinRequest' });

export const ticketReasonSchema = z
  .enum([
    'expired',
    'left',
    'not_ready',
    'removed',
    'boss_unavailable',
    'raid_finished',
    'match_missed',
    'host_left',
    'host_timeout',
    'already_started',
  ])
  .meta({ id: 'TicketReason' });

export const ticketSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    bossId: z.string(),
    status: z.enum(['waiting', 'matched', 'expired', 'cancelled']),
    position: z.int().describe('From 1 while the ticket is waiting, otherwise 0.'),
    estimatedWaitSeconds: z.int().nullable(),
    priority: z.boolean(),
    isHost: z.boolean(),
    roomId: z.string().nullable(),
    reason: ticketReasonSchema
      .nullable()
      .describe('Why the ticket ended, or why it last returned to the queue.'),
    joinedAt: instantSchema,
    expiresAt: instantSchema,
    serverTime: instantSchema,
  })
  .meta({ id: 'QueueTicket' });

export const latestTicketSchema = z.object({ ticket: ticketSchema.nullable() });

export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type TicketReason = z.infer<typeof ticketReasonSchema>;
export type QueueTicket = z.infer<typeof ticketSchema>;
