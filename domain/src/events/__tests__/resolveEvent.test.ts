import { getEventStatus, resolveEvents, resolveSchedule } from '../index.ts';
import { buildEvent } from './buildEvent.ts';

test.each([
  ['America/Chicago', '2027-01-16', '2027-01-16T20:00Z'],
  ['Asia/Tokyo', '2027-01-16', '2027-01-16T05:00Z'],
  ['Pacific/Tahiti', '2027-01-16', '2027-01-17T00:00Z'],
  ['Pacific/Kiritimati', '2027-01-16', '2027-01-16T00:00Z'],
  ['Pacific/Pago_Pago', '2027-01-16', '2027-01-17T01:00Z'],
  ['Asia/Kathmandu', '2027-01-16', '2027-01-16T08:15Z'],
  ['America/New_York', '2027-03-13', '2027-03-13T19:00Z'],
  ['America/New_York', '2027-03-14', '2027-03-14T18:00Z'],
])('14:00 local in %s on %s is %s', (timeZone, date, expected) => {
  const { startMs } = resolveSchedule(
    { startUtc: `${date}T14:00:00Z`, endUtc: null, localTime: true },
    timeZone,
  );

  expect(startMs).toBe(Date.parse(expected));
});

test('a fixed time is the same instant in every zone', () => {
  const { startMs } = resolveSchedule(buildEvent({ localTime: false }), 'Asia/Tokyo');

  expect(startMs).toBe(Date.parse('2027-01-16T14:00Z'));
});

test('events sort by their instants in the zone, with unannounced starts last', () => {
  const events = [
    buildEvent({ id: 'unannounced', startUtc: null }),
    buildEvent({ id: 'fixed', startUtc: '2027-01-16T10:00:00Z', localTime: false }),
    buildEvent({ id: 'local' }),
  ];

  expect(resolveEvents(events, 'Asia/Tokyo').map(({ event }) => event.id)).toEqual([
    'local',
    'fixed',
    'unannounced',
  ]);
});

test.each([
  [100, 200, 99, 'upcoming'],
  [100, 200, 100, 'live'],
  [100, 200, 200, 'ended'],
  [100, null, 900, 'live'],
  [null, 200, 100, 'unannounced'],
  [null, 200, 200, 'ended'],
  [null, null, 100, 'unannounced'],
])('an event from %s to %s is, at %s, %s', (startMs, endMs, nowMs, expected) => {
  expect(getEventStatus({ startMs, endMs }, nowMs)).toBe(expected);
});
