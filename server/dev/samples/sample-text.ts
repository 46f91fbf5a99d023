import {
  getBundledCatalog,
  getLocalizedText,
  LANGUAGES,
  type LocalizedText,
  type SpeciesReference,
} from '../../../domain/src/index.ts';

export function createText(en: string, es: string, ptBr: string, ja: string): LocalizedText {
  return { en, es, 'pt-BR': ptBr, ja };
}

/** Parses `pikachu` or `meowth:alola`. Throws when the bundled catalog lacks the entry. */
export function parseSpeciesKey(key: string): SpeciesReference {
  const [speciesId = '', form = 'normal'] = key.split(':');
  if (!getBundledCatalog().findSpecies({ speciesId, form })) {
    throw new Error(`The catalog has no entry for the species key "${key}".`);
  }
  return { speciesId, form };
}

/** Replaces `{value}` in each language of `template`. */
export function fillTemplate(template: LocalizedText, value: LocalizedText): LocalizedText {
  const entries = LANGUAGES.map(language => [
    language,
    template[language]?.replace('{value}', getLocalizedText(value, language)),
  ]);
  return Object.fromEntries(entries);
}

export function insertSpeciesName(template: LocalizedText, key: string): LocalizedText {
  const species = getBundledCatalog().findSpecies(parseSpeciesKey(key))!;
  return fillTemplate(template, species.displayName ?? species.name);
}
