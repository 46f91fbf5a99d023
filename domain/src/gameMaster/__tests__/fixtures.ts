import { createCatalog } from '../../catalog/createCatalog.ts';
import { normalizeGameMaster, type GameMasterSource, type GameMasterTemplate } from '../index.ts';
import type { MoveSettings, SpeciesSettings } from '../templates.ts';

export const STRONGER_STATS = { baseAttack: 200, baseDefense: 150, baseStamina: 120 };

/** `name` is the template ID without its prefix; a name with an underscore is a form. */
export function createSpeciesTemplate(
  dex: number,
  name: string,
  settings: Partial<SpeciesSettings> = {},
): GameMasterTemplate {
  const [pokemonId = name] = name.split('_');
  return {
    templateId: `V${String(dex).padStart(4, '0')}_POKEMON_${name}`,
    data: {
      pokemonSettings: {
        pokemonId,
        form: name === pokemonId ? undefined : name,
        familyId: `FAMILY_${pokemonId}`,
        type: 'POKEMON_TYPE_NORMAL',
        stats: { baseAttack: 100, baseDefense: 110, baseStamina: 120 },
        quickMoves: ['TACKLE_FAST'],
        cinematicMoves: ['BODY_SLAM'],
        ...settings,
      },
    },
  };
}

export function createMoveTemplate(
  templateId: string,
  settings: Partial<MoveSettings> = {},
): GameMasterTemplate {
  const movementId = templateId.replace(/^V\w+?_MOVE_/, '');
  return {
    templateId,
    data: {
      moveSettings: {
        movementId,
        pokemonType: 'POKEMON_TYPE_NORMAL',
        power: 50,
        energyDelta: -33,
        durationMs: 2000,
        vfxName: movementId.toLowerCase(),
        ...settings,
      },
    },
  };
}

/** Normalizes `templates` and two moves, as a game master that is newer than the amendments. */
export function buildCatalog(
  templates: GameMasterTemplate[],
  source: Partial<GameMasterSource> = {},
) {
  return createCatalog(
    normalizeGameMaster({
      templates: [
        createMoveTemplate('V0221_MOVE_TACKLE_FAST', { energyDelta: 5 }),
        createMoveTemplate('V0131_MOVE_BODY_SLAM'),
        ...templates,
      ],
      version: '2030-01-01T00:00:00Z',
      names: { species: {}, moves: {} },
      ...source,
    }),
  );
}
