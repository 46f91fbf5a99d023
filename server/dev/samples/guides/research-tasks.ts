import {
  type CreatureType,
  getBundledCatalog,
  type LocalizedText,
  type ResearchTask,
} from '../../../../domain/src/index.ts';
import { createText, fillTemplate } from '../sample-text.ts';
import { parseEncounters } from './encounters.ts';

const TASKS = {
  catch: createText(
    'Catch {value} Pokémon',
    'Captura {value} Pokémon',
    'Pegue {value} Pokémon',
    'ポケモンを{value}匹捕まえる',
  ),
  catchType: createText(
    'Catch 10 {value}-type Pokémon',
    'Captura 10 Pokémon de tipo {value}',
    'Pegue 10 Pokémon de tipo {value}',
    '{value}タイプのポケモンを10匹捕まえる',
  ),
  nice: createText(
    'Make {value} Nice Throws',
    'Haz {value} buenos lanzamientos',
    'Faça {value} jogadas boas',
    'ナイススローを{value}回投げる',
  ),
  great: createText(
    'Make {value} Great Throws',
    'Haz {value} grandes lanzamientos',
    'Faça {value} jogadas ótimas',
    'グレートスローを{value}回投げる',
  ),
  excellent: createText(
    'Make {value} Excellent Throws in a row',
    'Haz {value} lanzamientos excelentes seguidos',
    'Faça {value} jogadas excelentes seguidas',
    'エクセレントスローを{value}回連続で投げる',
  ),
  raids: createText(
    'Win {value} raids',
    'Gana {value} incursiones',
    'Vença {value} reides',
    'レイドバトルで{value}回勝つ',
  ),
  league: createText(
    'Play {value} league battles',
    'Juega {value} combates de liga',
    'Jogue {value} batalhas da liga',
    'GOバトルリーグで{value}回バトルする',
  ),
  walk: createText(
    'Explore {value} km',
    'Explora {value} km',
    'Explore {value} km',
    '{value}km探索する',
  ),
  hatch: createText(
    'Hatch {value} Eggs',
    'Eclosiona {value} Huevos',
    'Choque {value} Ovos',
    'タマゴを{value}個かえす',
  ),
  spin: createText(
    'Spin {value} PokéStops or Gyms',
    'Gira {value} Poképaradas o Gimnasios',
    'Gire {value} Poképaradas ou Ginásios',
    'ポケストップかジムを{value}個回す',
  ),
  powerUp: createText(
    'Power up Pokémon {value} times',
    'Da más poder a Pokémon {value} veces',
    'Fortaleça Pokémon {value} vezes',
    'ポケモンを{value}回強化する',
  ),
  evolve: createText(
    'Evolve {value} Pokémon',
    'Haz evolucionar {value} Pokémon',
    'Evolua {value} Pokémon',
    'ポケモンを{value}匹進化させる',
  ),
  hearts: createText(
    'Earn {value} hearts with your buddy',
    'Gana {value} corazones con tu compañero',
    'Ganhe {value} corações com seu companheiro',
    '相棒とハートを{value}個もらう',
  ),
  gifts: createText(
    'Send {value} Gifts',
    'Envía {value} regalos',
    'Envie {value} Presentes',
    'ギフトを{value}個贈る',
  ),
  grunts: createText(
    'Defeat {value} grunts',
    'Derrota a {value} Reclutas',
    'Derrote {value} Recrutas',
    'したっぱに{value}回勝つ',
  ),
  snapshots: createText(
    'Take {value} snapshots',
    'Haz {value} instantáneas',
    'Tire {value} fotos',
    'GOスナップショット写真を{value}枚撮る',
  ),
};

const ITEMS = {
  stardust: createText('Stardust', 'Polvos Estelares', 'Poeira Estelar', 'ほしのすな'),
  rareCandy: createText('Rare Candy', 'Caramelo Raro', 'Doce Raro', 'ふしぎなアメ'),
  ultraBall: createText('Ultra Ball', 'Ultra Ball', 'Ultra Bola', 'ハイパーボール'),
};

type TaskRow = [
  task: keyof typeof TASKS,
  value: number | CreatureType,
  keys: string,
  item?: [keyof typeof ITEMS, number],
];

// prettier-ignore
const ROWS_BY_CATEGORY: Record<ResearchTask['category'], TaskRow[]> = {
  event: [['catchType', 'ice', 'swinub* snorunt* spheal* vulpix:alola*'], ['walk', 3, 'lapras* sneasel*'], ['hatch', 3, 'smoochum*', ['stardust', 1500]]],
  catch: [['catch', 7, 'magikarp* stufful* wimpod*'], ['catch', 20, '', ['ultraBall', 10]], ['catchType', 'dragon', 'dratini* bagon* axew*'], ['catchType', 'fire', 'vulpix* ponyta*'], ['catchType', 'water', 'marill* wooper*'], ['catchType', 'grass', 'roselia* ferroseed*']],
  throw: [['nice', 5, 'diglett* dunsparce* sudowoodo*'], ['great', 3, 'omanyte* kabuto* lileep* anorith* clamperl*'], ['great', 5, 'spinda*'], ['excellent', 2, 'larvitar*'], ['excellent', 3, 'gible* beldum*', ['rareCandy', 1]]],
  battle: [['raids', 2, 'tirtouga* archen*'], ['raids', 5, 'aerodactyl*', ['rareCandy', 3]], ['league', 2, 'mankey* scraggy*'], ['league', 5, '', ['stardust', 2000]]],
  explore: [['walk', 2, 'ralts* eevee*'], ['hatch', 2, 'mawile* feebas* scyther*'], ['spin', 3, 'doduo* remoraid*'], ['spin', 5, 'growlithe* slowpoke:galar*'], ['spin', 10, '', ['ultraBall', 5]]],
  training: [['powerUp', 3, 'bulbasaur* charmander* squirtle*'], ['powerUp', 5, 'chikorita* cyndaquil* totodile* treecko* torchic* mudkip* turtwig* chimchar* piplup* snivy* tepig* oshawott* chespin* fennekin* froakie* rowlet* litten* popplio* sprigatito'], ['powerUp', 10, '', ['stardust', 1000]], ['evolve', 2, 'eevee*']],
  buddy: [['hearts', 3, 'bunnelby* jigglypuff*'], ['hearts', 5, 'dedenne*'], ['gifts', 3, 'cleffa*'], ['gifts', 5, '', ['stardust', 500]]],
  rocket: [['grunts', 2, 'koffing* ekans*'], ['grunts', 5, 'absol*']],
  other: [['snapshots', 2, 'murkrow* hoppip*'], ['snapshots', 5, 'trapinch*'], ['catch', 30, 'chansey*'], ['walk', 10, 'snorlax*'], ['evolve', 5, '', ['rareCandy', 2]], ['nice', 15, 'pikachu*']],
};

function describeValue(value: number | CreatureType): LocalizedText {
  return typeof value === 'number' ? { en: String(value) } : getBundledCatalog().typeNames[value];
}

export const RESEARCH_TASKS: ResearchTask[] = Object.entries(ROWS_BY_CATEGORY).flatMap(
  ([category, rows]) =>
    rows.map(([task, value, keys, item]) => ({
      category: category as ResearchTask['category'],
      task: fillTemplate(TASKS[task], describeValue(value)),
      encounters: parseEncounters(keys),
      items: item ? [{ name: ITEMS[item[0]], amount: item[1] }] : [],
    })),
);
