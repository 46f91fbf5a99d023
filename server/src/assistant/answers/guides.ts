import { type ResearchGuide, selectGuides } from '../../../../domain/src/index.ts';
import type { Texts } from '../messages/texts.ts';
import { hasTag, type Question } from '../parser/question.ts';
import { formatEncounterCp } from './encounters.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { listGuidesInEffect } from './selection.ts';
import { citeGuide, createSpeciesRow } from './sources.ts';

const EGG_SUMMARY_COUNT = 12;

function answerEggs(question: Question, facts: Facts): Answer | undefined {
  const { texts } = facts;
  const pools = selectGuides(listGuidesInEffect(question, facts), 'egg')
    .filter(({ payload }) => (question.distanceKm ?? payload.distanceKm) === payload.distanceKm)
    .filter(
      ({ payload }) => !hasTag(question, 'adventureSync') || payload.source === 'adventure_sync',
    )
    .map(guide => {
      const entries = guide.payload.entries.filter(
        entry => entry.shinyAvailable || !hasTag(question, 'shiny'),
      );
      return {
        guide,
        entries,
        source: citeGuide(guide, texts),
        names: entries.map(texts.getSpeciesName),
      };
    })
    .filter(pool => pool.entries.length > 0);
  if (pools.length === 0) {
    return undefined;
  }
  const sources = pools.map(pool => pool.source);
  if (!hasTag(question, 'distance', 'adventureSync')) {
    return {
      sentences: [
        texts.formatMessage('eggPools', {
          names: texts.formatList(sources.map(source => source.label)),
        }),
      ],
      rows: pools.map(({ source, names, entries }) => ({
        title: source.label,
        subtitle: texts.formatSummary(names),
        species: entries[0],
        source,
      })),
      sources,
    };
  }
  const getLabel = (label: string) =>
    hasTag(question, 'shiny')
      ? texts.formatAnnotated(label, texts.formatMessage('canBeShiny'))
      : label;
  return {
    sentences: pools.map(({ source, names }) =>
      texts.formatLabeled(getLabel(source.label), names, EGG_SUMMARY_COUNT),
    ),
    rows: pools.flatMap(({ guide, entries, source }) =>
      entries.map(entry =>
        createSpeciesRow(
          entry,
          `${source.label} · ${formatEncounterCp(guide, entry, facts)}`,
          texts,
          entry.shinyAvailable,
        ),
      ),
    ),
    sources,
  };
}

function listRewards({ payload }: ResearchGuide, texts: Texts): string[] {
  return [
    ...payload.encounters.map(texts.getSpeciesName),
    ...payload.items.map(item => `${texts.localize(item.name)} ×${item.amount}`),
  ];
}

function isTaskAsked({ id, payload }: ResearchGuide, question: Question): boolean {
  return (
    (question.recordIds?.includes(id) ?? true) &&
    (!hasTag(question, 'event') || payload.category === 'event') &&
    (!hasTag(question, 'shiny') ||
      payload.encounters.some(encounter => encounter.shinyAvailable)) &&
    (!hasTag(question, 'stardust') || payload.items.some(item => /stardust/i.test(item.name.en)))
  );
}

function answerResearch(question: Question, facts: Facts): Answer | undefined {
  const { texts } = facts;
  const tasks = selectGuides(listGuidesInEffect(question, facts), 'research').filter(guide =>
    isTaskAsked(guide, question),
  );
  const [first] = tasks;
  if (!first) {
    return undefined;
  }
  const sources = tasks.map(guide => citeGuide(guide, texts));
  if (tasks.length === 1) {
    const values = {
      task: sources[0]!.label,
      rewards: texts.formatAlternatives(listRewards(first, texts)),
    };
    return {
      sentences: [texts.formatMessage('researchReward', values)],
      rows: first.payload.encounters.map(entry =>
        createSpeciesRow(
          entry,
          formatEncounterCp(first, entry, facts),
          texts,
          entry.shinyAvailable,
        ),
      ),
      sources,
    };
  }
  const rows = tasks.map((guide, index) => ({
    title: sources[index]!.label,
    subtitle: texts.formatSummary(listRewards(guide, texts)),
    species: guide.payload.encounters[0],
    source: sources[index]!,
  }));
  const summaries = rows.map(row => texts.formatAnnotated(row.title, row.subtitle));
  return {
    sentences: [texts.formatLabeled(texts.formatMessage('researchTasks'), summaries, 2)],
    rows,
    sources,
  };
}

function answerPromoCodes(question: Question, facts: Facts): Answer | undefined {
  const { texts } = facts;
  const rows = selectGuides(listGuidesInEffect(question, facts), 'promo').map(guide => {
    const expiry =
      guide.validTo &&
      texts.formatMessage('until', { time: texts.formatInstant(Date.parse(guide.validTo)) });
    const subtitle = [texts.localize(guide.payload.reward), expiry].filter(Boolean).join(' · ');
    return { title: guide.payload.code, subtitle, source: citeGuide(guide, texts) };
  });
  const codes = rows.map(row => texts.formatAnnotated(row.title, row.subtitle));
  return rows.length > 0
    ? {
        sentences: [texts.formatLabeled(texts.formatMessage('promoCodes'), codes, 4)],
        rows,
        sources: rows.map(row => row.source),
      }
    : undefined;
}

export const guideRules: Rule[] = [
  {
    requires: [['egg', 'distance', 'adventureSync']],
    accepts: ['obtain', 'featured', 'shiny', 'range', 'season', 'reward', 'team'],
    rejects: ['choice', 'use', 'advice'],
    answer: answerEggs,
  },
  {
    requires: [['research', 'taskName']],
    accepts: ['reward', 'obtain', 'featured', 'event', 'shiny', 'stardust', 'range'],
    rejects: ['choice', 'use', 'advice'],
    answer: answerResearch,
  },
  {
    requires: [['promo']],
    accepts: ['free', 'reward', 'change', 'when', 'end', 'obtain', 'range', 'best'],
    answer: answerPromoCodes,
  },
];
