import { z } from 'zod';
import { instantSchema } from '../content/content.schemas.ts';

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    isEditor: z.boolean(),
    plusExpiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
