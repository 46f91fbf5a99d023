import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDeviceLocale } from '../hooks/useDeviceLocale';
import { useSetting } from '../store/settings';
import { createI18n, selectLanguage } from './createI18n';
import { createFormat, FormatContext } from './FormatContext';

export function LanguageProvider({ children }: PropsWithChildren) {
  const { languageTags, timeZone, uses24HourClock } = useDeviceLocale();
  const [setting] = useSetting('language');
  const language = setting === 'system' ? selectLanguage(languageTags) : setting;
  const i18n = useMemo(() => createI18n(language), [language]);
  const format = useMemo(
    () => createFormat({ language, timeZone, uses24HourClock }),
    [language, timeZone, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}
