import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DAY_MS } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { generateToken, hashToken } from './session-token.ts';
import { SessionsRepository, type SessionUser } from './sessions.repository.ts';

@Injectable()
export class SessionsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly repository: SessionsRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns the bearer token of a new session. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = generateToken();
    const expiresAtMs = this.clock.getNow().getTime() + this.config.SESSION_LIFETIME_DAYS * DAY_MS;
    await this.repository.insert(hashToken(token), userId, new Date(expiresAtMs));
    return token;
  }

  findUser(token: string): Promise<SessionUser | undefined> {
    return this.repository.findUser(hashToken(token), this.clock.getNow());
  }

  revokeSession(token: string): Promise<void> {
    return this.repository.delete(hashToken(token));
  }

  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredSessions(): Promise<void> {
    return this.repository.deleteExpired(this.clock.getNow());
  }
}
