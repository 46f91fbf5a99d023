import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

@Injectable()
export class RateLimitsRepository {
  constructor(private readonly database: Database) {}

  /** Counts a hit. If the key's window has ended, starts one that ends at `expiresAt`. */
  async increment(keyHash: Buffer, now: Date, expiresAt: Date) {
    const [counter] = await this.database.query<{ hitCount: number; expiresAt: string }>(
      `INSERT INTO rate_limits AS stored (key_hash, hit_count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key_hash) DO UPDATE SET
         hit_count = CASE WHEN stored.expires_at > $2 THEN stored.hit_count + 1 ELSE 1 END,
         expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
       RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`,
      [keyHash, now, expiresAt],
    );
    return counter!;
  }

  async decrement(keyHash: Buffer): Promise<void> {
    await this.database.query(
      'UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key_hash = $1 AND hit_count > 0',
      [keyHash],
    );
  }

  async deleteExpired(now: Date): Promise<void> {
    await this.database.query('DELETE FROM rate_limits WHERE expires_at <= $1', [now]);
  }
}
