import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { SECOND_MS } from '../../../domain/src/index.ts';
import { calculateKeyedHash } from '../auth/keyed-hash.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { RateLimitsRepository } from './rate-limits.repository.ts';

export interface RateLimit {
  /** What is counted and for whom, such as `code_request:<email>`. */
  key: string;
  maxCount: number;
  windowMs: number;
}

/** Fixed-window counters in PostgreSQL, which all instances share. */
@Injectable()
export class RateLimiter {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly repository: RateLimitsRepository,
    private readonly clock: Clock,
  ) {}

  /** Counts a hit, and throws `rate_limited` if the window then has more than `maxCount`. */
  async consume({ key, maxCount, windowMs }: RateLimit): Promise<void> {
    const now = this.clock.getNow();
    const windowEnd = new Date(now.getTime() + windowMs);
    const { hitCount, expiresAt } = await this.repository.increment(
      this.hashKey(key),
      now,
      windowEnd,
    );
    if (hitCount > maxCount) {
      throw new ApiError('rate_limited', `The limit of ${maxCount} requests is exceeded.`, {
        retryAfterSeconds: Math.ceil((Date.parse(expiresAt) - now.getTime()) / SECOND_MS),
      });
    }
  }

  /** Reverses one `consume`, for a limit that counts only some outcomes. */
  release({ key }: RateLimit): Promise<void> {
    return this.repository.decrement(this.hashKey(key));
  }

  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredCounters(): Promise<void> {
    return this.repository.deleteExpired(this.clock.getNow());
  }

  private hashKey(key: string): Buffer {
    return calculateKeyedHash(this.config.AUTH_SECRET, key);
  }
}
