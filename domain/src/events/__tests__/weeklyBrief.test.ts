import { formatIsoDate } from '../../time/index.ts';
import { buildWeeklyBrief, resolveEvents } from '../index.ts';
import { buildEvent } from './buildEvent.ts';

const WEEK_START_MS = Date.parse('2027-01-11');

function listEntries(fields, timeZone = 'UTC') {
  const { days } = buildWeeklyBrief(
    resolveEvents([buildEvent(fields)], timeZone),
    WEEK_START_MS,
    timeZone,
  );
  return days.flatMap(day =>
    day.entries.map(entry => `${formatIsoDate(day.dayStartMs)} ${entry.kind}`),
  );
}

function buildPreviousSchedule(fields) {
  const { startUtc, endUtc, localTime } = buildEvent();
  return { startUtc, endUtc, localTime, changedAt: '2027-01-05T00:00:00Z', ...fields };
}

test('a short event is one entry', () => {
  expect(listEntries({})).toEqual(['2027-01-16 new']);
});

test('a long event is listed at its start and at its end', () => {
  expect(listEntries({ startUtc: '2027-01-12T10:00:00Z' })).toEqual([
    '2027-01-12 new',
    '2027-01-16 ended',
  ]);
});

test('an event that spans the week is not listed', () => {
  expect(listEntries({ startUtc: '2027-01-01T00:00:00Z', endUtc: '2027-02-01T00:00:00Z' })).toEqual(
    [],
  );
});

test('an end at midnight is listed on the day before', () => {
  expect(listEntries({ startUtc: '2027-01-01T00:00:00Z', endUtc: '2027-01-18T00:00:00Z' })).toEqual(
    ['2027-01-17 ended'],
  );
});

test('an event that was only edited in the week is listed on the day of the edit', () => {
  expect(listEntries({ startUtc: null, endUtc: null, updatedAt: '2027-01-13T09:00:00Z' })).toEqual([
    '2027-01-13 updated',
  ]);
});

test('a moved event is listed once, on its new day', () => {
  const previousSchedule = buildPreviousSchedule({ startUtc: '2027-01-15T14:00:00Z' });

  expect(listEntries({ previousSchedule })).toEqual(['2027-01-16 changed']);
});

test('an event that moved out of the week is listed on its old day', () => {
  const fields = {
    startUtc: '2027-01-23T14:00:00Z',
    endUtc: '2027-01-23T17:00:00Z',
    previousSchedule: buildPreviousSchedule({}),
  };

  expect(listEntries(fields)).toEqual(['2027-01-16 changed']);
});

test('a long event whose end moved keeps its start entry', () => {
  const startUtc = '2027-01-12T10:00:00Z';
  const previousSchedule = buildPreviousSchedule({ startUtc, endUtc: '2027-01-15T17:00:00Z' });

  expect(listEntries({ startUtc, previousSchedule })).toEqual([
    '2027-01-12 new',
    '2027-01-16 changed',
  ]);
});

test.each([
  ['Pacific/Kiritimati', []],
  ['Pacific/Pago_Pago', ['2027-01-17 new']],
])('the week ends at local midnight in %s', (timeZone, expected) => {
  const fields = {
    startUtc: '2027-01-17T21:00:00Z',
    endUtc: '2027-01-17T22:00:00Z',
    localTime: false,
  };

  expect(listEntries(fields, timeZone)).toEqual(expected);
});
