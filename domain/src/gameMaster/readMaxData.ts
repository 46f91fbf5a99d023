import type { Species } from '../catalog/types.ts';
import type { FormGroup, SpeciesGroup } from './groupForms.ts';
import { parseType } from './parseValues.ts';
import { DEFAULT_FORM } from './records.ts';
import type { GameMasterTemplate } from './templates.ts';

type MaxData = Pick<Species, 'canDynamax' | 'canGigantamax' | 'maxMoveType'>;

/** In the game master, "bread" is Dynamax, and "dough" and "sourdough" are Gigantamax. */
export function createMaxDataReader(templates: readonly GameMasterTemplate[]) {
  const dataById = new Map(templates.map(({ templateId, data }) => [templateId, data]));
  const mappings =
    dataById.get('SOURDOUGH_MOVE_MAPPING_SETTINGS')?.sourdoughMoveMappingSettings?.mappings ?? [];

  function listModes(templateId: string): string[] {
    const settings = dataById.get(`EXTENDED_${templateId}`)?.pokemonExtendedSettings;
    return settings?.breadOverrides?.map(({ breadMode }) => String(breadMode)) ?? [];
  }

  return function readMaxData(species: SpeciesGroup, { form, template }: FormGroup): MaxData {
    const isDefaultForm = form === DEFAULT_FORM;
    const modes = [
      ...listModes(template.templateId),
      ...(isDefaultForm ? listModes(species.baseTemplate.templateId) : []),
    ];
    const canGigantamax = modes.some(mode => mode.startsWith('BREAD_DOUGH_MODE'));

    const mapping = mappings.find(
      entry =>
        entry.pokemonId === template.settings.pokemonId &&
        (entry.form === undefined ? isDefaultForm : entry.form === template.settings.form),
    );
    const move = mapping && dataById.get(String(mapping.move))?.moveSettings;
    // The mapping also lists the G-Max moves of species that cannot Gigantamax yet.
    const hasFixedMaxMove = move?.vfxName?.startsWith('max_') ?? false;

    return {
      canDynamax: modes.includes('BREAD_MODE') || hasFixedMaxMove,
      canGigantamax,
      maxMoveType:
        move && (canGigantamax || hasFixedMaxMove) ? parseType(move.pokemonType) : undefined,
    };
  };
}
