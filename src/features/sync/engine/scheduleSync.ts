import { MINUTE_MS } from '../../../../domain/src';
import type { Services } from '../../../services';
import { getCollectionStore } from '../../../store/collection';
import { getAccountStore, getTokenStore } from '../../../store/sessionState';
import { getSyncEngine, type SyncEngineState } from './SyncEngine';

/** Collects the edits of a quick series into one request. */
const EDIT_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 2000;

/** Doubles with each failure. The random part spreads out the devices after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
  return delayMs * (1 - Math.random() / 4);
}

/** Syncs now, after an edit, a sign-in or a reconnection, and on a timer. Returns the stop function. */
export function scheduleSync(services: Services): () => void {
  const engine = getSyncEngine(services);
  const store = getCollectionStore(services);
  const startSync = () => void engine.sync();
  const hasPendingRecords = () => Boolean(store.getState().index?.pendingIds.size);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let wasOnline = true;

  function setTimer(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(startSync, delayMs);
  }

  function scheduleNextRun({ isSyncing, outcome }: SyncEngineState): void {
    clearTimeout(timer);
    if (isSyncing) {
      return;
    }
    failureCount = outcome === 'unreachable' || outcome === 'failed' ? failureCount + 1 : 0;
    if (failureCount > 0) {
      setTimer(getRetryDelayMs(failureCount));
    } else if (outcome === 'synced') {
      setTimer(hasPendingRecords() ? EDIT_DELAY_MS : POLL_INTERVAL_MS);
    }
  }

  const unsubscribers = [
    engine.state.subscribe(scheduleNextRun),
    store.subscribe(() => {
      const { isSyncing, outcome } = engine.state.getState();
      if (!isSyncing && outcome === 'synced' && hasPendingRecords()) {
        setTimer(EDIT_DELAY_MS);
      }
    }),
    getTokenStore(services).subscribe(startSync),
    getAccountStore(services).subscribe(({ account }, previous) => {
      if (account && previous.account && account.id !== previous.account.id) {
        startSync();
      }
    }),
    services.network.subscribe(isOnline => {
      if (isOnline && !wasOnline) {
        startSync();
      }
      wasOnline = isOnline;
    }),
  ];
  startSync();

  return () => {
    clearTimeout(timer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
