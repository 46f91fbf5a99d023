import { z } from 'zod';

const countSchema = z.coerce.number().int().positive();

export const purchaseSettings = {
  /** The iOS bundle id and the Android application id. */
  STORE_APP_ID: z.string().default('app.dexday'),
  /** Below the app's request timeout. */
  STORE_TIMEOUT_MS: countSchema.default(8000),
  PURCHASE_CHECK_INTERVAL_HOURS: countSchema.default(6),
  PURCHASE_CHECKS_PER_MINUTE: countSchema.default(200),
  PURCHASE_REQUESTS_PER_USER_PER_HOUR: countSchema.default(60),
  APPLE_APP_ID: countSchema.optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_FILE: z.string().optional(),
  APPLE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  /** App Review and TestFlight buy in the sandbox, against the production server. */
  APPLE_ACCEPT_SANDBOX: z.stringbool().default(true),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
};
