import { z } from 'zod';
import { STORE_NAMES } from '../../../domain/src/index.ts';

/** A signed transaction, with its certificate chain, has about 6,000 characters. */
const MAX_TOKEN_LENGTH = 20_000;

export const purchaseProofSchema = z
  .object({
    store: z.enum(STORE_NAMES),
    token: z
      .string()
      .min(1)
      .max(MAX_TOKEN_LENGTH)
      .describe("Apple's signed transaction or Google's purchase token"),
  })
  .meta({ id: 'PurchaseProof' });

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
