import { z } from 'zod';

export const adminSettings = {
  MAX_IMPORT_BYTES: z.coerce.number().int().positive().default(8_388_608),
};
