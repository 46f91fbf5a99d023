import { z } from 'zod';

export const databaseSettings = {
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().positive().default(10),
  /** Includes the wait for a free connection of the pool. */
  DATABASE_CONNECTION_TIMEOUT_MS: z.coerce.number().int().positive().default(5000),
};

export type DatabaseConfig = z.infer<z.ZodObject<typeof databaseSettings>>;
