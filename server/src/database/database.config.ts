import { z } from 'zod';

export const databaseSettings = {
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().positive().default(10),
};

export type DatabaseConfig = z.infer<z.ZodObject<typeof databaseSettings>>;
