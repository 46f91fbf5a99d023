import { v4 } from 'uuid';
import type { Calendar } from '../../src/services/calendar';
import type { Device } from './device';

export function createFakeCalendar(device: Device): Calendar {
  return {
    async saveEntry(entry, existingId) {
      const { calendarEntries, isCalendarFailing } = device.getState();
      if (isCalendarFailing) {
        throw new Error('The calendar refused the entry.');
      }
      const id = existingId && existingId in calendarEntries ? existingId : v4();
      device.setState({ calendarEntries: { ...calendarEntries, [id]: entry } });
      return id;
    },
  };
}
