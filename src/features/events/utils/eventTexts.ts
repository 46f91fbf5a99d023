import type { i18n } from 'i18next';
import { DAY_MS, getEventStatus, isShortEvent, type ResolvedEvent } from '../../../../domain/src';
import { type Format, formatDuration } from '../../../i18n';

export type EventTexts = ReturnType<typeof createEventTexts>;

/** Describes the times of events in the language of `translator` and the zone of `format`. */
export function createEventTexts(translator: i18n, format: Format) {
  const t = translator.getFixedT(null, 'events');

  function markLocal(time: string, isLocal: boolean): string {
    return isLocal ? t('time.local', { time }) : time;
  }

  function formatDateTime(instantMs: number): string {
    return `${format.formatDate(instantMs, 'day')} · ${format.formatTime(instantMs)}`;
  }

  /** Returns "Today", a weekday within the next six days, or else the date. */
  function formatNearDay(instantMs: number, nowMs: number): string {
    const dayOffset = (format.getLocalDay(instantMs) - format.getLocalDay(nowMs)) / DAY_MS;
    if (dayOffset === 0) {
      return t('time.today');
    }
    return format.formatDate(instantMs, dayOffset > 0 && dayOffset < 7 ? 'weekday' : 'monthDay');
  }

  function describeWith(
    { event, startMs, endMs }: ResolvedEvent,
    formatDay: (instantMs: number) => string,
  ): string {
    const joinDay = (instantMs: number, time: string) =>
      t('time.dayAndTime', { day: formatDay(instantMs), time });
    const formatInstant = (instantMs: number) => joinDay(instantMs, format.formatTime(instantMs));
    if (startMs === null) {
      return endMs === null
        ? t('time.unannounced')
        : t('time.endOnly', { time: markLocal(formatInstant(endMs), event.localTime) });
    }
    if (endMs === null) {
      return t('time.startOnly', { time: markLocal(formatInstant(startMs), event.localTime) });
    }
    const isOneDay = format.getLocalDay(startMs) === format.getLocalDay(endMs);
    const range = isOneDay
      ? joinDay(startMs, format.formatTimeRange(startMs, endMs))
      : `${formatInstant(startMs)} – ${formatInstant(endMs)}`;
    return markLocal(range, event.localTime);
  }

  return {
    markLocal,
    formatDateTime,

    /** For a list: a short event says "Wed 6:00 – 7:00 PM local", and a longer one gives dates. */
    describeSchedule: (resolved: ResolvedEvent, nowMs: number) =>
      describeWith(resolved, instantMs =>
        isShortEvent(resolved)
          ? formatNearDay(instantMs, nowMs)
          : format.formatDate(instantMs, 'monthDay'),
      ),

    /** For text that is read later or elsewhere, such as a shared message. */
    describeFullSchedule: (resolved: ResolvedEvent) =>
      describeWith(resolved, instantMs => format.formatDate(instantMs, 'day')),

    describeCountdown(resolved: ResolvedEvent, nowMs: number): string {
      const status = getEventStatus(resolved, nowMs);
      const targetMs = status === 'upcoming' ? resolved.startMs : resolved.endMs;
      if (targetMs === null || status === 'ended' || status === 'unannounced') {
        return t(`status.${status}`);
      }
      return t(`countdown.${status}`, { duration: formatDuration(targetMs - nowMs, translator.t) });
    },
  };
}
