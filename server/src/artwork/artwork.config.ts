import { z } from 'zod';

export const artworkSettings = {
  ARTWORK_DIRECTORY: z.string().optional(),
  ARTWORK_CACHE_BYTES: z.coerce.number().int().positive().default(33_554_432),
};
