import type { Page } from '@playwright/test';
import type { DeviceState } from '../../dev/fakes/device';
import { DEVICE_STORAGE_KEY } from '../../dev/preview/previewDevice';
import { waitForStartedWrites } from './storage';

/** The time at which each test starts: a Saturday, during the sample Community Day in UTC. */
export const START_TIME = '2027-01-16T14:46:00.000Z';

export interface LaunchOptions extends Partial<Omit<DeviceState, 'locale'>> {
  locale?: Partial<DeviceState['locale']>;
  /** The phone's clock. The server's clock starts at START_TIME. */
  now?: string;
}

const DEFAULT_LOCALE = {
  languageTags: ['en-US'],
  region: 'US',
  timeZone: 'UTC',
  uses24HourClock: false,
};

/** Drives the app and the simulated phone in one browser page. */
export function createPhone(page: Page, previewUrl: string, defaults: LaunchOptions = {}) {
  return {
    page,

    /** Starts the app at the deep link `path`. What it stored earlier stays, as after a restart. */
    async launch(path: string, options: LaunchOptions = {}) {
      const { now, locale, ...state } = { ...defaults, ...options };
      await waitForStartedWrites(page);
      await page.goto(`${previewUrl}/files/src/assets/licenses/PretendardJP.txt`);
      await page.evaluate(
        ([key, initialState, changes, localeChanges]) => {
          const stored = { ...initialState, ...JSON.parse(localStorage.getItem(key) ?? '{}') };
          localStorage.setItem(
            key,
            JSON.stringify({
              ...stored,
              ...changes,
              locale: { ...stored.locale, ...localeChanges },
            }),
          );
        },
        [
          DEVICE_STORAGE_KEY,
          { locale: DEFAULT_LOCALE, clockOffsetMs: Date.parse(START_TIME) - Date.now() },
          { ...state, ...(now && { clockOffsetMs: Date.parse(now) - Date.now() }) },
          { ...defaults.locale, ...locale },
        ] as const,
      );
      await page.goto(previewUrl + path);
    },

    getState: () => page.evaluate(() => window.dexdayDevice.getState()),

    setState: (state: Partial<DeviceState>) =>
      page.evaluate(changes => window.dexdayDevice.setState(changes), state),

    setLocale: (locale: Partial<DeviceState['locale']>) =>
      page.evaluate(
        changes =>
          window.dexdayDevice.setState(state => ({ locale: { ...state.locale, ...changes } })),
        locale,
      ),
  };
}
