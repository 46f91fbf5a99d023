import { HOUR_MS, resolveEvents } from '../../../../domain/src';
import { buildEvent } from '../../../../domain/src/events/__tests__/buildEvent';
import { createFormat } from '../../../i18n';
import { createI18n } from '../../../i18n/createI18n';
import { buildWidgetTimeline, MAX_EVENT_COUNT } from '../utils/buildWidgetTimeline';

const NOW_MS = Date.parse('2027-01-15T00:00:00Z');
const START_MS = Date.parse('2027-01-16T14:00:00Z');
const END_MS = Date.parse('2027-01-16T17:00:00Z');
const EXPIRY_MS = Date.parse('2027-02-15T00:00:00Z');

function createTimeline(events, { language = 'en', timeZone = 'UTC', ...options } = {}) {
  return buildWidgetTimeline({
    events: resolveEvents(events.map(buildEvent), timeZone),
    nowMs: NOW_MS,
    plusExpiresAtMs: EXPIRY_MS,
    translator: createI18n(language),
    format: createFormat({ language, timeZone, uses24HourClock: true }),
    ...options,
  });
}

test('the entries start now, at the start, at the end and at the expiry', () => {
  const startTimes = createTimeline([{}]).map(({ startMs }) => startMs);

  expect(startTimes).toEqual([NOW_MS, START_MS, END_MS, EXPIRY_MS]);
});

test('an event has its link, date and hours', () => {
  expect(createTimeline([{}])[0].events).toMatchObject([
    {
      url: 'dexday://events/test-event',
      name: 'Test Event',
      date: 'Sat, Jan 16',
      time: '14:00 – 17:00',
      liveLabel: null,
    },
  ]);
});

test('a short event is live from its start', () => {
  expect(createTimeline([{}])[1].events).toMatchObject([{ liveLabel: 'Live' }]);
});

test('a long event leaves at its start', () => {
  const timeline = createTimeline([{ endUtc: '2027-03-01T00:00:00Z' }]);

  expect(timeline[1]).toMatchObject({ startMs: START_MS, events: [] });
});

test('the empty state follows the last event', () => {
  expect(createTimeline([{}])[2].notice).toMatchObject({ title: 'Nothing ahead' });
});

test('an event without a start is left out', () => {
  expect(createTimeline([{ startUtc: null }])[0].events).toEqual([]);
});

test.each([
  ['no subscription', null],
  ['an expired subscription', NOW_MS - 1],
])('%s gives only the locked state', (_description, plusExpiresAtMs) => {
  expect(createTimeline([{}], { plusExpiresAtMs })).toMatchObject([
    { startMs: NOW_MS, events: [], notice: { url: 'dexday://widgets' } },
  ]);
});

test('an expiry during an event locks the widgets at that instant', () => {
  const plusExpiresAtMs = START_MS + HOUR_MS;

  expect(createTimeline([{}], { plusExpiresAtMs }).at(-1)).toMatchObject({
    startMs: plusExpiresAtMs,
    events: [],
    notice: { title: 'Dexday Plus' },
  });
});

test('a fixed event shows the day of the time zone', () => {
  const event = { localTime: false, startUtc: '2027-01-16T16:00:00Z' };

  const [entry] = createTimeline([event], { timeZone: 'Asia/Tokyo' });

  expect(entry.events).toMatchObject([{ weekday: 'Sun', dayOfMonth: '17' }]);
});

test('the text is in the language of the app', () => {
  const [entry] = createTimeline([{ name: { en: 'Name', ja: '名前' } }], { language: 'ja' });

  expect(entry.events).toMatchObject([{ name: '名前', typeLabel: 'イベント', weekday: '土' }]);
});

test('500 events give a timeline of bounded length', () => {
  const events = Array.from({ length: 500 }, (_, index) => ({
    startUtc: new Date(START_MS + index * HOUR_MS).toISOString(),
    endUtc: new Date(START_MS + (index + 0.5) * HOUR_MS).toISOString(),
  }));

  expect(createTimeline(events)).toHaveLength(2 * MAX_EVENT_COUNT + 2);
});
