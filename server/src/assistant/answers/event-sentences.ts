import {
  type GameEvent,
  getEventStatus,
  type ResolvedEvent,
  resolveSchedule,
  resolveTime,
} from '../../../../domain/src/index.ts';
import type { Texts } from '../messages/texts.ts';
import type { Facts } from './rule.ts';

const STATUS_MESSAGES = {
  live: 'eventLive',
  upcoming: 'eventUpcoming',
  unannounced: 'eventUpcoming',
  ended: 'eventEnded',
} as const;

export function describeTimes(resolved: ResolvedEvent, { texts, nowMs }: Facts): string[] {
  const { name, localTime, keyTimes } = resolved.event;
  const schedule = texts.formatSchedule(resolved, localTime);
  return [
    texts.formatMessage(STATUS_MESSAGES[getEventStatus(resolved, nowMs)], {
      name: texts.localize(name),
      schedule,
    }),
    ...keyTimes.map(({ label, timeUtc }) =>
      texts.formatLabeled(texts.localize(label), [
        texts.formatInstant(resolveTime(timeUtc, localTime, texts.timeZone)),
      ]),
    ),
  ];
}

export function describeBonuses({ bonuses }: GameEvent, texts: Texts): string[] {
  return [
    bonuses.length > 0
      ? texts.formatLabeled(texts.formatMessage('bonuses'), bonuses.map(texts.localize))
      : texts.formatMessage('noBonuses'),
  ];
}

export function describeTicket({ ticketed, ticketText }: GameEvent, texts: Texts): string[] {
  const label = texts.formatMessage(ticketed ? 'ticket' : 'optionalTicket');
  return [
    texts.formatMessage(ticketed ? 'ticketRequired' : 'ticketFree'),
    ...(ticketText ? [texts.formatLabeled(label, [texts.localize(ticketText)])] : []),
  ];
}

export function describeFeatured({ featured }: GameEvent, texts: Texts): string[] {
  const names = featured.map(texts.getSpeciesName);
  return [
    names.length > 0
      ? texts.formatLabeled(texts.formatMessage('featured'), names, 6)
      : texts.formatMessage('noFeatured'),
  ];
}

export function describeShinies({ featured }: GameEvent, texts: Texts): string[] {
  const names = featured.filter(entry => entry.shinyAvailable).map(texts.getSpeciesName);
  return [
    names.length > 0
      ? texts.formatLabeled(texts.formatMessage('canBeShiny'), names, 6)
      : texts.formatMessage('noneShiny'),
  ];
}

export function describeMoves({ featured }: GameEvent, texts: Texts): string[] {
  const sentences = featured.flatMap(entry =>
    entry.exclusiveMove
      ? texts.formatMessage('exclusiveMove', {
          name: texts.getSpeciesName(entry),
          move: texts.getMoveName(entry.exclusiveMove),
        })
      : [],
  );
  return sentences.length > 0 ? sentences : [texts.formatMessage('noExclusiveMove')];
}

export function describeChange(
  { previousSchedule, changeNote }: GameEvent,
  texts: Texts,
): string[] {
  const previous =
    previousSchedule &&
    texts.formatSchedule(
      resolveSchedule(previousSchedule, texts.timeZone),
      previousSchedule.localTime,
    );
  return [
    previous
      ? texts.formatLabeled(texts.formatMessage('previousSchedule'), [previous])
      : texts.formatMessage('noChange'),
    ...(changeNote ? [texts.localize(changeNote)] : []),
  ];
}
