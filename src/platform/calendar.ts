import { Platform } from 'react-native';
import type CalendarLibrary from 'react-native-calendar-events';
import type { Calendar } from '../services/calendar';

/**
 * On iOS, loading the library creates its EKEventStore, which it never resets. A store from before
 * the permission was granted can lack the calendars, so the library loads on first use.
 */
function loadLibrary(): typeof CalendarLibrary {
  return require('react-native-calendar-events').default;
}

/** Without a calendar id, the Android module writes to calendar 1, which may not exist. */
async function findAndroidCalendarId(): Promise<string> {
  const calendars = (await loadLibrary().findCalendars()).filter(
    ({ allowsModifications }) => allowsModifications,
  );
  const writableCalendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!writableCalendar) {
    throw new Error('The device has no writable calendar.');
  }
  return writableCalendar.id;
}

/** An Android id is a row number: on the player's next phone it can belong to any entry. */
async function hasEntry(id: string, url: string): Promise<boolean> {
  const entry = await loadLibrary().findEventById(id);
  return (entry?.notes ?? entry?.description ?? '').includes(url);
}

export const calendar: Calendar = {
  async saveEntry({ title, notes, url, startMs, endMs }, existingId) {
    const CalendarEvents = loadLibrary();
    const details = {
      startDate: new Date(startMs).toISOString(),
      endDate: new Date(endMs).toISOString(),
      // iOS reads `notes` and Android reads `description`.
      notes,
      description: notes,
    };
    if (existingId && (await hasEntry(existingId, url))) {
      return CalendarEvents.saveEvent(title, { ...details, id: existingId });
    }
    const target = Platform.OS === 'android' ? { calendarId: await findAndroidCalendarId() } : {};
    return CalendarEvents.saveEvent(title, { ...details, ...target });
  },
};
