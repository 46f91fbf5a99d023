import { Inject, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { z } from 'zod';
import { HOUR_MS } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { RateLimiter } from '../rate-limit/rate-limiter.ts';
import { calculateNextCheck } from './check-schedule.ts';
import { type PurchaseKey, PurchasesRepository } from './purchases.repository.ts';
import type { PurchaseProof } from './purchases.schemas.ts';
import { StoreGateway } from './store-gateway.ts';

/** How long a claimed purchase stays with an instance that may have crashed. */
const CLAIM_DURATION_MS = HOUR_MS;

@Injectable()
export class PurchasesService {
  private readonly logger = new Logger(PurchasesService.name);

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly repository: PurchasesRepository,
    private readonly gateway: StoreGateway,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  /** Resolves if the purchase is active and belongs to `userId`. It is safe to repeat. */
  async redeemPurchase(userId: string, { store, token }: PurchaseProof): Promise<void> {
    await this.rateLimiter.consume({
      key: `purchases:${userId}`,
      maxCount: this.config.PURCHASE_REQUESTS_PER_USER_PER_HOUR,
      windowMs: HOUR_MS,
    });
    const storeKey = await this.gateway.callStore(store, verifier => verifier.readStoreKey(token));
    const { isActive, ownerId } = await this.refreshPurchase({ store, storeKey }, userId);
    if (!isActive) {
      throw new ApiError('purchase_expired', 'The subscription is expired, refunded or unpaid.');
    }
    if (ownerId !== userId) {
      throw new ApiError('purchase_in_use', 'The subscription belongs to another account.');
    }
  }

  /** Follows renewals, refunds and expiry without the app being opened. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async checkDuePurchases(): Promise<void> {
    const now = this.clock.getNow();
    const purchases = await this.repository.claimDue(
      now,
      new Date(now.getTime() + CLAIM_DURATION_MS),
      this.config.PURCHASE_CHECKS_PER_MINUTE,
    );
    for (const { expiresAt, ...key } of purchases) {
      try {
        await this.refreshPurchase(key);
      } catch (error) {
        this.logger.warn(`A purchase keeps its stored expiry. ${String(error)}`);
        await this.repository.setNextCheck(key, this.getNextCheck(Date.parse(expiresAt)));
      }
    }
  }

  private async refreshPurchase(key: PurchaseKey, claimantId?: string) {
    const nowMs = this.clock.getNow().getTime();
    const { expiresAtMs, buyerId, replacedKey, acknowledge } = await this.gateway.callStore(
      key.store,
      verifier => verifier.fetchSubscription(key.storeKey, nowMs),
    );
    const isActive = expiresAtMs > nowMs;
    // An ended subscription updates its owner's entitlement, but gets no new owner.
    const ownerId = await this.repository.save({
      ...key,
      expiresAt: new Date(expiresAtMs),
      nextCheckAt: this.getNextCheck(expiresAtMs),
      replacedKey,
      buyerId: isActive ? z.uuid().safeParse(buyerId).data : undefined,
      claimantId: isActive ? claimantId : undefined,
    });
    if (acknowledge && ownerId !== undefined) {
      await this.gateway.callStore(key.store, acknowledge);
    }
    return { isActive, ownerId };
  }

  private getNextCheck(expiresAtMs: number): Date | null {
    const intervalMs = this.config.PURCHASE_CHECK_INTERVAL_HOURS * HOUR_MS;
    return calculateNextCheck(expiresAtMs, this.clock.getNow().getTime(), intervalMs);
  }
}
