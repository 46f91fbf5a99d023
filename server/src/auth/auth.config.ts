import { z } from 'zod';

export const authSettings = {
  SESSION_LIFETIME_DAYS: z.coerce.number().int().positive().default(180),
};
