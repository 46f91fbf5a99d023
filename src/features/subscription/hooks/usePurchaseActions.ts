import { useState } from 'react';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useIsSignedIn, useIsSubscriber } from '../../../store/session';
import { buySubscription, type PurchaseOutcome, restoreSubscription } from '../utils/purchaseFlows';
import { retryDelivery } from './usePurchaseUpdates';

type ActionName = 'buy' | 'restore';

/** Drops or replaces an outcome that a later change of the entitlement has made untrue. */
function getCurrentOutcome(outcome: PurchaseOutcome | undefined, isSubscriber: boolean) {
  if (isSubscriber) {
    return outcome === 'pending' || outcome === 'unconfirmed' ? 'purchased' : outcome;
  }
  return outcome === 'purchased' || outcome === 'restored' ? undefined : outcome;
}

/** Buys, restores and manages Dexday Plus. Buying and restoring open the sign-in screen first. */
export function usePurchaseActions() {
  const services = useServices();
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();
  const [runningAction, setRunningAction] = useState<ActionName>();

  const { run } = useExclusiveAction(
    async (name: ActionName, runFlow: () => Promise<PurchaseOutcome>) => {
      setOutcome(undefined);
      if (!isSignedIn) {
        navigation.navigate('SignIn');
        return;
      }
      setRunningAction(name);
      const result = isOnline ? await runFlow() : 'offline';
      setRunningAction(undefined);
      setOutcome(result);
      if (result === 'unconfirmed') {
        retryDelivery(services);
      }
    },
  );

  return {
    outcome: getCurrentOutcome(outcome, useIsSubscriber()),
    runningAction,
    buy: (productId: string) => run('buy', () => buySubscription(services, productId)),
    restore: () => run('restore', () => restoreSubscription(services)),
    manage: () => services.billing.openManagement().catch(() => setOutcome('storeUnavailable')),
  };
}
