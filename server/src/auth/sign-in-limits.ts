import { DAY_MS, HOUR_MS } from '../../../domain/src/index.ts';
import type { Config } from '../config/config.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import type { RateLimit } from '../rate-limit/rate-limiter.ts';

/**
 * `pair` counts one email from one network. It is consumed before `email` and is the lower limit,
 * so that a stranger on one network cannot use up the email's limit and lock its owner out.
 */
export type SignInLimits = Record<'address' | 'pair' | 'email', RateLimit>;

export function buildRequestLimits(config: Config, email: string, address: string): SignInLimits {
  const network = getClientNetwork(address);
  return {
    address: {
      key: `address_requests:${network}`,
      maxCount: config.CODE_REQUESTS_PER_ADDRESS_PER_HOUR,
      windowMs: HOUR_MS,
    },
    pair: {
      key: `pair_requests:${email}:${network}`,
      maxCount: config.CODE_REQUESTS_PER_EMAIL_AND_ADDRESS_PER_HOUR,
      windowMs: HOUR_MS,
    },
    email: {
      key: `email_requests:${email}`,
      maxCount: config.CODE_REQUESTS_PER_EMAIL_PER_HOUR,
      windowMs: HOUR_MS,
    },
  };
}

export function buildFailureLimits(config: Config, email: string, address: string): SignInLimits {
  const network = getClientNetwork(address);
  return {
    address: {
      key: `address_failures:${network}`,
      maxCount: config.CODE_FAILURES_PER_ADDRESS_PER_HOUR,
      windowMs: HOUR_MS,
    },
    pair: {
      key: `pair_failures:${email}:${network}`,
      maxCount: config.CODE_FAILURES_PER_EMAIL_AND_ADDRESS_PER_DAY,
      windowMs: DAY_MS,
    },
    email: {
      key: `email_failures:${email}`,
      maxCount: config.CODE_FAILURES_PER_EMAIL_PER_DAY,
      windowMs: DAY_MS,
    },
  };
}
