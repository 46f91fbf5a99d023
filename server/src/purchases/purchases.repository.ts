import { Injectable } from '@nestjs/common';
import type { StoreName } from '../../../domain/src/index.ts';
import { Database, type Queryable } from '../database/database.ts';

export interface PurchaseKey {
  store: StoreName;
  storeKey: string;
}

export interface PurchaseUpdate extends PurchaseKey {
  expiresAt: Date;
  nextCheckAt: Date | null;
  replacedKey: string | undefined;
  /** The user who paid, if the store knows. A subscription moves to its buyer. */
  buyerId: string | undefined;
  /** The user who gets a subscription that has neither a buyer nor an owner. */
  claimantId: string | undefined;
}

async function updateEntitlements(transaction: Queryable, userIds: string[]): Promise<void> {
  await transaction.query('DELETE FROM entitlements WHERE user_id = ANY($1)', [userIds]);
  await transaction.query(
    `INSERT INTO entitlements (user_id, expires_at)
     SELECT user_id, max(expires_at) FROM purchases WHERE user_id = ANY($1) GROUP BY user_id`,
    [userIds],
  );
}

@Injectable()
export class PurchasesRepository {
  constructor(private readonly database: Database) {}

  /** Stores a subscription's state and the entitlements that follow. Returns its owner, if any. */
  save(update: PurchaseUpdate): Promise<string | undefined> {
    const { store, storeKey, replacedKey, buyerId, claimantId } = update;
    return this.database.runTransaction(async transaction => {
      // One write can involve two purchases and several users. Writes are rare, so they share a lock.
      await transaction.query("SELECT pg_advisory_xact_lock(hashtext('purchases'))");
      const previousOwners = await transaction.query<{ userId: string }>(
        `DELETE FROM purchases WHERE store = $1 AND store_key IN ($2, $3)
         RETURNING user_id AS "userId"`,
        [store, storeKey, replacedKey],
      );
      const [buyer] = await transaction.query<{ id: string }>(
        'SELECT id FROM users WHERE id = $1',
        [buyerId],
      );
      const ownerId = buyer?.id ?? previousOwners[0]?.userId ?? claimantId;
      if (ownerId !== undefined) {
        await transaction.query(
          `INSERT INTO purchases (store, store_key, user_id, expires_at, next_check_at)
           VALUES ($1, $2, $3, $4, $5)`,
          [store, storeKey, ownerId, update.expiresAt, update.nextCheckAt],
        );
        await updateEntitlements(transaction, [ownerId, ...previousOwners.map(row => row.userId)]);
      }
      return ownerId;
    });
  }

  /** Returns due purchases and defers them to `retryAt`, so that no other instance takes them. */
  claimDue(now: Date, retryAt: Date, maxCount: number) {
    return this.database.query<PurchaseKey & { expiresAt: string }>(
      `UPDATE purchases SET next_check_at = $2
       WHERE (store, store_key) IN (
         SELECT store, store_key FROM purchases WHERE next_check_at <= $1
         ORDER BY next_check_at LIMIT $3 FOR UPDATE SKIP LOCKED)
       RETURNING store, store_key AS "storeKey", expires_at AS "expiresAt"`,
      [now, retryAt, maxCount],
    );
  }

  async setNextCheck({ store, storeKey }: PurchaseKey, nextCheckAt: Date | null): Promise<void> {
    await this.database.query(
      'UPDATE purchases SET next_check_at = $3 WHERE store = $1 AND store_key = $2',
      [store, storeKey, nextCheckAt],
    );
  }
}
