import { useEffect, useState } from 'react';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useIsSignedIn, useIsSubscriber } from '../../../store/session';
import { buySubscription, type PurchaseOutcome, restoreSubscription } from '../utils/purchaseFlows';
import { retryDelivery } from './usePurchaseUpdates';

type ActionName = 'buy' | 'restore';

/** Returns what is still true of `outcome` after the entitlement has changed to `isSubscriber`. */
function reviseOutcome(outcome: PurchaseOutcome | undefined, isSubscriber: boolean) {
  if (!isSubscriber) {
    return undefined;
  }
  if (outcome === 'pending' || outcome === 'unconfirmed') {
    return 'purchased';
  }
  return outcome === 'purchased' || outcome === 'restored' ? outcome : undefined;
}

/** Buys, restores and manages Dexday Plus. Buying and restoring open the sign-in screen first. */
export function usePurchaseActions() {
  const services = useServices();
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();
  const [runningAction, setRunningAction] = useState<ActionName>();
  const isSubscriber = useIsSubscriber();
  useEffect(() => setOutcome(current => reviseOutcome(current, isSubscriber)), [isSubscriber]);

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
    outcome,
    runningAction,
    buy: (productId: string) => run('buy', () => buySubscription(services, productId)),
    restore: () => run('restore', () => restoreSubscription(services)),
    manage: () => services.billing.openManagement().catch(() => setOutcome('storeUnavailable')),
  };
}
