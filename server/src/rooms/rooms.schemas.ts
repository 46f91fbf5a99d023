import { z } from 'zod';
import { MIN_ROOM_CAPACITY } from '../../../domain/src/index.ts';
import { instantSchema } from '../content/content.schemas.ts';
import { joinRequestSchema } from '../queue/queue.schemas.ts';

export const hostRequestSchema = z
  .object({
    ...joinRequestSchema.shape,
    capacity: z
      .int()
      .min(MIN_ROOM_CAPACITY)
      .optional()
      .describe("Includes the host. Defaults to the maximum of the boss's tier."),
    admitsAutomatically: z.boolean().default(true),
  })
  .meta({ id: 'HostRequest' });

const memberSchema = z
  .object({
    userId: z.string(),
    trainerName: z.string(),
    trainerCode: z.string().optional(),
    state: z.enum(['offered', 'pending', 'preparing', 'ready']),
    ready: z.boolean(),
    priority: z.boolean(),
    isAdmitted: z.boolean(),
    isHost: z.boolean(),
    isViewer: z.boolean(),
    dueAt: instantSchema.nullable(),
  })
  .meta({ id: 'RoomMember' });

export const roomSchema = z
  .object({
    id: z.string(),
    bossId: z.string(),
    hostId: z.string().nullable().describe('Null unless the viewer is a member.'),
    status: z.enum(['open', 'full', 'started', 'closed']),
    capacity: z.int(),
    admitsAutomatically: z.boolean(),
    members: z.array(memberSchema).describe('Empty unless the viewer is a member.'),
    createdAt: instantSchema,
    closesAt: instantSchema,
    serverTime: instantSchema,
  })
  .meta({ id: 'Room' });

export type HostRequest = z.infer<typeof hostRequestSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Room = z.infer<typeof roomSchema>;
