import { SessionsService } from '../../../src/auth/sessions.service.ts';
import { PurchasesService } from '../../../src/purchases/purchases.service.ts';

export function createPurchaseClient(server) {
  return {
    /** Returns the error code of POST /purchases, or `accepted`. */
    async redeemProof({ token }, proof) {
      const { status, body } = await server.request('POST', '/purchases', { token, body: proof });
      return status === 204 ? 'accepted' : body.code;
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
