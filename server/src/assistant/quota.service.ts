import { createHash } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { DAY_MS, formatIsoDate, getDayStart, SECOND_MS } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import type { QuestionRequest, Quota } from './assistant.schemas.ts';
import { QuotaRepository } from './quota.repository.ts';

function getResetMs(nowMs: number): number {
  return getDayStart(nowMs) + DAY_MS;
}

@Injectable()
export class QuotaService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly repository: QuotaRepository,
    private readonly clock: Clock,
  ) {}

  async getQuota(userId: string): Promise<Quota> {
    const nowMs = this.clock.getNow().getTime();
    return this.createQuota(await this.repository.getCount(userId, formatIsoDate(nowMs)), nowMs);
  }

  /** Fails as `rate_limited` when the questions of this UTC day are used up. */
  async countQuestion(userId: string, request: QuestionRequest): Promise<Quota> {
    const nowMs = this.clock.getNow().getTime();
    const limit = this.config.ASSISTANT_DAILY_LIMIT;
    // The hash covers the whole request, so a reused `requestId` gives no free questions.
    const requestHash = request.requestId
      ? createHash('sha256').update(JSON.stringify(request)).digest()
      : null;
    const count = await this.repository.incrementCount(
      userId,
      formatIsoDate(nowMs),
      limit,
      requestHash,
    );
    if (count === undefined) {
      throw new ApiError(
        'rate_limited',
        `The limit of ${limit} questions per UTC day is reached.`,
        {
          retryAfterSeconds: Math.ceil((getResetMs(nowMs) - nowMs) / SECOND_MS),
        },
      );
    }
    return this.createQuota(count, nowMs);
  }

  private createQuota(count: number, nowMs: number): Quota {
    const limit = this.config.ASSISTANT_DAILY_LIMIT;
    return {
      limit,
      remaining: Math.max(0, limit - count),
      resetsAt: new Date(getResetMs(nowMs)).toISOString(),
    };
  }
}
