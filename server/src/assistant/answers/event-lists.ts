import {
  type BriefEntryKind,
  buildWeeklyBrief,
  DAY_MS,
  getEventStatus,
  getWeekStart,
  type Interval,
  type LocalizedText,
  type ResolvedEvent,
} from '../../../../domain/src/index.ts';
import { extendQuestion, hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { getInterval, selectEvents } from './selection.ts';
import { citeEvent, createEventRow } from './sources.ts';
import { BONUS_TAGS, TICKET_TAGS } from './tag-groups.ts';

const SUMMARY_COUNT = 3;
const BRIEF_KINDS: BriefEntryKind[] = ['changed', 'new', 'ended', 'updated'];
/** Every bonus has an English text. */
const BONUS_PATTERNS: [Tag, RegExp][] = [
  ['stardust', /stardust/i],
  ['experience', /\bxp\b/i],
  ['candy', /candy/i],
];

function isInInterval(instantMs: number | null, { startMs, endMs }: Interval): boolean {
  return instantMs !== null && instantMs >= startMs && instantMs < endMs;
}

function selectByTime(
  question: Question,
  facts: Facts,
): { label: string; events: ResolvedEvent[] } {
  const { texts, nowMs } = facts;
  const events = selectEvents(question, facts);
  const interval = getInterval(question, facts);
  if (interval) {
    const days = texts.formatDays(question.days!);
    // Events that start on these days precede those that continue, and ended ones are last.
    const getOrder = (event: ResolvedEvent) =>
      getEventStatus(event, nowMs) === 'ended' ? 2 : Number(!isInInterval(event.startMs, interval));
    events.sort((first, second) => getOrder(first) - getOrder(second));
    if (hasTag(question, 'start') !== hasTag(question, 'end')) {
      const [key, field] = hasTag(question, 'start')
        ? (['eventsStarting', 'startMs'] as const)
        : (['eventsEnding', 'endMs'] as const);
      return {
        label: texts.formatMessage(key, { days }),
        events: events.filter(event => isInInterval(event[field], interval)),
      };
    }
    return { label: texts.formatMessage('eventsOnDays', { days }), events };
  }
  const live = events
    .filter(event => getEventStatus(event, nowMs) === 'live')
    .sort((first, second) => (first.endMs ?? Infinity) - (second.endMs ?? Infinity));
  const upcoming = events.filter(event => !live.includes(event));
  if (hasTag(question, 'next') && !hasTag(question, 'now', 'end')) {
    return { label: texts.formatMessage('eventsUpcoming'), events: upcoming };
  }
  return hasTag(question, 'now', 'end') && !hasTag(question, 'next')
    ? { label: texts.formatMessage('eventsNow'), events: live }
    : { label: texts.formatMessage('eventsAll'), events: [...live, ...upcoming] };
}

function listBonuses(question: Question, { event }: ResolvedEvent): LocalizedText[] {
  const patterns = BONUS_PATTERNS.filter(([tag]) => hasTag(question, tag));
  return event.bonuses.filter(
    bonus => patterns.length === 0 || patterns.some(([, pattern]) => pattern.test(bonus.en)),
  );
}

/** Lists what the question asks to know of an event. Undefined excludes the event. */
function listDetails(
  question: Question,
  resolved: ResolvedEvent,
  { texts }: Facts,
): string[] | undefined {
  const { ticketed, ticketText, featured } = resolved.event;
  if (
    hasTag(question, 'free')
      ? ticketed
      : hasTag(question, ...TICKET_TAGS) && !ticketed && !ticketText
  ) {
    return undefined;
  }
  if (hasTag(question, 'ticket', 'price') && ticketText) {
    return [texts.localize(ticketText)];
  }
  if (!hasTag(question, ...BONUS_TAGS, 'featured', 'creature', 'shiny')) {
    return [];
  }
  const details = hasTag(question, ...BONUS_TAGS)
    ? listBonuses(question, resolved).map(texts.localize)
    : featured
        .filter(entry => entry.shinyAvailable || !hasTag(question, 'shiny'))
        .map(texts.getSpeciesName);
  return details.length > 0 ? details : undefined;
}

function answerEventList(question: Question, facts: Facts): Answer | undefined {
  const { texts } = facts;
  const { label, events } = selectByTime(question, facts);
  const items = events.flatMap(resolved => {
    const details = listDetails(question, resolved, facts);
    return details ? { resolved, detail: texts.formatSummary(details) } : [];
  });
  if (items.length === 0) {
    return undefined;
  }
  const names = items.map(({ resolved, detail }) => {
    const name = texts.localize(resolved.event.name);
    const note =
      detail ||
      (hasTag(question, 'when', 'end') && texts.formatSchedule(resolved, resolved.event.localTime));
    return note ? texts.formatAnnotated(name, note) : name;
  });
  return {
    sentences: [texts.formatLabeled(label, names, SUMMARY_COUNT)],
    rows: items.map(({ resolved, detail }) => createEventRow(resolved, texts, detail)),
    sources: items.map(({ resolved }) => citeEvent(resolved, texts)),
    subject: items.length === 1 ? { eventId: items[0]!.resolved.event.id } : undefined,
  };
}

function answerChanges(question: Question, { events, texts, nowMs }: Facts): Answer | undefined {
  const days = question.days ?? { firstDayMs: getWeekStart(texts.getLocalDay(nowMs)), dayCount: 7 };
  const endMs = days.firstDayMs + days.dayCount * DAY_MS;
  const weekStartMs = getWeekStart(days.firstDayMs);
  const entries = buildWeeklyBrief(events, weekStartMs, texts.timeZone)
    .days.filter(({ dayStartMs }) => dayStartMs >= days.firstDayMs && dayStartMs < endMs)
    .flatMap(day => day.entries);
  // The brief covers one week.
  if (entries.length === 0 || endMs > weekStartMs + 7 * DAY_MS) {
    return undefined;
  }
  const groups = BRIEF_KINDS.map(kind => ({
    label: texts.formatMessage(`brief_${kind}`),
    entries: entries.filter(entry => entry.kind === kind),
  })).filter(group => group.entries.length > 0);
  const rows = groups.flatMap(group =>
    group.entries.map(entry => createEventRow(entry, texts, group.label)),
  );
  return {
    sentences: [
      texts.formatMessage('changesOnDays', { days: texts.formatDays(days) }),
      ...groups.map(group =>
        texts.formatLabeled(
          group.label,
          group.entries.map(entry => texts.localize(entry.event.name)),
          2,
        ),
      ),
    ],
    rows,
    sources: rows.map(row => row.source),
  };
}

const LIST_TAGS: Tag[] = ['range', 'next', 'start', 'end', 'until', 'featured'];
const EVENT_FILTERS: Tag[] = [
  ...LIST_TAGS,
  ...TICKET_TAGS,
  'when',
  'obtain',
  'shiny',
  'change',
  'raid',
  'dynamax',
];

export const eventListRules: Rule[] = [
  {
    requires: [['change']],
    accepts: ['event', 'range', 'when', 'next', 'obtain'],
    rejects: ['creature', 'choice', 'use'],
    // "When is the next update?" is about the game.
    conditions: { next: ['event', 'range'] },
    answer: answerChanges,
  },
  {
    requires: [['event']],
    accepts: EVENT_FILTERS,
    rejects: ['use'],
    conditions: { advice: ['range', 'now', 'next'] },
    answer: answerEventList,
  },
  {
    requires: [['bonus']],
    accepts: [...EVENT_FILTERS, ...BONUS_TAGS, 'event', 'candy'],
    answer: answerEventList,
  },
  {
    requires: [['event'], ['stardust', 'experience']],
    accepts: EVENT_FILTERS,
    answer: answerEventList,
  },
  {
    requires: [
      ['featured', 'obtain'],
      ['range', 'now'],
    ],
    accepts: ['shiny'],
    rejects: ['advice'],
    answer: (question, facts) => answerEventList(extendQuestion(question, ['featured']), facts),
  },
  {
    requires: [['range', 'now', 'next']],
    accepts: [...LIST_TAGS, 'best'],
    rejects: ['creature', 'pronoun', 'use', 'choice', 'superlative'],
    // "I am playing today" is a statement, whereas "Anything good today?" is a question.
    conditions: {
      incidental: ['openQuestion', 'indefinite', 'about'],
      best: ['indefinite'],
      until: ['openQuestion', 'indefinite'],
    },
    answer: answerEventList,
  },
];
