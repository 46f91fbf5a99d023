import { selectLanguage } from '../createI18n';
import * as namespaces from '../namespaces';

/** Pairs each key with the names of its placeholders. Of the plural forms, only `_other` counts. */
function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    const names = [...value.matchAll(/{{(\w+)/g)].map(match => match[1]);
    return /_(one|two|few|many)$/.test(key) ? [] : [[prefix + key, [...new Set(names)].sort()]];
  });
}

describe.each(Object.entries(namespaces))('namespace %s', (_name, locales) => {
  test.each(['es', 'pt-BR', 'ja'])('%s has the keys and placeholders of English', language => {
    expect(Object.fromEntries(listPlaceholders(locales[language]))).toEqual(
      Object.fromEntries(listPlaceholders(locales.en)),
    );
  });
});

test.each([
  [['es-MX'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['de-DE', 'ja-JP'], 'ja'],
  [['de-DE'], 'en'],
])('the device languages %j select %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
