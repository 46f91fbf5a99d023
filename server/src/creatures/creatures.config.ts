import { z } from 'zod';

export const creaturesSettings = {
  MAX_COLLECTION_RECORD_COUNT: z.coerce.number().int().positive().default(200_000),
  SYNC_PAGE_SIZE: z.coerce.number().int().positive().default(500),
};
