import { createStore, useStore } from 'zustand';
import {
  type Catalog,
  type CatalogSnapshot,
  createCatalog,
  getBundledCatalog,
} from '../../domain/src';
import { getApi } from '../api';
import { memoizeByServices, type Services, useServices } from '../services';
import { deleteCacheEntry, readCacheEntry, writeCacheEntry } from '../storage/contentCache';

const CACHE_NAME = 'catalog';

export const getCatalogStore = memoizeByServices(() =>
  createStore(() => ({ catalog: getBundledCatalog() })),
);

function isNewer(services: Services, snapshot: CatalogSnapshot): boolean {
  return (
    Date.parse(snapshot.version) > Date.parse(getCatalogStore(services).getState().catalog.version)
  );
}

export async function loadStoredCatalog(services: Services): Promise<void> {
  const entry = await readCacheEntry<CatalogSnapshot>(services.storage, CACHE_NAME);
  if (entry && isNewer(services, entry.value)) {
    getCatalogStore(services).setState({ catalog: createCatalog(entry.value) });
  } else if (entry) {
    // An app update has superseded it, and parsing it would delay every launch.
    await deleteCacheEntry(services.storage, CACHE_NAME);
  }
}

/** Takes the server's catalog if it is newer. Returns the version in use afterwards. */
export async function updateCatalog(services: Services): Promise<string> {
  const store = getCatalogStore(services);
  const headers = { 'if-none-match': `W/"${store.getState().catalog.version}"` };
  const { data: snapshot } = await getApi(services).GET('/species', { headers });
  if (snapshot && isNewer(services, snapshot)) {
    store.setState({ catalog: createCatalog(snapshot) });
    await writeCacheEntry(services.storage, CACHE_NAME, {
      value: snapshot,
      updatedAtMs: services.clock.getNowMs(),
    });
  }
  return store.getState().catalog.version;
}

export function useCatalog(): Catalog {
  return useStore(getCatalogStore(useServices()), state => state.catalog);
}
