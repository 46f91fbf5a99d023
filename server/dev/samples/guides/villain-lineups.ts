import {
  CREATURE_TYPES,
  type CreatureType,
  getBundledCatalog,
  type LocalizedText,
  type VillainLineup,
} from '../../../../domain/src/index.ts';
import { createText, fillTemplate } from '../sample-text.ts';
import { parseEncounters } from './encounters.ts';

const TYPED_GRUNT = createText(
  '{value}-type Grunt',
  'Recluta de tipo {value}',
  'Recruta de tipo {value}',
  '{value}タイプのしたっぱ',
);
const TYPED_QUOTE = createText(
  'My {value} team will stop you!',
  '¡Mi equipo de tipo {value} te detendrá!',
  'Minha equipe de tipo {value} vai parar você!',
  '{value}のチームで止めてやる！',
);

/** Slots are separated by `/`. */
const SLOTS_BY_TYPE: Record<CreatureType, string> = {
  normal: 'teddiursa* rattata / raticate porygon / ursaring snorlax',
  fighting: 'machop* makuhita / hitmonlee hitmonchan / machamp hariyama',
  flying: 'zubat* starly / scyther golbat / dragonite skarmory',
  poison: 'grimer* foongus / nidorino nidorina / muk weezing',
  ground: 'drilbur* rhyhorn / vibrava marowak / flygon hippowdon',
  rock: 'onix* cranidos / graveler lileep / rampardos tyranitar',
  bug: 'weedle joltik* / pinsir anorith / scizor forretress',
  ghost: 'duskull* litwick / dusclops banette / gengar chandelure',
  steel: 'aron* beldum / lairon metang / scizor empoleon',
  fire: 'torchic* vulpix / charmeleon houndoom / arcanine darmanitan',
  water: 'mudkip* totodile / marshtomp slowbro / swampert walrein',
  grass: 'treecko* tangela / ivysaur ferrothorn / sceptile torterra',
  electric: 'mareep* shinx / electabuzz magneton / ampharos luxray',
  psychic: 'ralts* abra / kadabra hypno / gallade metagross',
  ice: 'swinub* spheal / sealeo ninetales:alola / abomasnow mamoswine',
  dragon: 'dratini* bagon gible / dragonair gabite / dragonite salamence garchomp',
  dark: 'poochyena* houndour / sableye cacturne / absol hydreigon',
  fairy: 'snubbull* ralts / kirlia granbull / gardevoir',
};

function createLineup(
  rank: VillainLineup['rank'],
  name: LocalizedText,
  slotKeys: string,
  quote: LocalizedText | null = null,
): VillainLineup {
  const catchableIndex = rank === 'boss' ? 2 : 0;
  const slots = slotKeys.split('/').map((keys, index) => ({
    options: parseEncounters(keys),
    isCatchable: index === catchableIndex,
  }));
  return { rank, name, quote, type: null, slots };
}

const GRUNT = createText('Grunt', 'Recluta', 'Recruta', 'したっぱ');

export const VILLAIN_LINEUPS: VillainLineup[] = [
  createLineup(
    'boss',
    createText('Giovanni', 'Giovanni', 'Giovanni', 'サカキ'),
    'persian / nidoking kingler rhyperior / groudon',
  ),
  createLineup(
    'leader',
    createText('Arlo', 'Arlo', 'Arlo', 'アルロ'),
    'bagon* / charizard steelix slowbro / scizor salamence gardevoir',
  ),
  createLineup(
    'leader',
    createText('Cliff', 'Cliff', 'Cliff', 'クリフ'),
    'larvitar* / aerodactyl machamp venusaur / tyranitar swampert',
  ),
  createLineup(
    'leader',
    createText('Sierra', 'Sierra', 'Sierra', 'シエラ'),
    'sneasel* / lapras sharpedo flygon / houndoom alakazam',
  ),
  ...CREATURE_TYPES.map(type => {
    const typeName = getBundledCatalog().typeNames[type];
    return {
      ...createLineup(
        'grunt',
        fillTemplate(TYPED_GRUNT, typeName),
        SLOTS_BY_TYPE[type],
        fillTemplate(TYPED_QUOTE, typeName),
      ),
      type,
    };
  }),
  createLineup(
    'grunt',
    GRUNT,
    'snorlax lapras / poliwrath gardevoir / gyarados dragonite',
    createText('I never lose.', 'Yo nunca pierdo.', 'Eu nunca perco.', '負け知らずだぜ。'),
  ),
  createLineup(
    'grunt',
    GRUNT,
    'bulbasaur charmander squirtle / ivysaur charmeleon wartortle / venusaur charizard blastoise',
    createText(
      'Back to basics!',
      '¡Volvamos a lo básico!',
      'De volta ao básico!',
      '基本が大事だ！',
    ),
  ),
  createLineup(
    'grunt',
    GRUNT,
    'magikarp / magikarp / magikarp gyarados',
    createText(
      'Ready for a splash?',
      '¿Listo para un chapuzón?',
      'Pronto para um mergulho?',
      'はねる準備はいいか？',
    ),
  ),
  createLineup(
    'grunt',
    createText('Decoy Grunt', 'Recluta señuelo', 'Recruta de distração', 'おとりのしたっぱ'),
    'bellsprout / raticate weepinbell / raticate snorlax',
    createText(
      'Expecting the boss?',
      '¿Esperabas al jefe?',
      'Esperava o chefe?',
      'ボスだと思ったか？',
    ),
  ),
];
