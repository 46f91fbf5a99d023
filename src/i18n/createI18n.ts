import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { type Language, LANGUAGES } from '../../domain/src';
import * as namespaces from './namespaces';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function getResources(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, locales]) => [name, locales[language]]),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: Object.fromEntries(LANGUAGES.map(code => [code, getResources(code)])),
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void instance.init();
  return instance;
}

/** Returns the first of the device's `languageTags` that the app has, or English. */
export function selectLanguage(languageTags: string[]): Language {
  const getPrimarySubtag = (tag: string) => tag.split('-')[0];
  const matches = languageTags.map(tag =>
    LANGUAGES.find(language => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches.find(Boolean) ?? 'en';
}
