import { z } from 'zod';

export const contentSettings = {
  CONTENT_CACHE_TTL_MS: z.coerce.number().int().min(0).default(1000),
  EVENT_HISTORY_DAYS: z.coerce.number().int().positive().default(35),
};
