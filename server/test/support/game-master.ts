import {
  createMoveTemplate,
  createSpeciesTemplate,
} from '../../../domain/src/gameMaster/__tests__/fixtures.ts';
import { normalizeGameMaster } from '../../../domain/src/gameMaster/index.ts';
import { getBundledCatalog } from '../../../domain/src/index.ts';

/** Beyond the real dex numbers, so that no override table applies. */
export const FIRST_DEX = 2001;

/** Returns two moves and the species MON0, MON1 and so on. `getSettings` varies them by index. */
export function buildTemplates(speciesCount, getSettings = _index => ({})) {
  return [
    createMoveTemplate('V0221_MOVE_TACKLE_FAST', { energyDelta: 5 }),
    createMoveTemplate('V0131_MOVE_BODY_SLAM'),
    ...Array.from({ length: speciesCount }, (_, index) =>
      createSpeciesTemplate(FIRST_DEX + index, `MON${index}`, getSettings(index)),
    ),
  ];
}

/** Returns a snapshot of 100 species that is just later than the bundled one. */
export function buildCurrentSnapshot() {
  return normalizeGameMaster({
    templates: buildTemplates(100),
    version: new Date(Date.parse(getBundledCatalog().version) + 1).toISOString(),
    names: { species: {}, moves: {} },
  });
}
