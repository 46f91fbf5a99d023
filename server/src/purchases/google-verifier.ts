import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { isPlusProduct } from '../../../domain/src/index.ts';
import { ApiError } from '../http/api-error.ts';
import type { StoreSubscription, StoreVerifier } from './store-verifier.ts';

/** A cancelled subscription runs until its expiry. Pending, paused and held ones give no access. */
const STATES_WITH_ACCESS: unknown[] = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];
const HTTP_GONE = 410;
const UNKNOWN_TOKEN_STATUSES: unknown[] = [400, 404];
/** The token becomes a URL path segment, so `.` and `..` must not pass. */
const TOKEN_PATTERN = /^\w[\w.-]{0,1999}$/;

function convertError(error: { status?: number; config?: { url?: unknown } }): unknown {
  // The OAuth endpoint also replies 400, for a revoked service account key.
  const isPurchaseReply = String(error.config?.url).includes('/subscriptionsv2/');
  if (isPurchaseReply && error.status === HTTP_GONE) {
    return new ApiError('purchase_expired', 'The subscription ended more than 60 days ago.');
  }
  return isPurchaseReply && UNKNOWN_TOKEN_STATUSES.includes(error.status)
    ? new ApiError('invalid_purchase', 'Google Play did not issue this token for this app.')
    : error;
}

/** The store key is the purchase token, which renewals keep. */
export class GoogleVerifier implements StoreVerifier {
  constructor(
    private readonly client: androidpublisher_v3.Androidpublisher,
    private readonly packageName: string,
  ) {}

  async readStoreKey(token: string): Promise<string> {
    if (!TOKEN_PATTERN.test(token)) {
      throw new ApiError('invalid_purchase', 'The token is not a Google Play purchase token.');
    }
    return token;
  }

  async fetchSubscription(token: string, nowMs: number): Promise<StoreSubscription> {
    const { packageName } = this;
    const { subscriptions, subscriptionsv2 } = this.client.purchases;
    const { data } = await subscriptionsv2.get({ packageName, token }).catch(error => {
      throw convertError(error);
    });
    const items = (data.lineItems ?? []).filter(item => isPlusProduct(item.productId));
    const subscriptionId = items[0]?.productId;
    if (!subscriptionId) {
      throw new ApiError('invalid_purchase', 'The purchase is not for Dexday Plus.');
    }

    const expiryMs = Math.max(...items.map(item => Date.parse(item.expiryTime ?? '') || nowMs));
    const hasAccess = STATES_WITH_ACCESS.includes(data.subscriptionState);
    const isUnacknowledged = data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      expiresAtMs: hasAccess ? expiryMs : Math.min(expiryMs, nowMs),
      buyerId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      replacedKey: (hasAccess && data.linkedPurchaseToken) || undefined,
      // Google refunds a purchase that is not acknowledged within three days.
      acknowledge:
        hasAccess && isUnacknowledged
          ? () => subscriptions.acknowledge({ packageName, subscriptionId, token, requestBody: {} })
          : undefined,
    };
  }
}
