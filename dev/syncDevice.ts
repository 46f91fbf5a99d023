import { getSyncEngine } from '../src/features/sync/engine/SyncEngine';
import type { Network } from '../src/services/network';
import { getCollectionActions, getCollectionStore } from '../src/store/collection';
import { loadSession } from '../src/store/sessionState';
import { createFakeServices } from './fakes/createFakeServices';
import { createDevice, type DeviceState } from './fakes/device';
import { createMemoryStorage } from './fakes/storage';

export type SyncDevice = Awaited<ReturnType<typeof launchSyncDevice>>;

/** Runs the app's collection store and sync engine without a UI, for tests and benchmarks. */
export async function launchSyncDevice(
  apiUrl: string,
  state: Partial<DeviceState>,
  storage = createMemoryStorage(),
) {
  const device = createDevice(state);
  /** Replace `fetch` to delay, drop or record requests. */
  const transport: Pick<Network, 'fetch'> = { fetch };
  const services = createFakeServices(device, {
    apiUrl,
    storage,
    fetch: (request, init) => transport.fetch(request, init),
  });
  await loadSession(services);
  return {
    ...getCollectionActions(services),
    device,
    services,
    storage,
    transport,
    engine: getSyncEngine(services),
    index: await getCollectionStore(services).load(),
  };
}
