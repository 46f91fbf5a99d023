import { z } from 'zod';

export const mailSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  /** Below the app's request timeout, so that the player sees why the request failed. */
  SMTP_TIMEOUT_MS: z.coerce.number().int().positive().default(8000),
};
