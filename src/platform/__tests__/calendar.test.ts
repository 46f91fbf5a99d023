import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { calendar } from '../calendar';

jest.mock('react-native-calendar-events', () => ({
  __esModule: true,
  default: { findCalendars: jest.fn(), findEventById: jest.fn(), saveEvent: jest.fn() },
}));

const ENTRY = {
  title: 'Raid Hour',
  notes: 'Bonus\nhttps://dexday.test/open/events/raid-hour',
  url: 'https://dexday.test/open/events/raid-hour',
  startMs: Date.parse('2027-01-20T18:00:00Z'),
  endMs: Date.parse('2027-01-20T19:00:00Z'),
};
const getSavedDetails = () => CalendarEvents.saveEvent.mock.lastCall[1];

beforeEach(() => {
  Platform.OS = 'ios';
});

test('times are sent in the ISO format with milliseconds that Android parses', async () => {
  await calendar.saveEntry(ENTRY, undefined);

  expect(getSavedDetails()).toMatchObject({
    startDate: '2027-01-20T18:00:00.000Z',
    endDate: '2027-01-20T19:00:00.000Z',
  });
});

test.each(['notes', 'description'])('an entry with the link in its %s is updated', async field => {
  CalendarEvents.findEventById.mockResolvedValueOnce({ id: '7', [field]: ENTRY.notes });

  await calendar.saveEntry(ENTRY, '7');

  expect(getSavedDetails().id).toBe('7');
});

test('an unrelated entry with the stored id is not overwritten', async () => {
  CalendarEvents.findEventById.mockResolvedValueOnce({ id: '7', description: 'Dentist' });

  await calendar.saveEntry(ENTRY, '7');

  expect(getSavedDetails()).not.toHaveProperty('id');
});

test('an entry that the player deleted is created again', async () => {
  CalendarEvents.findEventById.mockResolvedValueOnce(null);

  await calendar.saveEntry(ENTRY, '7');

  expect(getSavedDetails()).not.toHaveProperty('id');
});

test('Android writes to the primary writable calendar', async () => {
  Platform.OS = 'android';
  CalendarEvents.findCalendars.mockResolvedValueOnce([
    { id: '1', isPrimary: true, allowsModifications: false },
    { id: '2', isPrimary: false, allowsModifications: true },
    { id: '3', isPrimary: true, allowsModifications: true },
  ]);

  await calendar.saveEntry(ENTRY, undefined);

  expect(getSavedDetails().calendarId).toBe('3');
});

test('Android rejects without a writable calendar', async () => {
  Platform.OS = 'android';
  CalendarEvents.findCalendars.mockResolvedValueOnce([]);

  await expect(calendar.saveEntry(ENTRY, undefined)).rejects.toThrow('no writable calendar');
});
