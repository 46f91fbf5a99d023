import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { Account } from './account.schemas.ts';

@Injectable()
export class AccountRepository {
  constructor(private readonly database: Database) {}

  async find(userId: string): Promise<Account | undefined> {
    const [account] = await this.database.query<Account>(
      `SELECT id, email, is_editor AS "isEditor", expires_at AS "plusExpiresAt"
       FROM users LEFT JOIN entitlements ON entitlements.user_id = users.id
       WHERE id = $1`,
      [userId],
    );
    return account;
  }

  /** Every table with user data cascades from `users`, except the codes, which precede an account. */
  async delete(userId: string): Promise<void> {
    await this.database.query(
      `WITH deleted_users AS (DELETE FROM users WHERE id = $1 RETURNING email)
       DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_users)`,
      [userId],
    );
  }
}
