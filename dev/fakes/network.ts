import type { Network } from '../../src/services/network';
import type { Device } from './device';

export function createFakeNetwork(
  device: Device,
  apiUrl: string,
  fetchOnline: Network['fetch'],
): Network {
  return {
    apiUrl,
    fetch: (request, init) =>
      device.getState().isOnline
        ? fetchOnline(request, init)
        : Promise.reject(new TypeError('Network request failed')),
    subscribe(listener) {
      listener(device.getState().isOnline);
      return device.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}
