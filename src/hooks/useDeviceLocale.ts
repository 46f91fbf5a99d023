import { useSyncExternalStore } from 'react';
import { useServices } from '../services';
import type { LocaleSettings } from '../services/locale';

export function useDeviceLocale(): LocaleSettings {
  const { locale } = useServices();
  return useSyncExternalStore(locale.subscribe, locale.getSettings);
}
