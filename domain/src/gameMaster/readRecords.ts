import { MEGA_KINDS, type Species } from '../catalog/types.ts';
import { groupForms, type FormGroup, type SpeciesGroup } from './groupForms.ts';
import { parseStats, parseTypes } from './parseValues.ts';
import { createMaxDataReader } from './readMaxData.ts';
import { readMovePool } from './readMovePool.ts';
import { readMoves, type MoveIndex } from './readMoves.ts';
import { DEFAULT_FORM, type GameRecords, type MegaRecord, type NameTables } from './records.ts';
import type { EnumValue, GameMasterTemplate, SpeciesSettings } from './templates.ts';

const SUPER_MAX_LEVEL = 4;
const RARITIES: Record<string, Species['rarity']> = {
  POKEMON_CLASS_LEGENDARY: 'legendary',
  POKEMON_CLASS_MYTHIC: 'mythical',
  POKEMON_CLASS_ULTRA_BEAST: 'ultra_beast',
};

function readSuperMaxBonuses(templates: readonly GameMasterTemplate[]) {
  return new Map(
    templates
      .map(({ data }) => data.megaEvoLevelSettings)
      .filter(settings => settings?.level === SUPER_MAX_LEVEL)
      .map(settings => [settings?.pokemonId, settings?.effects?.selfCpBoostAdditionalLevel]),
  );
}

function readMegas(
  settings: SpeciesSettings,
  superMaxLevelBonus: number | null,
  moveIndex: MoveIndex,
): MegaRecord[] {
  return MEGA_KINDS.flatMap(kind => {
    const source = settings.tempEvoOverrides?.find(
      ({ tempEvoId }) => tempEvoId === `TEMP_EVOLUTION_${kind.toUpperCase()}`,
    );
    const stats = parseStats(source?.stats);
    if (!source || !stats) {
      return [];
    }
    const types = parseTypes(source.typeOverride1, source.typeOverride2);
    const [specialMove = null] = moveIndex.resolveIds([source.specialMove ?? []].flat());
    return [{ kind, ...stats, types, superMaxLevelBonus, specialMove }];
  });
}

function readShadow({ shadow }: SpeciesSettings, moveIndex: MoveIndex) {
  const [shadowMove, purifiedMove] = moveIndex.resolveIds(
    shadow && [shadow.shadowChargeMove, shadow.purifiedChargeMove],
  );
  return shadowMove && purifiedMove ? { shadowMove, purifiedMove } : undefined;
}

function listTemplates({ template, variants }: FormGroup) {
  return [template, ...variants];
}

function readEvolutions(
  species: SpeciesGroup,
  group: FormGroup,
  speciesBySourceId: Map<EnumValue | undefined, SpeciesGroup>,
): Species['evolutions'] {
  const evolutions: Species['evolutions'] = [];
  const branches = listTemplates(group).flatMap(({ settings }) => settings.evolutionBranch ?? []);
  for (const branch of branches) {
    const target = speciesBySourceId.get(branch.evolution);
    // Zygarde's form changes are written as evolutions into itself.
    if (!target || target === species) {
      continue;
    }
    const form =
      target.forms.find(candidate =>
        listTemplates(candidate).some(({ settings }) => settings.form === branch.form),
      )?.form ?? DEFAULT_FORM;
    if (!evolutions.some(known => known.speciesId === target.id && known.form === form)) {
      evolutions.push({ speciesId: target.id, form, candyCost: branch.candyCost ?? 0 });
    }
  }
  return evolutions;
}

export function readRecords(
  templates: readonly GameMasterTemplate[],
  speciesNames: NameTables['species'],
): GameRecords {
  const moveIndex = readMoves(templates);
  const readMaxData = createMaxDataReader(templates);
  const superMaxBonuses = readSuperMaxBonuses(templates);
  const speciesGroups = groupForms(templates, speciesNames);
  const speciesBySourceId = new Map<EnumValue | undefined, SpeciesGroup>(
    speciesGroups.map(species => [species.baseTemplate.settings.pokemonId, species]),
  );

  const forms = speciesGroups.flatMap(species =>
    species.forms.map(group => {
      const { settings, stats } = group.template;
      const familyName = String(settings.familyId).replace(/^FAMILY_/, '');
      return {
        id: species.id,
        form: group.form,
        dex: species.dex,
        ...stats,
        types: parseTypes(settings.type, settings.type2),
        ...readMovePool(species, group, moveIndex),
        familyId: speciesBySourceId.get(familyName)?.id ?? familyName.toLowerCase(),
        evolutions: readEvolutions(species, group, speciesBySourceId),
        rarity: RARITIES[settings.pokemonClass ?? ''] ?? 'standard',
        megas: readMegas(settings, superMaxBonuses.get(settings.pokemonId) ?? null, moveIndex),
        shadow: readShadow(settings, moveIndex),
        ...readMaxData(species, group),
      };
    }),
  );
  return { forms, moves: moveIndex.moves };
}
