import { listWeaknesses, selectGuides, type VillainGuide } from '../../../../domain/src/index.ts';
import type { Row } from '../assistant.schemas.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import { listCounterNames } from './counters.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { listGuidesInEffect } from './selection.ts';
import { citeGuide, createSpeciesRow } from './sources.ts';
import { VILLAIN_TAGS } from './tag-groups.ts';

function isLineupAsked({ id, payload }: VillainGuide, question: Question): boolean {
  if (question.recordIds) {
    return question.recordIds.includes(id);
  }
  return (
    (question.types.length === 0 || payload.type === question.types[0]) &&
    (!hasTag(question, 'grunt', 'leader') ||
      hasTag(question, payload.rank === 'grunt' ? 'grunt' : 'leader'))
  );
}

function formatSlots({ payload }: VillainGuide, { texts }: Facts): string {
  return payload.slots
    .map(slot => texts.formatAlternatives(slot.options.map(texts.getSpeciesName)))
    .join(texts.formatMessage('slotSeparator'));
}

function listOptionRows({ payload }: VillainGuide, { texts, catalog }: Facts): Row[] {
  return payload.slots.flatMap((slot, index) =>
    slot.options.map(option => {
      const types = listWeaknesses(catalog.findSpecies(option)?.types ?? []).map(({ type }) =>
        texts.getTypeName(type),
      );
      const details = [
        texts.formatMessage('slot', { number: index + 1 }),
        slot.isCatchable && texts.formatMessage('catchable'),
        types.length > 0 && texts.formatMessage('weakRow', { types: texts.formatList(types) }),
      ];
      return createSpeciesRow(
        option,
        details.filter(Boolean).join(' · '),
        texts,
        option.shinyAvailable,
      );
    }),
  );
}

function answerLineup(guide: VillainGuide, question: Question, facts: Facts): Answer {
  const { texts } = facts;
  const source = citeGuide(guide, texts);
  const catchable = guide.payload.slots
    .filter(slot => slot.isCatchable)
    .flatMap(slot => slot.options);
  const shinyNames = catchable.filter(option => option.shinyAvailable).map(texts.getSpeciesName);
  const sentences = [
    texts.formatMessage('lineup', { name: source.label, slots: formatSlots(guide, facts) }),
  ];
  if (catchable.length > 0) {
    sentences.push(
      texts.formatLabeled(texts.formatMessage('catchable'), catchable.map(texts.getSpeciesName)),
    );
  }
  if (hasTag(question, 'shiny')) {
    sentences.push(
      shinyNames.length > 0
        ? texts.formatLabeled(texts.formatMessage('canBeShiny'), shinyNames)
        : texts.formatMessage('noneShiny'),
    );
  }
  const answer = {
    sentences,
    rows: listOptionRows(guide, facts),
    sources: [source],
    subject: { lineupId: guide.id },
  };
  if (!hasTag(question, 'counter', 'use', 'choice', 'best')) {
    return answer;
  }
  const counters = (guide.counterTeam ?? []).map(counter => ({ ...counter, verified: false }));
  if (counters.length > 0) {
    sentences.push(
      texts.formatMessage('counterTeam', { names: listCounterNames(counters, texts) }),
    );
  } else if (!facts.isSubscriber) {
    sentences.push(texts.formatMessage('counterTeamLocked'));
  }
  return {
    ...answer,
    counters,
    lockedCounterCount: facts.isSubscriber ? 0 : guide.payload.slots.length,
  };
}

function answerLineups(question: Question, facts: Facts): Answer | undefined {
  const { texts } = facts;
  const lineups = selectGuides(listGuidesInEffect(question, facts), 'rocket').filter(guide =>
    isLineupAsked(guide, question),
  );
  if (lineups.length <= 1) {
    return lineups[0] && answerLineup(lineups[0], question, facts);
  }
  const rows = lineups.map(guide => {
    const source = citeGuide(guide, texts);
    return {
      title: source.label,
      subtitle: formatSlots(guide, facts),
      species: guide.payload.slots[0]?.options[0],
      source,
    };
  });
  const names = rows.map(row => row.title);
  return hasTag(question, 'counter', 'use', 'best')
    ? {
        sentences: [],
        sources: [],
        choices: names
          .slice(0, 4)
          .map(name => ({ label: name, question: texts.formatMessage('askCounters', { name }) })),
      }
    : {
        sentences: [texts.formatLabeled(texts.formatMessage('lineups'), names, 4)],
        rows,
        sources: rows.map(row => row.source),
      };
}

// prettier-ignore
const LINEUP_TAGS: Tag[] = [
  'team', 'typeName', 'type', 'shadow', 'legendary', 'obtain', 'reward', 'shiny', 'featured', 'range',
  'weakness', 'season', 'ordinal', 'raid',
];
const ENCOUNTER_TAGS: Tag[] = ['creature', 'shadow', 'legendary', 'shiny', 'capture'];
/** The records list the encounter after a win, but no other reward. */
const LINEUP_CONDITIONS: Rule['conditions'] = {
  raid: ['villainName'],
  give: ENCOUNTER_TAGS,
  reward: ENCOUNTER_TAGS,
};

export const villainRules: Rule[] = [
  {
    requires: [VILLAIN_TAGS],
    accepts: LINEUP_TAGS,
    conditions: LINEUP_CONDITIONS,
    answer: answerLineups,
  },
  {
    requires: [VILLAIN_TAGS, ['counter', 'use', 'team']],
    accepts: [...LINEUP_TAGS, 'beats', 'best', 'how', 'effective', 'top'],
    conditions: LINEUP_CONDITIONS,
    answer: answerLineups,
  },
];
