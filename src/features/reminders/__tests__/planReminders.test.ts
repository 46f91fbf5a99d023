import { DAY_MS, resolveEvents } from '../../../../domain/src';
import { buildEvent } from '../../../../domain/src/events/__tests__/buildEvent';
import { planReminders } from '../utils/planReminders';
import { DEFAULT_REMINDER_SETTINGS } from '../utils/reminderSettings';

const NOW = '2027-01-10T00:00:00Z';
const ENABLED = { isEnabled: true, updatedAtMs: 0 };

function createPlan(events, settings = {}, { timeZone = 'UTC', now = NOW } = {}) {
  return planReminders(
    resolveEvents(events.map(buildEvent), timeZone),
    { ...DEFAULT_REMINDER_SETTINGS, notifyEventStart: true, leadMinutes: 0, ...settings },
    Date.parse(now),
  );
}
const getTimes = plan => plan.map(({ timeMs }) => new Date(timeMs).toISOString().slice(0, 16));
const getEventIds = plan => plan.map(({ resolved }) => resolved.event.id);

test('a local 14:00 start resolves to 19:00Z before DST and 18:00Z after it in New York', () => {
  const events = [13, 14].map(day => ({
    id: `${day}`,
    startUtc: `2027-03-${day}T14:00:00Z`,
    endUtc: null,
  }));

  const plan = createPlan(events, {}, { timeZone: 'America/New_York' });

  expect(getTimes(plan)).toEqual(['2027-03-13T19:00', '2027-03-14T18:00']);
});

test('a fixed start is the same instant in another time zone', () => {
  const plan = createPlan([{ localTime: false }], {}, { timeZone: 'Asia/Tokyo' });

  expect(getTimes(plan)).toEqual(['2027-01-16T14:00']);
});

test('the lead time is subtracted from the start', () => {
  expect(getTimes(createPlan([{}], { leadMinutes: 15 }))).toEqual(['2027-01-16T13:45']);
});

test('a bell that is set within the lead time reminds at the start', () => {
  const now = '2027-01-16T13:50:00Z';
  const overrides = { 'test-event': { isEnabled: true, updatedAtMs: Date.parse(now) } };

  const plan = createPlan([{}], { leadMinutes: 15, overrides }, { now });

  expect(getTimes(plan)).toEqual(['2027-01-16T14:00']);
});

test('a type selects only its events', () => {
  const events = [{ id: 'raid', type: 'raid_hour' }, { id: 'other' }];

  const plan = createPlan(events, { notifyEventStart: false, types: ['raid_hour'] });

  expect(getEventIds(plan)).toEqual(['raid']);
});

test('an event that every rule selects has one reminder', () => {
  const plan = createPlan([{}], { types: ['other'], overrides: { 'test-event': ENABLED } });

  expect(plan).toHaveLength(1);
});

test('a bell that is turned off wins over all events', () => {
  const overrides = { 'test-event': { ...ENABLED, isEnabled: false } };

  expect(createPlan([{}], { overrides })).toEqual([]);
});

test('an event without a start has no reminder', () => {
  expect(createPlan([{ startUtc: null }])).toEqual([]);
});

test('an event that started long ago has no reminder', () => {
  expect(createPlan([{}], {}, { now: '2027-01-16T16:00:00Z' })).toEqual([]);
});

test('only the earliest 60 of 100 events have reminders', () => {
  const events = Array.from({ length: 100 }, (_, index) => ({
    id: `${index}`,
    startUtc: new Date(Date.parse(NOW) + (index + 1) * DAY_MS).toISOString(),
  }));

  const plan = createPlan([...events].reverse());

  expect(getEventIds(plan)).toEqual(events.slice(0, 60).map(({ id }) => id));
});
