import {
  type EventStatus,
  type GameEvent,
  getEventStatus,
  type ResolvedEvent,
} from '../../../../domain/src/index.ts';
import type { Texts } from '../messages/texts.ts';
import { extendQuestion, hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import {
  describeBonuses,
  describeChange,
  describeFeatured,
  describeMoves,
  describeShinies,
  describeTicket,
  describeTimes,
} from './event-sentences.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { getInterval, selectEvents } from './selection.ts';
import { citeEvent, createEventRow, createSpeciesRow } from './sources.ts';
import { BONUS_TAGS, EVENT_KINDS, LEAGUE_TAGS, TICKET_TAGS, TIME_TAGS } from './tag-groups.ts';

const FEATURED_TAGS: Tag[] = ['featured', 'wild', 'creature', 'shiny', 'obtain', 'raid', 'weather'];
const MOVE_TAGS: Tag[] = ['moves', 'attack', 'elite', 'learn', 'evolve'];

const ASPECTS: [Tag[], (event: GameEvent, texts: Texts) => string[]][] = [
  [FEATURED_TAGS, describeFeatured],
  [['shiny'], describeShinies],
  [[...BONUS_TAGS, 'candy', 'reward'], describeBonuses],
  [TICKET_TAGS, describeTicket],
  [MOVE_TAGS, describeMoves],
  [['change'], describeChange],
];

/** Picks the first event that fits the question's tense. "The next season" is never the live one. */
function pickEvent(
  matches: ResolvedEvent[],
  question: Question,
  nowMs: number,
): ResolvedEvent | undefined {
  const findEvent = (...statuses: EventStatus[]) =>
    matches.find(match => statuses.includes(getEventStatus(match, nowMs)));
  if (hasTag(question, 'past')) {
    return matches[0];
  }
  if (hasTag(question, 'next') && !hasTag(question, 'eventName', 'end')) {
    return findEvent('upcoming', 'unannounced');
  }
  return findEvent('live', 'upcoming', 'unannounced') ?? matches[0];
}

function answerEvent(question: Question, facts: Facts): Answer | undefined {
  const { texts, nowMs } = facts;
  const matches = selectEvents(question, facts);
  const resolved = pickEvent(matches, question, nowMs);
  // The answer describes one event, and the records lack the sale period and stock of tickets.
  const hasTwoKinds = EVENT_KINDS.filter(kind => hasTag(question, kind)).length > 1;
  const asksForSale = question.parts.some(part => part.includes('ticket') && part.includes('end'));
  if (!resolved || hasTwoKinds || asksForSale) {
    return undefined;
  }
  const { event } = resolved;
  const aspects = ASPECTS.filter(([tags]) => hasTag(question, ...tags)).map(
    ([, describe]) => describe,
  );
  if (aspects.length === 0 && !hasTag(question, ...TIME_TAGS) && event.bonuses.length > 0) {
    aspects.push(describeBonuses);
  }
  const others = matches.filter(match => match !== resolved);
  const skipped =
    hasTag(question, 'next') && hasTag(question, ...EVENT_KINDS)
      ? others.filter(match => getEventStatus(match, nowMs) === 'live').slice(0, 1)
      : [];
  const hasMainSpecies = event.featured.length === 1 || event.type === 'community';
  const showsFeatured = hasTag(question, ...FEATURED_TAGS) || others.length === 0;
  return {
    sentences: [
      ...skipped.map(live =>
        texts.formatMessage('eventAlsoLive', { name: texts.localize(live.event.name) }),
      ),
      ...describeTimes(resolved, facts),
      ...aspects.flatMap(describe => describe(event, texts)),
    ],
    rows: showsFeatured
      ? event.featured.map(entry =>
          createSpeciesRow(
            entry,
            entry.note ? texts.localize(entry.note) : '',
            texts,
            entry.shinyAvailable,
          ),
        )
      : aspects.some(describe => describe !== describeBonuses)
        ? []
        : [resolved, ...others].map(match => createEventRow(match, texts)),
    sources: [resolved, ...skipped].map(match => citeEvent(match, texts)),
    subject: {
      eventId: event.id,
      ...(question.species.length === 0 && hasMainSpecies && { species: event.featured[0] }),
    },
  };
}

/** "Is there a Raid Hour tomorrow?" gets the next one when tomorrow has none. */
function answerEventOrNext(question: Question, facts: Facts): Answer | undefined {
  const { days } = question;
  const answer = answerEvent(question, facts);
  if (answer || !days) {
    return answer;
  }
  const { endMs } = getInterval(question, facts)!;
  const events = facts.events.filter(({ startMs }) => startMs !== null && startMs >= endMs);
  const next = answerEvent({ ...question, days: undefined }, { ...facts, events });
  const note = facts.texts.formatMessage('noneOnDays', { days: facts.texts.formatDays(days) });
  // Older events are not loaded, so their absence proves nothing.
  return next && endMs > facts.nowMs
    ? { ...next, sentences: [note, ...next.sentences] }
    : undefined;
}

const DETAIL_TAGS: Tag[] = [
  ...TIME_TAGS,
  ...ASPECTS.flatMap(([tags]) => tags),
  'event',
  'next',
  'past',
  'range',
  'legendary',
];
const DETAIL_CONDITIONS: Rule['conditions'] = { weather: ['boost'], raid: EVENT_KINDS };

export const eventDetailRules: Rule[] = [
  {
    requires: [['eventName', ...EVENT_KINDS]],
    accepts: [...DETAIL_TAGS, 'species'],
    // "What should I bring to Raid Hour?" does not ask for the event's details.
    conditions: {
      ...DETAIL_CONDITIONS,
      choice: TIME_TAGS,
      use: TIME_TAGS,
      advice: [...TIME_TAGS, 'evolve'],
    },
    answer: answerEventOrNext,
  },
  {
    requires: [
      ['eventName', ...EVENT_KINDS],
      [...TICKET_TAGS, ...TIME_TAGS, ...BONUS_TAGS],
    ],
    accepts: [...DETAIL_TAGS, 'species', 'amount'],
    conditions: { ...DETAIL_CONDITIONS, amount: [...TICKET_TAGS, ...TIME_TAGS, 'bonus', 'give'] },
    answer: answerEvent,
  },
  // "How much is the Explorer Pass?"
  {
    requires: [['eventName'], ['amount']],
    accepts: [],
    rejects: ['incidental', 'creature'],
    answer: (question, facts) => answerEvent(extendQuestion(question, ['price']), facts),
  },
  {
    requires: [['species'], ['research'], [...TICKET_TAGS, ...TIME_TAGS]],
    accepts: ['amount', 'event', 'next'],
    answer: answerEvent,
  },
  {
    requires: [LEAGUE_TAGS, [...TIME_TAGS, ...BONUS_TAGS, 'now', 'next', 'range', 'event']],
    accepts: ['past', 'change', 'obtain', 'raid'],
    rejects: ['creature', 'choice', 'use', 'advice'],
    answer: answerEvent,
  },
  {
    requires: [['species'], ['event', 'when', 'start', 'end', 'next']],
    accepts: [
      ...TIME_TAGS,
      ...BONUS_TAGS,
      ...TICKET_TAGS,
      'featured',
      'shiny',
      'obtain',
      'raid',
      'change',
      'past',
      'range',
      'dynamax',
    ],
    rejects: ['use', 'advice'],
    conditions: { start: ['when', 'now', 'next', 'range', 'event'] },
    answer: answerEvent,
  },
];
