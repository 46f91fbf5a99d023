import type { BaseStats } from '../catalog/types.ts';
import { FORM_TABLE } from './overrideTables.ts';
import { createSpeciesId, parseStats } from './parseValues.ts';
import { DEFAULT_FORM, type NameTables } from './records.ts';
import type { GameMasterTemplate, SpeciesSettings } from './templates.ts';

const SPECIES_TEMPLATE_ID = /^V(\d{4})_POKEMON_(.+)$/;

export interface SpeciesTemplate {
  templateId: string;
  /** The template ID without its prefix, such as `MEOWTH_ALOLA`. */
  sourceName: string;
  settings: SpeciesSettings;
  stats: BaseStats;
}

export interface FormGroup {
  form: string;
  template: SpeciesTemplate;
  /** The costumes and cosmetic variants that are folded into this form. */
  variants: SpeciesTemplate[];
}

export interface SpeciesGroup {
  id: string;
  dex: number;
  /** The template without a form, which the game uses when a record has none. */
  baseTemplate: SpeciesTemplate;
  /** The default form is first. */
  forms: FormGroup[];
}

const FORM_IDS_BY_SOURCE_NAME = new Map(
  Object.entries(FORM_TABLE).map(([formKey, { source }]) => [source, formKey.split('/')[1]]),
);

function hasSameStatsAndTypes(left: SpeciesTemplate, right: SpeciesTemplate): boolean {
  const serialize = ({ stats, settings }: SpeciesTemplate) =>
    JSON.stringify([stats, settings.type, settings.type2]);
  return serialize(left) === serialize(right);
}

function deriveFormId(template: SpeciesTemplate, baseTemplate: SpeciesTemplate): string {
  return template.sourceName
    .slice(baseTemplate.sourceName.length + 1)
    .toLowerCase()
    .replace(/^galarian/, 'galar')
    .replace(/^hisuian/, 'hisui');
}

/** Keeps the forms of FORM_TABLE and those with stats or types of their own; folds the rest. */
function foldForms(baseTemplate: SpeciesTemplate, templates: SpeciesTemplate[]): FormGroup[] {
  const getListedId = (template: SpeciesTemplate) =>
    FORM_IDS_BY_SOURCE_NAME.get(template.sourceName);
  const defaultTemplate =
    templates.find(template => getListedId(template) === DEFAULT_FORM) ??
    templates.find(template => template.sourceName === `${baseTemplate.sourceName}_NORMAL`) ??
    baseTemplate;

  // Listed forms come first, then short names, so that a costume never takes a form's position.
  const otherTemplates = templates
    .filter(template => template !== defaultTemplate && template !== baseTemplate)
    .sort(
      (left, right) =>
        Number(!getListedId(left)) - Number(!getListedId(right)) ||
        left.sourceName.length - right.sourceName.length ||
        (left.sourceName < right.sourceName ? -1 : 1),
    );

  const forms: FormGroup[] = [{ form: DEFAULT_FORM, template: defaultTemplate, variants: [] }];
  for (const template of otherTemplates) {
    const listedId = getListedId(template);
    const original = forms.find(group => hasSameStatsAndTypes(group.template, template));
    if (original && !listedId) {
      original.variants.push(template);
    } else {
      const form = listedId ?? deriveFormId(template, baseTemplate);
      forms.push({ form, template, variants: [] });
    }
  }
  return forms;
}

export function groupForms(
  templates: readonly GameMasterTemplate[],
  speciesNames: NameTables['species'],
): SpeciesGroup[] {
  const templatesByDex = new Map<number, SpeciesTemplate[]>();
  for (const { templateId, data } of templates) {
    const [, dexDigits, sourceName] = SPECIES_TEMPLATE_ID.exec(templateId) ?? [];
    const settings = data.pokemonSettings;
    const stats = parseStats(settings?.stats);
    if (sourceName && settings && stats) {
      const dex = Number(dexDigits);
      const template = { templateId, sourceName, settings, stats };
      templatesByDex.set(dex, [...(templatesByDex.get(dex) ?? []), template]);
    }
  }

  return [...templatesByDex].flatMap(([dex, speciesTemplates]) => {
    const baseTemplate = speciesTemplates.find(({ settings }) => settings.form === undefined);
    if (!baseTemplate) {
      return [];
    }
    const id = createSpeciesId(speciesNames[dex]?.en ?? baseTemplate.sourceName);
    return [{ id, dex, baseTemplate, forms: foldForms(baseTemplate, speciesTemplates) }];
  });
}
