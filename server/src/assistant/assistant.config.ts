import { z } from 'zod';

export const assistantSettings = {
  ASSISTANT_DAILY_LIMIT: z.coerce.number().int().positive().default(20),
};
