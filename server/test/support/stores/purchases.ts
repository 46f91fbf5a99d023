import { beforeEach } from 'vitest';
import { SessionsService } from '../../../src/auth/sessions.service.ts';
import { PurchasesService } from '../../../src/purchases/purchases.service.ts';
import { setUpServer } from '../test-server.ts';

/** Runs a server with the store of `setUpStore`. Each test starts with a new `user` and no purchase. */
export function setUpPurchases(setUpStore, settings = {}) {
  const server = setUpServer({ LOG_LEVEL: 'silent', ...settings });
  const store = setUpStore(server);
  const user = {};

  beforeEach(async () => {
    await server.query('DELETE FROM purchases');
    Object.assign(user, await server.createUser());
  });

  /** Returns the error code of POST /purchases, or `accepted`. */
  async function redeemProof({ token }, proof) {
    const { status, body } = await server.request('POST', '/purchases', { token, body: proof });
    return status === 204 ? 'accepted' : body.code;
  }

  return {
    ...store,
    server,
    user,
    redeemProof,

    /** Buys a subscription and redeems it for `user`. */
    async subscribe() {
      const purchase = store.buySubscription();
      await redeemProof(user, purchase.proof);
      return purchase;
    },

    /** The flag that every gate on the server reads. */
    isSubscriber: async ({ token }) =>
      (await server.app.get(SessionsService).findUser(token)).isSubscriber,

    async runChecksAfter(durationMs) {
      server.adapters.clock.advance(durationMs);
      await server.app.get(PurchasesService).checkDuePurchases();
    },
  };
}
