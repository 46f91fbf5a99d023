import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { isPlusProduct } from '../../../domain/src/index.ts';
import { ApiError } from '../http/api-error.ts';
import type { StoreSubscription, StoreVerifier } from './store-verifier.ts';

const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

export interface AppleSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
  isSandboxAccepted: boolean;
  /** Whether certificates are checked for revocation, by OCSP. */
  hasOnlineChecks: boolean;
}

interface AppleEndpoint {
  dataVerifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

function convertError(error: unknown): unknown {
  const isForged =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  const isUnknown =
    error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError);
  return isForged || isUnknown
    ? new ApiError('invalid_purchase', 'The App Store did not issue this transaction for this app.')
    : error;
}

async function findExpiryMs(
  { status, signedRenewalInfo = '' }: LastTransactionsItem,
  { expiresDate = 0, revocationDate }: JWSTransactionDecodedPayload,
  dataVerifier: SignedDataVerifier,
  nowMs: number,
): Promise<number> {
  if (status === Status.BILLING_GRACE_PERIOD) {
    const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return renewal.gracePeriodExpiresDate ?? expiresDate;
  }
  const expiryMs = revocationDate ?? expiresDate;
  return status === Status.ACTIVE ? expiryMs : Math.min(expiryMs, nowMs);
}

/**
 * A signed transaction only identifies the subscription. Its state comes from the App Store Server
 * API, because a transaction that was signed before a refund stays valid. The store key is
 * `<environment>:<originalTransactionId>`.
 */
export class AppleVerifier implements StoreVerifier {
  private readonly endpoints = new Map<string, AppleEndpoint>();

  constructor(settings: AppleSettings, Client = AppStoreServerAPIClient) {
    const { bundleId, appId, issuerId, keyId, privateKey, rootCertificate } = settings;
    // The library checks no signature in the Xcode and LocalTesting environments, so they get none.
    const environments = settings.isSandboxAccepted
      ? [Environment.PRODUCTION, Environment.SANDBOX]
      : [Environment.PRODUCTION];
    for (const environment of environments) {
      this.endpoints.set(environment, {
        dataVerifier: new SignedDataVerifier(
          [rootCertificate],
          settings.hasOnlineChecks,
          environment,
          bundleId,
          appId,
        ),
        client: new Client(privateKey, keyId, issuerId, bundleId, environment),
      });
    }
  }

  async readStoreKey(signedTransaction: string): Promise<string> {
    let lastError: unknown;
    for (const [environment, { dataVerifier }] of this.endpoints) {
      try {
        const transaction = await dataVerifier.verifyAndDecodeTransaction(signedTransaction);
        return `${environment}:${transaction.originalTransactionId}`;
      } catch (error) {
        lastError = error;
        if ((error as VerificationException).status !== VerificationStatus.INVALID_ENVIRONMENT) {
          break;
        }
      }
    }
    throw convertError(lastError);
  }

  async fetchSubscription(storeKey: string, nowMs: number): Promise<StoreSubscription> {
    const [environment = '', transactionId = ''] = storeKey.split(':');
    const endpoint = this.endpoints.get(environment);
    if (!endpoint) {
      throw new ApiError('invalid_purchase', `The environment ${environment} is not accepted.`);
    }
    const { client, dataVerifier } = endpoint;
    const { data = [] } = await client.getAllSubscriptionStatuses(transactionId).catch(error => {
      throw convertError(error);
    });
    const latest = data
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === transactionId);
    if (!latest?.signedTransactionInfo) {
      throw new ApiError('invalid_purchase', 'The transaction is not a subscription.');
    }
    const transaction = await dataVerifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    if (!isPlusProduct(transaction.productId)) {
      throw new ApiError('invalid_purchase', 'The transaction is not for Dexday Plus.');
    }
    return {
      expiresAtMs: await findExpiryMs(latest, transaction, dataVerifier, nowMs),
      buyerId: transaction.appAccountToken,
    };
  }
}
