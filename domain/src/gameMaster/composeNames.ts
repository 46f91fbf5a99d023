import type { MegaKind, Species } from '../catalog/types.ts';
import {
  getLocalizedText,
  LANGUAGES,
  type Language,
  type LocalizedText,
} from '../text/language.ts';
import { FORM_TABLE } from './overrideTables.ts';
import { formatIdAsName } from './parseValues.ts';
import { DEFAULT_FORM, getFormKey } from './records.ts';

type FormNames = Pick<Species, 'displayName' | 'formName'>;

interface NamePattern {
  formName: LocalizedText;
  /** `{name}` stands for the species name. */
  pattern: LocalizedText;
}

function createRegionPattern(region: string, adjective: string, japanese: string): NamePattern {
  const romancePattern = `{name} de ${region}`;
  return {
    formName: { en: region, es: region, 'pt-BR': region, ja: japanese },
    pattern: {
      en: `${adjective} {name}`,
      es: romancePattern,
      'pt-BR': romancePattern,
      ja: `${japanese}{name}`,
    },
  };
}

function createMegaPattern(suffix: string, japaneseSuffix: string): NamePattern {
  return {
    formName: { en: `Mega${suffix}`, ja: `メガ${japaneseSuffix}` },
    pattern: {
      en: `Mega {name}${suffix}`,
      es: `Mega-{name}${suffix}`,
      ja: `メガ{name}${japaneseSuffix}`,
    },
  };
}

const REGION_PATTERNS: Record<string, NamePattern> = {
  alola: createRegionPattern('Alola', 'Alolan', 'アローラ'),
  galar: createRegionPattern('Galar', 'Galarian', 'ガラル'),
  hisui: createRegionPattern('Hisui', 'Hisuian', 'ヒスイ'),
  paldea: createRegionPattern('Paldea', 'Paldean', 'パルデア'),
};

const MEGA_PATTERNS: Record<MegaKind, NamePattern> = {
  mega: createMegaPattern('', ''),
  mega_x: createMegaPattern(' X', 'Ｘ'),
  mega_y: createMegaPattern(' Y', 'Ｙ'),
  primal: {
    formName: { en: 'Primal', es: 'Primigenio', 'pt-BR': 'Primitivo', ja: 'ゲンシ' },
    pattern: {
      en: 'Primal {name}',
      es: '{name} Primigenio',
      'pt-BR': '{name} Primitivo',
      ja: 'ゲンシ{name}',
    },
  },
};

export function createLocalizedText(getText: (language: Language) => string): LocalizedText {
  return {
    en: getText('en'),
    ...Object.fromEntries(LANGUAGES.map(language => [language, getText(language)])),
  };
}

function applyPattern(name: LocalizedText, { formName, pattern }: NamePattern) {
  return {
    displayName: createLocalizedText(language =>
      getLocalizedText(pattern, language).replace('{name}', getLocalizedText(name, language)),
    ),
    formName: createLocalizedText(language => getLocalizedText(formName, language)),
  };
}

function appendQualifier(text: LocalizedText, qualifier: LocalizedText): LocalizedText {
  return createLocalizedText(language => {
    const prefix = getLocalizedText(text, language);
    const suffix = getLocalizedText(qualifier, language);
    // Some form names, such as "White Kyurem", are complete.
    if (suffix.includes(prefix)) {
      return suffix;
    }
    return language === 'ja' ? `${prefix}（${suffix}）` : `${prefix} (${suffix})`;
  });
}

export function composeMegaNames(name: LocalizedText, kind: MegaKind): FormNames {
  return applyPattern(name, MEGA_PATTERNS[kind]);
}

export function composeFormNames(name: LocalizedText, id: string, form: string): FormNames {
  const [regionId = '', ...variantWords] = form.split('_');
  const region = REGION_PATTERNS[regionId];
  const variantId = region ? variantWords.join('_') : form;
  const hasVariant = variantId !== '' && variantId !== DEFAULT_FORM;
  const variantName =
    FORM_TABLE[getFormKey({ id, form })]?.name ??
    (hasVariant ? { en: formatIdAsName(variantId) } : undefined);

  const regionNames = region && applyPattern(name, region);
  if (!variantName) {
    return regionNames ?? {};
  }
  return {
    displayName: appendQualifier(regionNames?.displayName ?? name, variantName),
    formName: regionNames ? appendQualifier(regionNames.formName, variantName) : variantName,
  };
}
