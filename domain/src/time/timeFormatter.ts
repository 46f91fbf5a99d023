import type { Language } from '../text/language.ts';
import { getDayStart } from './calendar.ts';
import { DAY_MS } from './durations.ts';
import { convertToWallClock } from './timeZone.ts';

export interface TimeFormatOptions {
  language: Language;
  timeZone: string;
  uses24HourClock: boolean;
}

const DATE_STYLES = {
  /** Sat */
  weekday: { weekday: 'short' },
  /** Saturday, January 16 */
  longDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Sat, Jan 16 */
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Jan 16 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 16, 2027 */
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type TimeFormatter = ReturnType<typeof createTimeFormatter>;

const TRAILING_DAY_PERIOD = /\s\D+$/;
const LEADING_DAY_PERIOD = /^\D+/;
/** Hermes on Android formats the cycle `h23` as `h24`, which writes 00:30 as 24:30. */
const HOUR_24 = /^24(?=:)/;

export function createTimeFormatter({ language, timeZone, uses24HourClock }: TimeFormatOptions) {
  const hourCycle = uses24HourClock ? 'h23' : language === 'ja' ? 'h11' : 'h12';
  const styles: Record<DateStyle | 'time' | 'hour', Intl.DateTimeFormatOptions> = {
    ...DATE_STYLES,
    time: { hour: 'numeric', minute: '2-digit', hourCycle },
    hour: { hour: 'numeric', minute: uses24HourClock ? '2-digit' : undefined, hourCycle },
  };
  const formatters: Partial<Record<keyof typeof styles, Intl.DateTimeFormat>> = {};

  function formatWallClock(wallClockMs: number, style: keyof typeof styles): string {
    formatters[style] ??= new Intl.DateTimeFormat(language, { ...styles[style], timeZone: 'UTC' });
    return formatters[style].format(wallClockMs).replace(HOUR_24, '00');
  }

  function formatTime(instantMs: number): string {
    return formatWallClock(convertToWallClock(instantMs, timeZone), 'time');
  }

  return {
    timeZone,
    formatWallClock,
    formatTime,

    formatDate: (instantMs: number, style: DateStyle) =>
      formatWallClock(convertToWallClock(instantMs, timeZone), style),

    /** Formats a `YYYY-MM-DD` date, which has no time zone. */
    formatIsoDate: (isoDate: string) => formatWallClock(Date.parse(isoDate), 'fullDate'),

    /** Returns "Jan 11 – Jan 17" for `dayCount` days from the wall clock `firstDayMs`. */
    formatDayRange(firstDayMs: number, dayCount: number): string {
      const firstDay = formatWallClock(firstDayMs, 'monthDay');
      const lastDay = formatWallClock(firstDayMs + (dayCount - 1) * DAY_MS, 'monthDay');
      return dayCount === 1 ? firstDay : `${firstDay} – ${lastDay}`;
    },

    /** Returns "2:00 – 5:00 PM": a day period that both times share is written once. */
    formatTimeRange(startMs: number, endMs: number): string {
      const [start, end] = [formatTime(startMs), formatTime(endMs)];
      const hasSamePeriod = (pattern: RegExp) =>
        start.match(pattern)?.[0] === end.match(pattern)?.[0];
      const first = hasSamePeriod(TRAILING_DAY_PERIOD)
        ? start.replace(TRAILING_DAY_PERIOD, '')
        : start;
      const second = hasSamePeriod(LEADING_DAY_PERIOD) ? end.replace(LEADING_DAY_PERIOD, '') : end;
      return `${first} – ${second}`;
    },

    /** Returns the wall clock of the midnight that starts the local day of `instantMs`. */
    getLocalDay: (instantMs: number) => getDayStart(convertToWallClock(instantMs, timeZone)),
  };
}
