import { createTimeFormatter, type EventSchedule } from '../../../../domain/src/index.ts';

export const EDITOR_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns "Sat, Jan 16, 14:00" in the current year, and "Jan 16, 2025, 14:00" in another. */
export function formatInstant(instantMs: number, timeZone = EDITOR_TIME_ZONE): string {
  const formatter = createTimeFormatter({ language: 'en', timeZone, uses24HourClock: true });
  const isThisYear = new Date(instantMs).getFullYear() === new Date().getFullYear();
  const date = formatter.formatDate(instantMs, isThisYear ? 'day' : 'fullDate');
  return `${date}, ${formatter.formatTime(instantMs)}`;
}

/** A local time shows as it was entered, and a fixed time in the editor's zone. */
export function formatScheduleTime(
  timeUtc: string | null,
  localTime: EventSchedule['localTime'],
): string {
  if (timeUtc === null) {
    return 'Not announced';
  }
  const timeMs = Date.parse(timeUtc);
  return localTime ? `${formatInstant(timeMs, 'UTC')} local` : formatInstant(timeMs);
}

export function formatZoneName(timeZone: string): string {
  return timeZone.split('/').at(-1)!.replaceAll('_', ' ');
}
