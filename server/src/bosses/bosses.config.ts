import { z } from 'zod';

export const bossesSettings = {
  COUNTER_CACHE_SIZE: z.coerce.number().int().positive().default(2000),
};
