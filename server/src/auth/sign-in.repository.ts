import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

@Injectable()
export class SignInRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(email: string, codeHash: Buffer, expiresAt: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
      [email, codeHash, expiresAt],
    );
  }

  /** Counts an attempt and deletes the code if it matches. The row lock serializes attempts. */
  redeemCode(email: string, codeHash: Buffer, maxAttempts: number, now: Date): Promise<boolean> {
    return this.database.runTransaction(async transaction => {
      const [attempt] = await transaction.query<{ isMatch: boolean }>(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND attempt_count < $3 AND expires_at > $4
         RETURNING code_hash = $2 AS "isMatch"`,
        [email, codeHash, maxAttempts, now],
      );
      if (attempt?.isMatch) {
        await transaction.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
      }
      return attempt?.isMatch ?? false;
    });
  }

  /** Returns the id of the user with `email`, who is created on the first sign-in. */
  async upsertUser(email: string): Promise<string> {
    const [user] = await this.database.query<{ id: string }>(
      `INSERT INTO users (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`,
      [email],
    );
    return user!.id;
  }

  async deleteExpiredCodes(now: Date): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  }
}
