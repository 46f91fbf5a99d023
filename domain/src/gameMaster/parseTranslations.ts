import type { Language } from '../text/language.ts';
import { createLocalizedText } from './composeNames.ts';
import type { NameTables } from './records.ts';

/** The flat locale files of WatWowMap/pogo-translations, with keys such as `poke_25`. */
export type TranslationFiles = Record<Language, Record<string, string>>;

function readNames(files: TranslationFiles, keyPattern: RegExp): NameTables['species'] {
  return Object.fromEntries(
    Object.entries(files.en).flatMap(([key, englishName]) => {
      const [, digits] = keyPattern.exec(key) ?? [];
      return digits
        ? [[digits, createLocalizedText(language => files[language][key] || englishName)]]
        : [];
    }),
  );
}

export function parseTranslations(files: TranslationFiles): NameTables {
  return { species: readNames(files, /^poke_(\d+)$/), moves: readNames(files, /^move_(\d+)$/) };
}
