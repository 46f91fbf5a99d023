import { Module } from '@nestjs/common';
import { RateLimiter } from './rate-limiter.ts';
import { RateLimitsRepository } from './rate-limits.repository.ts';

@Module({ providers: [RateLimiter, RateLimitsRepository], exports: [RateLimiter] })
export class RateLimitModule {}
