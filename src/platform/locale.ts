import { AppState } from 'react-native';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale, LocaleSettings } from '../services/locale';

// react-native-localize has no change event, and the zone can change in the foreground.
const POLL_INTERVAL_MS = 15_000;

function readSettings(): LocaleSettings {
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    region: getCountry(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  };
}

export function createLocale(): DeviceLocale {
  let settings = readSettings();
  return {
    getSettings: () => settings,
    subscribe(listener) {
      function updateSettings() {
        const currentSettings = readSettings();
        if (JSON.stringify(currentSettings) !== JSON.stringify(settings)) {
          settings = currentSettings;
        }
        listener();
      }
      const timer = setInterval(updateSettings, POLL_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', updateSettings);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
  };
}
