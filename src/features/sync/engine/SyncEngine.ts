import { createStore } from 'zustand/vanilla';
import { isMediaPath } from '../../../../domain/src';
import { ApiError, isConnectionError } from '../../../api/ApiError';
import { getApi, readData } from '../../../api/client';
import { memoizeByServices, type Services } from '../../../services';
import { type CollectionStore, getCollectionStore } from '../../../store/collection';
import { getAccountStore, getTokenStore } from '../../../store/sessionState';
import { deleteUnusedScreenshots } from './deleteUnusedScreenshots';
import { downloadRecords } from './downloadRecords';
import { hasOtherOwner, planOwnerChange, planRemoval } from './ownership';
import { createSyncSession, SessionEndedError } from './syncSession';
import { transferScreenshots } from './transferScreenshots';
import { uploadRecords } from './uploadRecords';

export type SyncOutcome = 'signedOut' | 'synced' | 'otherOwner' | 'unreachable' | 'failed';

export interface SyncEngineState {
  isSyncing: boolean;
  /** The result of the latest run. */
  outcome: SyncOutcome;
  syncedAtMs: number | undefined;
  refusedScreenshotCount: number;
}

/** Exchanges changes with the server. `scheduleSync` decides when. */
export class SyncEngine {
  readonly state = createStore<SyncEngineState>(() => ({
    isSyncing: false,
    outcome: 'signedOut',
    syncedAtMs: undefined,
    refusedScreenshotCount: 0,
  }));
  private readonly store: CollectionStore;
  private readonly refusedUris = new Set<string>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private queuedSync: Promise<SyncOutcome> | undefined;

  constructor(private readonly services: Services) {
    this.store = getCollectionStore(services);
  }

  /** Starts a run after the current one. Calls made in the meantime share it. Never rejects. */
  sync(): Promise<SyncOutcome> {
    this.queuedSync ??= this.enqueueTask(() => {
      this.queuedSync = undefined;
      return this.runAndReport();
    });
    return this.queuedSync;
  }

  /** Like `sync`, and also sends again what the server has refused. */
  async retryAll(): Promise<SyncOutcome> {
    this.refusedUris.clear();
    await this.store
      .commit(({ rejectedIds, records }) => ({
        records: [...rejectedIds].map(id => ({ ...records.get(id)!, syncState: 'pending' })),
      }))
      .catch(this.services.crashReporter.reportError);
    return this.sync();
  }

  /** Applies the player's choice to upload another account's creatures to `accountId`. */
  async transferCollection(accountId: string): Promise<void> {
    await this.store.commit(index =>
      hasOtherOwner(index, accountId) ? planOwnerChange(index, accountId) : undefined,
    );
    this.refusedUris.clear();
    void this.sync();
  }

  /** Removes the collection from the device only. */
  async removeCollection(): Promise<void> {
    await this.store.commit(planRemoval);
    void this.cleanUpFiles();
    void this.sync();
  }

  /** Runs between syncs, because a downloaded file is unused until its record is stored. */
  cleanUpFiles(): Promise<void> {
    return this.enqueueTask(() =>
      deleteUnusedScreenshots(this.services).catch(this.services.crashReporter.reportError),
    );
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result;
    return result;
  }

  private async runAndReport(): Promise<SyncOutcome> {
    this.state.setState({ isSyncing: true });
    const outcome = await this.exchangeChanges().catch(error => this.classifyError(error));
    const screenshotUris = this.store.getState().index?.listScreenshotUris() ?? [];
    this.state.setState({
      isSyncing: false,
      outcome,
      refusedScreenshotCount: screenshotUris.filter(
        uri => !isMediaPath(uri) && this.refusedUris.has(uri),
      ).length,
      ...(outcome === 'signedOut' && { syncedAtMs: undefined }),
      ...(outcome === 'synced' && { syncedAtMs: this.services.clock.getNowMs() }),
    });
    return outcome;
  }

  private classifyError(error: unknown): SyncOutcome {
    if (error instanceof SessionEndedError || !getTokenStore(this.services).getState().token) {
      return 'signedOut';
    }
    if (!(error instanceof ApiError)) {
      this.services.crashReporter.reportError(error);
    }
    return isConnectionError(error) ? 'unreachable' : 'failed';
  }

  private async exchangeChanges(): Promise<SyncOutcome> {
    const { services, store } = this;
    const { token } = getTokenStore(services).getState();
    if (token === null) {
      return 'signedOut';
    }
    const { id: accountId } =
      getAccountStore(services).getState().account ??
      (await readData(getApi(services).GET('/account')));
    const index = await store.load();
    await store.commit(() =>
      index.metadata.ownerId === accountId ||
      hasOtherOwner(index, accountId) ||
      getTokenStore(services).getState().token !== token
        ? undefined
        : planOwnerChange(index, accountId),
    );
    if (index.metadata.ownerId !== accountId) {
      return hasOtherOwner(index, accountId) ? 'otherOwner' : 'signedOut';
    }

    // Records come first, so that a slow image does not hold them back.
    const session = createSyncSession(services, index, token, accountId);
    await uploadRecords(session);
    await downloadRecords(session);
    await transferScreenshots(session, this.refusedUris);
    await uploadRecords(session);
    return 'synced';
  }
}

export const getSyncEngine = memoizeByServices(services => new SyncEngine(services));
