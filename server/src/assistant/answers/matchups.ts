import {
  CREATURE_TYPES,
  type CreatureType,
  getEffectiveness,
  listResistances,
  listWeaknesses,
  type TypeMultiplier,
  WEATHER_BOOSTED_TYPES,
} from '../../../../domain/src/index.ts';
import type { Source } from '../assistant.schemas.ts';
import type { Texts } from '../messages/texts.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { citeMove, citeTypes, describeSpecies } from './sources.ts';
import { MATCHUP_TAGS, VARIANT_TAGS } from './tag-groups.ts';

/** A species, or a typing on its own. */
interface Side {
  name: string;
  types: readonly CreatureType[];
  sources: Source[];
}

function listSides({ species, types, isDualType }: Question, texts: Texts): Side[] {
  const typings = isDualType ? [types] : types.map(type => [type]);
  return [
    ...typings.map(typing => ({
      name: texts.formatMessage('typeLabel', { type: typing.map(texts.getTypeName).join('/') }),
      types: typing,
      sources: [citeTypes(typing, texts)],
    })),
    ...species.map(entry => {
      const { name, source } = describeSpecies(entry, texts);
      return { name, types: entry.types, sources: [source, citeTypes(entry.types, texts)] };
    }),
  ];
}

function formatMultipliers(multipliers: TypeMultiplier[], texts: Texts): string {
  return texts.formatList(
    multipliers.map(({ type, multiplier }) =>
      texts.formatAnnotated(texts.getTypeName(type), texts.formatMultiplier(multiplier)),
    ),
  );
}

function describeOffense(
  attackType: CreatureType,
  includesResisted: boolean,
  texts: Texts,
): string[] {
  const type = texts.getTypeName(attackType);
  const listTargets = (isMatch: (multiplier: number) => boolean) =>
    texts.formatList(
      CREATURE_TYPES.filter(target => isMatch(getEffectiveness(attackType, [target]))).map(
        texts.getTypeName,
      ),
    );
  const types = listTargets(multiplier => multiplier > 1);
  return [
    texts.formatMessage(types ? 'strongAgainst' : 'strongAgainstNone', { type, types }),
    ...(includesResisted
      ? [
          texts.formatMessage('resistedBy', {
            type,
            types: listTargets(multiplier => multiplier < 1),
          }),
        ]
      : []),
  ];
}

function describeDamage(type: CreatureType, defender: Side, texts: Texts): string {
  const multiplier = getEffectiveness(type, defender.types);
  const verdict = texts.formatMessage(
    multiplier > 1 ? 'superEffective' : multiplier < 1 ? 'notEffective' : 'neutral',
  );
  return texts.formatMessage('damageTo', {
    type: texts.getTypeName(type),
    name: defender.name,
    multiplier,
    verdict,
  });
}

function answerOneSide(question: Question, { texts }: Facts): Answer {
  const [{ name, types, sources }] = listSides(question, texts) as [Side];
  const isTyping = question.species.length === 0;
  const asksResistance = hasTag(question, 'resistance');
  const weaknesses = texts.formatMessage('weakTo', {
    name,
    types: formatMultipliers(listWeaknesses(types), texts),
  });
  const resistances = texts.formatMessage('resists', {
    name,
    types: formatMultipliers(listResistances(types), texts),
  });
  const offense = types.flatMap(type => describeOffense(type, asksResistance, texts));
  const typing = texts.formatMessage('speciesTypes', {
    name,
    types: types.map(texts.getTypeName).join('/'),
  });
  // A type attacks and defends, so both directions are stated.
  const defense = [
    ...(asksResistance ? [resistances, weaknesses] : [weaknesses]),
    ...(isTyping ? offense : []),
  ];
  return {
    sentences: [
      ...(isTyping ? [] : [typing]),
      ...(hasTag(question, 'offense') && !hasTag(question, 'weakness')
        ? [...offense, weaknesses]
        : defense),
    ],
    sources,
  };
}

function answerTwoSides(question: Question, { texts }: Facts): Answer {
  const [first, second] = listSides(
    { ...question, isDualType: question.isDualType && question.species.length > 0 },
    texts,
  ) as [Side, Side];
  return {
    sentences: [
      ...first.types.map(type => describeDamage(type, second, texts)),
      ...second.types.map(type => describeDamage(type, first, texts)),
    ],
    sources: [...first.sources.slice(0, 1), ...second.sources.slice(0, 1)],
  };
}

function answerMoveMatchup(question: Question, { texts }: Facts): Answer {
  const [defender] = listSides(question, texts) as [Side];
  return {
    sentences: question.moves.map(move => describeDamage(move.type, defender, texts)),
    sources: [...question.moves.map(move => citeMove(move, texts)), ...defender.sources],
  };
}

function answerWeather({ weather }: Question, { texts }: Facts): Answer {
  const types = WEATHER_BOOSTED_TYPES[weather!];
  const values = {
    weather: texts.getWeatherName(weather!),
    types: texts.formatList(types.map(texts.getTypeName)),
  };
  return {
    sentences: [texts.formatMessage('weatherBoosts', values)],
    sources: types.map(type => ({ ...citeTypes([type], texts), label: texts.getTypeName(type) })),
  };
}

const DETAIL_TAGS: Tag[] = [
  ...VARIANT_TAGS,
  'type',
  'moves',
  'attack',
  'power',
  'how',
  'amount',
  'mine',
  'raid',
  'best',
];
const PAIR_TAGS: Tag[] = [...DETAIL_TAGS, ...MATCHUP_TAGS];

export const matchupRules: Rule[] = [
  {
    requires: [['species'], ['weakness', 'resistance']],
    accepts: [...DETAIL_TAGS, 'effective', 'offense', 'range'],
    answer: answerOneSide,
  },
  {
    requires: [['species'], ['resistance'], ['beats']],
    accepts: PAIR_TAGS,
    answer: answerOneSide,
  },
  {
    requires: [['species'], ['offense']],
    accepts: [...DETAIL_TAGS, 'beats', 'effective'],
    // "Is Kyogre hard to beat?" does not ask what Kyogre beats.
    rejects: ['how'],
    conditions: { beats: ['openQuestion', 'best', 'type'] },
    answer: answerOneSide,
  },
  {
    requires: [['species'], ['effective'], ['type', 'moves', 'power']],
    accepts: [...VARIANT_TAGS, 'best'],
    answer: answerOneSide,
  },
  {
    requires: [['typeName'], ['use', ...MATCHUP_TAGS.filter(tag => tag !== 'effective')]],
    accepts: PAIR_TAGS,
    answer: answerOneSide,
  },
  {
    requires: [['typeName'], ['effective']],
    accepts: ['type', 'moves'],
    rejects: ['creature'],
    answer: answerOneSide,
  },
  {
    requires: [['typePair'], [...MATCHUP_TAGS, 'compare']],
    accepts: DETAIL_TAGS,
    answer: (question, facts) =>
      (question.isDualType && !hasTag(question, 'compare') ? answerOneSide : answerTwoSides)(
        question,
        facts,
      ),
  },
  {
    requires: [
      ['species'],
      ['typeName'],
      ['beats', 'weakness', 'offense', 'resistance', 'effective', 'compare', 'power', 'amount'],
    ],
    accepts: PAIR_TAGS,
    // "The best Ice type against Rayquaza" is a species.
    rejects: ['creature', 'superlative'],
    answer: answerTwoSides,
  },
  // "Is Rayquaza weak to Ice or Rock?"
  {
    requires: [['species'], ['typePair'], ['alternative'], ['weakness', 'beats']],
    accepts: ['counter', 'type', 'moves', 'best', 'compare', 'effective'],
    rejects: ['creature'],
    answer: (question, facts) =>
      answerOneSide({ ...question, types: [], isDualType: false }, facts),
  },
  {
    requires: [['speciesPair'], ['beats', 'effective', 'weakness']],
    accepts: PAIR_TAGS,
    rejects: ['creature', 'moves'],
    answer: (question, facts) =>
      question.isSpeciesList ? undefined : answerTwoSides(question, facts),
  },
  {
    requires: [['move'], ['species', 'typeName'], MATCHUP_TAGS],
    accepts: DETAIL_TAGS,
    // "Kyogre counters with Surf" asks for species.
    conditions: { counter: ['beats', 'effective'] },
    answer: answerMoveMatchup,
  },
  {
    requires: [['weatherName'], ['weather', 'type', 'boost']],
    accepts: ['effective', 'bonus', 'power'],
    answer: answerWeather,
  },
];
