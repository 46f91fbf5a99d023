import type { EggPool } from '../../../../domain/src/index.ts';
import { parseEncounters } from './encounters.ts';

const REGIONAL_SPECIES_IDS = ['farfetchd', 'mime_jr', 'kangaskhan', 'tauros'];

/** Each pool lists its species keys by rarity, from 1 upward. */
// prettier-ignore
const POOLS: [distanceKm: number, source: EggPool['source'], keysByRarity: string[]][] = [
  [1, 'standard', ['bulbasaur* charmander* squirtle* chikorita* cyndaquil* totodile* treecko* torchic* mudkip*']],
  [2, 'standard', ['pichu* cleffa* igglybuff* togepi* wynaut*', 'smoochum* budew* magikarp*', '', '', 'larvesta']],
  [5, 'standard', ['eevee* machop* growlithe* bonsly*', 'munchlax* mantyke* chingling*', 'farfetchd* mime_jr* kangaskhan*', 'riolu*']],
  [7, 'standard', ['vulpix:alola* meowth:alola* sandshrew:alola* diglett:alola*', 'ponyta:galar* zigzagoon:galar* growlithe:hisui*', 'corsola:galar* sneasel:hisui*']],
  [10, 'standard', ['dratini* larvitar* beldum* bagon*', 'gible* axew* deino* goomy*', 'riolu* frigibax', '', 'larvesta']],
  [12, 'standard', ['sandile* pawniard* vullaby* scraggy*', 'pancham* skorupi* inkay*', 'salandit varoom']],
  [5, 'adventure_sync', ['cranidos* shieldon* tirtouga* archen*', 'happiny* riolu*']],
  [10, 'adventure_sync', ['dratini* bagon* gible*', 'goomy* rockruff* dreepy']],
  [7, 'gift_exchange', ['slowpoke:galar* darumaka:galar* voltorb:hisui*', 'qwilfish:hisui* tauros*']],
];

export const EGG_POOLS: EggPool[] = POOLS.map(([distanceKm, source, keysByRarity]) => ({
  distanceKm,
  source,
  entries: keysByRarity.flatMap((keys, index) =>
    parseEncounters(keys).map(encounter => ({
      ...encounter,
      rarity: index + 1,
      isRegional: REGIONAL_SPECIES_IDS.includes(encounter.speciesId),
    })),
  ),
}));
