import { z } from 'zod';

const countSchema = z.coerce.number().int().positive();

export const authSettings = {
  /** The key of the hashes of sign-in codes and rate limit counters. */
  AUTH_SECRET: z.string().min(32),
  SESSION_LIFETIME_DAYS: countSchema.default(180),
  CODE_LIFETIME_MINUTES: countSchema.default(10),
  CODE_MAX_ATTEMPTS: countSchema.default(5),
  CODE_REQUESTS_PER_EMAIL_AND_ADDRESS_PER_HOUR: countSchema.default(5),
  CODE_REQUESTS_PER_EMAIL_PER_HOUR: countSchema.default(15),
  CODE_REQUESTS_PER_ADDRESS_PER_HOUR: countSchema.default(30),
  CODE_FAILURES_PER_EMAIL_AND_ADDRESS_PER_DAY: countSchema.default(10),
  CODE_FAILURES_PER_EMAIL_PER_DAY: countSchema.default(30),
  CODE_FAILURES_PER_ADDRESS_PER_HOUR: countSchema.default(50),
};
