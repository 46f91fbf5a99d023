import { DAY_MS, HOUR_MS } from '../../../domain/src/index.ts';
import type { Config } from '../config/config.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import type { RateLimit } from '../rate-limit/rate-limiter.ts';

export function buildSignInLimits(config: Config, email: string, address: string) {
  const network = getClientNetwork(address);
  return {
    addressRequests: {
      key: `address_requests:${network}`,
      maxCount: config.CODE_REQUESTS_PER_ADDRESS_PER_HOUR,
      windowMs: HOUR_MS,
    },
    emailRequests: {
      key: `email_requests:${email}`,
      maxCount: config.CODE_REQUESTS_PER_EMAIL_PER_HOUR,
      windowMs: HOUR_MS,
    },
    addressFailures: {
      key: `address_failures:${network}`,
      maxCount: config.CODE_FAILURES_PER_ADDRESS_PER_HOUR,
      windowMs: HOUR_MS,
    },
    emailFailures: {
      key: `email_failures:${email}`,
      maxCount: config.CODE_FAILURES_PER_EMAIL_PER_DAY,
      windowMs: DAY_MS,
    },
  } satisfies Record<string, RateLimit>;
}
