import {
  calculateCp,
  calculateResearchCp,
  type CpRange,
  findBestSpread,
  getCatchEncounter,
  getSpeciesReference,
  LEAGUE_CP_CAPS,
  LEAGUES,
  listBoostingWeathers,
  listLevels,
  MAX_POWER_UP_LEVEL,
  PERFECT_IVS,
  type Species,
} from '../../../../domain/src/index.ts';
import type { Texts } from '../messages/texts.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import { findBoss } from './counters.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { citeBoss, citeTypes, createSpeciesRow, describeSpecies } from './sources.ts';
import { LEAGUE_TAGS, VARIANT_TAGS } from './tag-groups.ts';

/** The highest level without XL Candy. */
const COMMON_MAX_LEVEL = 40;

export function formatCpRange({ min, max }: CpRange, texts: Texts): string {
  return texts.formatMessage('cpRange', { min, max });
}

function describeLevel(species: Species, level: number, texts: Texts): string {
  const { name } = describeSpecies(species, texts);
  return texts.formatMessage('levelCp', {
    name,
    level,
    cp: calculateCp(species, PERFECT_IVS, level),
  });
}

function answerLevelCp(
  { species: [species], level }: Question,
  { texts }: Facts,
): Answer | undefined {
  const levels = level === undefined ? [MAX_POWER_UP_LEVEL, COMMON_MAX_LEVEL] : [level];
  return listLevels().includes(levels[0]!)
    ? {
        sentences: levels.map(value => describeLevel(species!, value, texts)),
        sources: [describeSpecies(species!, texts).source],
      }
    : undefined;
}

function answerCatchCp(question: Question, facts: Facts): Answer | undefined {
  const { texts, catalog } = facts;
  const boss = findBoss(question, facts);
  const tier = hasTag(question, 'dynamax', 'gigantamax') ? 'max' : '5';
  const definition = boss ?? {
    ...getSpeciesReference(question.species[0]!),
    tier,
    shadow: hasTag(question, 'shadow'),
  };
  const encounter = getCatchEncounter(catalog, definition);
  if (!encounter) {
    return undefined;
  }
  const { species, cpRange, boostedCpRange } = encounter;
  const { name, reference, source } = describeSpecies(species, texts);
  const weathers = texts.formatAlternatives(
    listBoostingWeathers(species.types).map(texts.getWeatherName),
  );
  if (hasTag(question, 'research')) {
    return {
      sentences: [
        texts.formatMessage('researchCp', { name, cp: calculateResearchCp(species).max }),
      ],
      sources: [source],
    };
  }
  const createRow = (key: 'raidCatch' | 'boostedCatch', range: CpRange) => ({
    ...createSpeciesRow(reference, formatCpRange(range, texts), texts),
    title: texts.formatMessage(key),
  });
  return {
    sentences: [
      texts.formatMessage('perfectCp', { name, cp: cpRange.max }),
      ...(boostedCpRange
        ? [texts.formatMessage('boostedCp', { weathers, cp: boostedCpRange.max })]
        : []),
      ...(hasTag(question, 'raid', 'egg', 'weather', 'obtain')
        ? []
        : [
            describeLevel(
              question.hasForm ? question.species[0]! : species,
              MAX_POWER_UP_LEVEL,
              texts,
            ),
          ]),
    ],
    rows: [
      createRow('raidCatch', cpRange),
      ...(boostedCpRange ? [createRow('boostedCatch', boostedCpRange)] : []),
    ],
    sources: [...(boss ? [citeBoss(boss, texts)] : []), source],
  };
}

function answerBoostingWeather({ species: [species], types }: Question, { texts }: Facts): Answer {
  const subject = species
    ? describeSpecies(species, texts)
    : {
        name: texts.formatMessage('typeLabel', { type: texts.getTypeName(types[0]!) }),
        source: citeTypes(types, texts),
      };
  const weathers = texts.formatAlternatives(
    listBoostingWeathers(species?.types ?? types).map(texts.getWeatherName),
  );
  return {
    sentences: [texts.formatMessage('boostedBy', { name: subject.name, weathers })],
    sources: [subject.source],
  };
}

function answerLeagueIvs(question: Question, { texts }: Facts): Answer {
  const species = question.species[0]!;
  const { name, source } = describeSpecies(species, texts);
  const namedLeagues = LEAGUES.filter(league => hasTag(question, league));
  const sentences = (namedLeagues.length > 0 ? namedLeagues : LEAGUES).map(league => {
    const { ivs, level, cp } = findBestSpread({
      baseStats: species,
      cpCap: LEAGUE_CP_CAPS[league],
      levelCap: MAX_POWER_UP_LEVEL,
    });
    const spread = `${ivs.ivAtk}/${ivs.ivDef}/${ivs.ivSta}`;
    return texts.formatMessage('bestIvs', {
      name,
      league: texts.formatMessage(`league_${league}`),
      ivs: spread,
      level,
      cp,
    });
  });
  return { sentences, sources: [source] };
}

const CP_TAGS: Tag[] = [...VARIANT_TAGS, 'cp', 'perfect', 'amount', 'best', 'shiny'];
const CATCH_TAGS: Tag[] = [
  ...CP_TAGS,
  'raid',
  'tier',
  'egg',
  'research',
  'obtain',
  'weather',
  'weatherName',
  'bonus',
  'maximum',
  'range',
  'when',
];

export const cpRules: Rule[] = [
  {
    requires: [['species'], ['cp', 'perfect'], ['level', 'maximum']],
    accepts: [...CP_TAGS, 'iv', 'when', 'start'],
    answer: answerLevelCp,
  },
  { requires: [['species'], ['cp']], accepts: CATCH_TAGS, answer: answerCatchCp },
  // "How do I get a hundo?" has `obtain` and no `cp`.
  {
    requires: [['species'], ['perfect']],
    accepts: [...CATCH_TAGS.filter(tag => !['obtain', 'when'].includes(tag)), 'iv', 'number'],
    answer: answerCatchCp,
  },
  {
    requires: [['species'], ['cp'], ['perfect']],
    accepts: [...CATCH_TAGS, 'iv', 'number', 'mine', 'how'],
    answer: answerCatchCp,
  },
  {
    requires: [['species', 'typeName'], ['weather']],
    accepts: [
      ...VARIANT_TAGS,
      'type',
      'raid',
      'weatherName',
      'bonus',
      'best',
      'when',
      'obtain',
      'power',
    ],
    answer: answerBoostingWeather,
  },
  {
    requires: [['species'], ['iv']],
    accepts: [...LEAGUE_TAGS, 'best', 'perfect', 'cp', 'stats', 'shadow', 'amount'],
    conditions: { amount: LEAGUE_TAGS },
    answer: answerLeagueIvs,
  },
  {
    requires: [['species'], LEAGUE_TAGS, ['stats', 'perfect']],
    accepts: ['best', 'cp', 'shadow'],
    conditions: { stats: ['best', 'perfect', 'advice'] },
    answer: answerLeagueIvs,
  },
];
