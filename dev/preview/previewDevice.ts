import { createDevice, type Device } from '../fakes/device';

export const DEVICE_STORAGE_KEY = 'device';

declare global {
  interface Window {
    /** Set by the preview's HTML page. */
    dexdayApiUrl: string;
    /** Lets browser tests read and change the simulated phone. */
    dexdayDevice: Device;
  }
}

/** Creates a device that survives a reload and is shared by the panel and the app's frame. */
export function createPreviewDevice(): Device {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const region = new Intl.Locale(navigator.language).maximize().region ?? 'US';
  const device = createDevice({
    locale: { languageTags: [...navigator.languages], region, timeZone, uses24HourClock: !hour12 },
    ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'),
  });

  device.subscribe(state => localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state)));
  window.addEventListener('storage', ({ key }) => {
    if (key === DEVICE_STORAGE_KEY) {
      device.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
    }
  });
  window.dexdayDevice = device;
  return device;
}
