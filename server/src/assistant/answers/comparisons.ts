import type { Species } from '../../../../domain/src/index.ts';
import type { Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { describeSpecies } from './sources.ts';
import { createStatsRow, getStats } from './species.ts';

const STATS = [
  ['attack', 'attack'],
  ['defense', 'defense'],
  ['stamina', 'stamina'],
  ['cp', 'maxCp'],
] as const;

function answerComparison(question: Question, { texts }: Facts): Answer {
  const sentences = STATS.map(([field, label]) => {
    const [higher, lower] = question.species.toSorted(
      (first, second) => getStats(second)[field] - getStats(first)[field],
    ) as [Species, Species];
    const [high, low] = [getStats(higher)[field], getStats(lower)[field]];
    const values = {
      name: describeSpecies(higher, texts).name,
      stat: texts.formatMessage(label),
      high,
      low,
    };
    return texts.formatMessage(high === low ? 'statTie' : 'statLead', values);
  });
  const rows = question.species.map(species => createStatsRow(species, texts));
  return { sentences, rows, sources: rows.map(row => row.source) };
}

const COMPARISON_TAGS: Tag[] = [
  'stats',
  'attack',
  'cp',
  'maximum',
  'best',
  'effective',
  'power',
  'how',
  'powerUp',
];

export const comparisonRules: Rule[] = [
  {
    requires: [['speciesPair'], ['compare', 'stats', 'attack', 'cp']],
    accepts: COMPARISON_TAGS,
    answer: answerComparison,
  },
  {
    requires: [['speciesPair'], ['alternative'], ['best', 'attack', 'cp', 'effective', 'powerUp']],
    accepts: COMPARISON_TAGS,
    answer: answerComparison,
  },
  {
    requires: [['speciesPair'], ['alternative']],
    accepts: [],
    rejects: ['incidental', 'choice'],
    answer: answerComparison,
  },
];
