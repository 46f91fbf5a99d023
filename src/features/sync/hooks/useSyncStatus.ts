import { useStore } from 'zustand';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services';
import { useCollectionState } from '../../../store/collection';
import { useIsSignedIn } from '../../../store/session';
import { getSyncEngine, type SyncOutcome } from '../engine/SyncEngine';

export type SyncStatus = SyncOutcome | 'syncing' | 'refused';

export function useSyncStatus() {
  const engineState = useStore(getSyncEngine(useServices()).state);
  const { isSyncing, outcome, syncedAtMs, refusedScreenshotCount } = engineState;
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const pendingCount = useCollectionState(({ index }) => index?.pendingIds.size ?? 0);
  const rejectedCount = useCollectionState(({ index }) => index?.rejectedIds.size ?? 0);

  function getStatus(): SyncStatus {
    if (!isSignedIn) {
      return 'signedOut';
    }
    if (outcome === 'otherOwner') {
      return outcome;
    }
    if (!isOnline) {
      return 'unreachable';
    }
    // Retries start within seconds, so a failure stays in view until one of them ends.
    if (outcome === 'failed') {
      return outcome;
    }
    if (isSyncing || outcome === 'signedOut') {
      return 'syncing';
    }
    if (outcome === 'unreachable') {
      return outcome;
    }
    if (pendingCount > 0) {
      return 'syncing';
    }
    return rejectedCount + refusedScreenshotCount > 0 ? 'refused' : 'synced';
  }

  return {
    status: getStatus(),
    isSyncing,
    syncedAtMs,
    pendingCount,
    rejectedCount,
    refusedScreenshotCount,
  };
}
