import { Inject, Injectable } from '@nestjs/common';
import type { StoreName } from '../../../domain/src/index.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { STORE_VERIFIERS, type StoreVerifier, type StoreVerifiers } from './store-verifier.ts';

@Injectable()
export class StoreGateway {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(STORE_VERIFIERS) private readonly verifiers: StoreVerifiers,
  ) {}

  /** Runs `request` within `STORE_TIMEOUT_MS`, and reports a store's failure as `unavailable`. */
  async callStore<Result>(
    store: StoreName,
    request: (verifier: StoreVerifier) => Promise<Result>,
  ): Promise<Result> {
    const verifier = this.verifiers[store];
    if (!verifier) {
      throw new ApiError('unavailable', `The server has no credentials for the store ${store}.`);
    }
    // Apple's client has no timeout option.
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(reject, this.config.STORE_TIMEOUT_MS, { code: 'ETIMEDOUT' });
    });
    try {
      return await Promise.race([request(verifier), timeout]);
    } catch (error) {
      if (error instanceof ApiError) {
        throw error;
      }
      // The error's message is omitted, because it can hold a URL with the purchase token.
      const { httpStatusCode, status, code } = error as Record<string, unknown>;
      const reason = String(httpStatusCode ?? status ?? code);
      throw new ApiError('unavailable', `The request to the store ${store} failed (${reason}).`);
    } finally {
      clearTimeout(timer);
    }
  }
}
