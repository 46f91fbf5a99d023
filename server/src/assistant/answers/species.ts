import {
  calculateCp,
  type Catalog,
  getSpeciesReference,
  listEvolutions,
  listMegaForms,
  MAX_POWER_UP_LEVEL,
  PERFECT_IVS,
  type Species,
} from '../../../../domain/src/index.ts';
import type { Texts } from '../messages/texts.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { createSpeciesRow, describeSpecies } from './sources.ts';
import { VARIANT_TAGS } from './tag-groups.ts';

export function getStats(species: Species) {
  const cp = calculateCp(species, PERFECT_IVS, MAX_POWER_UP_LEVEL);
  return { attack: species.baseAtk, defense: species.baseDef, stamina: species.baseSta, cp };
}

export function createStatsRow(species: Species, texts: Texts) {
  return createSpeciesRow(
    getSpeciesReference(species),
    texts.formatMessage('statsRow', getStats(species)),
    texts,
  );
}

function answerProfile(question: Question, { texts }: Facts): Answer {
  const species = question.species[0]!;
  const { name, source } = describeSpecies(species, texts);
  const asksForType = hasTag(question, 'type', 'typeName', 'typePair');
  const asksForStats = hasTag(question, 'stats', 'attack');
  return {
    sentences: [
      ...(asksForType || !asksForStats
        ? [
            texts.formatMessage('speciesTypes', {
              name,
              types: species.types.map(texts.getTypeName).join('/'),
            }),
          ]
        : []),
      ...(asksForStats || !asksForType
        ? [texts.formatMessage('stats', { name, ...getStats(species) })]
        : []),
      ...(asksForType || asksForStats
        ? []
        : [texts.formatMessage('dexNumber', { dex: species.dex })]),
    ],
    rows: [createStatsRow(species, texts)],
    sources: [source],
  };
}

function describeOrigin(species: Species, catalog: Catalog, texts: Texts): string[] {
  return catalog.species.flatMap(base =>
    base.evolutions
      .filter(
        ({ speciesId, form }) => speciesId === species.id && form === species.form && !base.mega,
      )
      .map(({ candyCost }) =>
        texts.formatMessage('evolvesFrom', {
          name: describeSpecies(species, texts).name,
          base: describeSpecies(base, texts).name,
          candy: texts.formatMessage('candy', { count: candyCost }),
        }),
      ),
  );
}

function answerEvolutions(question: Question, { texts, catalog }: Facts): Answer | undefined {
  const isAncestorOf = (base: Species, target: Species) =>
    listEvolutions(catalog, base).some(stage => stage.species === target);
  const [first, second] = question.species as [Species, Species?];
  const [species, target] =
    second && isAncestorOf(second, first) ? [second, first] : [first, second];
  const stages = listEvolutions(catalog, species).filter(
    stage => !target || stage.species === target,
  );
  // The records lack Mega Energy, and the items or tasks that select one of several evolutions.
  const asksForMethod =
    (hasTag(question, 'mega') && hasTag(question, 'how', 'amount', 'price')) ||
    (target && hasTag(question, 'how') && species.evolutions.length > 1);
  if (species.mega || asksForMethod || (target && stages.length === 0)) {
    return undefined;
  }
  const { name, source } = describeSpecies(species, texts);
  const rows = stages.map(stage =>
    createSpeciesRow(
      getSpeciesReference(stage.species),
      texts.formatMessage('candy', { count: stage.candyCost }),
      texts,
    ),
  );
  const origins = target ? [] : describeOrigin(species, catalog, texts);
  // Candy for a species without evolutions has another purpose.
  if (rows.length + origins.length === 0 && !hasTag(question, 'evolve')) {
    return undefined;
  }
  const megas = listMegaForms(catalog, species).filter(form => form.isReleased);
  const megaNames = megas.map(form => describeSpecies(form, texts).name);
  const names = texts.formatList(rows.map(row => texts.formatAnnotated(row.title, row.subtitle)));
  return {
    sentences: [
      texts.formatMessage(rows.length > 0 ? 'evolvesInto' : 'noEvolution', { name, names }),
      ...origins,
      ...(megas.length > 0
        ? [texts.formatLabeled(texts.formatMessage('megaForms'), megaNames)]
        : []),
      ...(megas.length === 0 && hasTag(question, 'mega')
        ? [texts.formatMessage('noMegaForm')]
        : []),
      ...(rows.length + origins.length > 0 ? [texts.formatMessage('evolutionCaveat')] : []),
    ],
    rows: [...rows, ...megas.map(form => createStatsRow(form, texts))],
    sources: [source],
  };
}

export const speciesRules: Rule[] = [
  {
    requires: [['species', 'speciesPair'], ['evolve']],
    accepts: ['candy', 'amount', 'how', 'price', 'mine', 'obtain', 'mega', 'next'],
    rejects: ['advice'],
    answer: answerEvolutions,
  },
  {
    requires: [['species', 'speciesPair'], ['candy'], ['amount', 'price'], ['need', 'price']],
    accepts: ['mine'],
    answer: answerEvolutions,
  },
  {
    requires: [['species'], ['stats', 'attack']],
    accepts: [...VARIANT_TAGS, 'type', 'amount', 'cp', 'how', 'power'],
    answer: answerProfile,
  },
  {
    requires: [['species'], ['type']],
    accepts: [...VARIANT_TAGS, 'typeName', 'typePair'],
    answer: answerProfile,
  },
  {
    requires: [['species'], ['typeName', 'typePair']],
    accepts: [],
    rejects: ['incidental', 'use', 'choice', 'creature'],
    answer: answerProfile,
  },
  // With no topic, any other word could be the point of the question.
  {
    requires: [['species'], ['about']],
    accepts: [],
    rejects: ['incidental', 'use', 'choice', 'now', 'alternative', 'possessive'],
    answer: answerProfile,
  },
];
