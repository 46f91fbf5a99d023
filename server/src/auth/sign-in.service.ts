import { randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { Mailer } from '../mail/mailer.ts';
import { RateLimiter } from '../rate-limit/rate-limiter.ts';
import type { CodeRequest, CodeVerification } from './auth.schemas.ts';
import { calculateKeyedHash } from './keyed-hash.ts';
import { SessionsService } from './sessions.service.ts';
import { buildFailureLimits, buildRequestLimits, type SignInLimits } from './sign-in-limits.ts';
import { buildSignInMail } from './sign-in-mail.ts';
import { SignInRepository } from './sign-in.repository.ts';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Nothing here reads `users` before a code is verified, so no reply reveals an account. */
@Injectable()
export class SignInService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly repository: SignInRepository,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  async sendCode({ email, language }: CodeRequest, address: string): Promise<void> {
    const limits = buildRequestLimits(this.config, email, address);
    await this.consumeLimits(limits);

    const code = generateCode();
    const lifetimeMinutes = this.config.CODE_LIFETIME_MINUTES;
    try {
      await this.mailer.sendMail(email, buildSignInMail(language, code, lifetimeMinutes));
    } catch (error) {
      await this.rateLimiter.release(limits.pair);
      await this.rateLimiter.release(limits.email);
      throw error;
    }
    // Storing comes last, so that a failed delivery leaves the previous code valid.
    const expiresAt = new Date(this.clock.getNow().getTime() + lifetimeMinutes * MINUTE_MS);
    await this.repository.replaceCode(email, this.hashCode(email, code), expiresAt);
  }

  /** Returns the token of a new session. */
  async verifyCode({ email, code }: CodeVerification, address: string): Promise<string> {
    // An attempt counts as a failure until it succeeds, so parallel attempts cannot pass a limit.
    const limits = buildFailureLimits(this.config, email, address);
    await this.consumeLimits(limits);

    const isRedeemed = await this.repository.redeemCode(
      email,
      this.hashCode(email, code),
      this.config.CODE_MAX_ATTEMPTS,
      this.clock.getNow(),
    );
    if (!isRedeemed) {
      throw new ApiError('invalid_code', 'The code is wrong, used or expired.');
    }
    await Promise.all(Object.values(limits).map(limit => this.rateLimiter.release(limit)));
    return this.sessions.createSession(await this.repository.upsertUser(email));
  }

  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredCodes(): Promise<void> {
    return this.repository.deleteExpiredCodes(this.clock.getNow());
  }

  /** A request that one limit refuses does not count against the following ones. */
  private async consumeLimits({ address, pair, email }: SignInLimits): Promise<void> {
    for (const limit of [address, pair, email]) {
      await this.rateLimiter.consume(limit);
    }
  }

  private hashCode(email: string, code: string): Buffer {
    return calculateKeyedHash(this.config.AUTH_SECRET, `code:${email}:${code}`);
  }
}
