import { z } from 'zod';
import { adminSettings } from '../admin/admin.config.ts';
import { artworkSettings } from '../artwork/artwork.config.ts';
import { assistantSettings } from '../assistant/assistant.config.ts';
import { authSettings } from '../auth/auth.config.ts';
import { bossesSettings } from '../bosses/bosses.config.ts';
import { contentSettings } from '../content/content.config.ts';
import { creaturesSettings } from '../creatures/creatures.config.ts';
import { mediaSettings } from '../media/media.config.ts';
import { databaseSettings } from '../database/database.config.ts';
import { queueSettings } from '../queue/queue.config.ts';
import { shareSettings } from '../share/share.config.ts';
import { mailSettings } from '../mail/mail.config.ts';
import { purchaseSettings } from '../purchases/purchases.config.ts';

export const configSchema = z.object({
  ...databaseSettings,
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MAX_BODY_BYTES: z.coerce.number().int().positive().default(1_048_576),
  TRUSTED_PROXIES: z.string().optional(),
  ...adminSettings,
  ...artworkSettings,
  ...assistantSettings,
  ...authSettings,
  ...bossesSettings,
  ...contentSettings,
  ...queueSettings,
  ...creaturesSettings,
  ...mediaSettings,
  ...shareSettings,
  ...mailSettings,
  ...purchaseSettings,
});

export type Config = z.infer<typeof configSchema>;

/** The injection token of `Config`. */
export const CONFIG = Symbol('CONFIG');

/** Throws an error that names each invalid setting. It omits the values, which can be secrets. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
