import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export interface SessionUser {
  id: string;
  isEditor: boolean;
  isSubscriber: boolean;
}

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insert(tokenHash: Buffer, userId: string, expiresAt: Date): Promise<void> {
    await this.database.query(
      'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
      [tokenHash, userId, expiresAt],
    );
  }

  async findUser(tokenHash: Buffer, now: Date): Promise<SessionUser | undefined> {
    const [user] = await this.database.queryPrepared<SessionUser>(
      'find_session_user',
      `SELECT users.id, users.is_editor AS "isEditor",
              coalesce(entitlements.expires_at > $2, false) AS "isSubscriber"
       FROM sessions
       JOIN users ON users.id = sessions.user_id
       LEFT JOIN entitlements USING (user_id)
       WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`,
      [tokenHash, now],
    );
    return user;
  }

  async delete(tokenHash: Buffer): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
  }

  async deleteExpired(now: Date): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  }
}
