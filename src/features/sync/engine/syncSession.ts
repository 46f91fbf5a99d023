import { type Api, getApi } from '../../../api/client';
import type { Services } from '../../../services';
import {
  type CollectionChanges,
  type CollectionIndex,
  getCollectionStore,
} from '../../../store/collection';
import { getTokenStore } from '../../../store/sessionState';

export class SessionEndedError extends Error {}

/** What one run of the engine uses. It is bound to the account that the run started with. */
export interface SyncSession {
  services: Services;
  api: Api;
  ownerId: string;
  headers: { authorization: string };
  index: CollectionIndex;
  /** Rejects with a `SessionEndedError` once the token or the collection's owner has changed. */
  commit(planChanges: () => CollectionChanges | undefined): Promise<void>;
}

export function createSyncSession(
  services: Services,
  index: CollectionIndex,
  token: string,
  ownerId: string,
): SyncSession {
  return {
    services,
    api: getApi(services),
    ownerId,
    headers: { authorization: `Bearer ${token}` },
    index,
    commit: planChanges =>
      getCollectionStore(services).commit(() => {
        const currentToken = getTokenStore(services).getState().token;
        if (currentToken !== token || index.metadata.ownerId !== ownerId) {
          throw new SessionEndedError(`The session of account ${ownerId} has ended.`);
        }
        return planChanges();
      }),
  };
}
