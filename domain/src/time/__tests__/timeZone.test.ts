import fc from 'fast-check';
import {
  convertToInstant,
  convertToWallClock,
  getDaysInterval,
  getWeekStart,
  HOUR_MS,
} from '../index.ts';

const parseWallClock = text => Date.parse(`${text}Z`);

test('a skipped wall clock time moves forward by the gap', () => {
  expect(convertToInstant(parseWallClock('2027-03-14T02:30'), 'America/New_York')).toBe(
    Date.parse('2027-03-14T07:30Z'),
  );
});

test('a repeated wall clock time gives its first instant', () => {
  expect(convertToInstant(parseWallClock('2027-11-07T01:30'), 'America/New_York')).toBe(
    Date.parse('2027-11-07T05:30Z'),
  );
});

test('the wall clock equals that of Intl in every zone', () => {
  const instants = fc.integer({
    min: Date.parse('2026-01-01') / 1000,
    max: Date.parse('2029-01-01') / 1000,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      instants,
      (timeZone, seconds) => {
        const expected = parseWallClock(
          new Date(seconds * 1000).toLocaleString('sv', { timeZone }).replace(' ', 'T'),
        );
        expect(convertToWallClock(seconds * 1000, timeZone)).toBe(expected);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('a day on which daylight saving time starts has 23 hours', () => {
  const { startMs, endMs } = getDaysInterval(
    parseWallClock('2027-03-28T00:00'),
    1,
    'Europe/Madrid',
  );

  expect(endMs - startMs).toBe(23 * HOUR_MS);
});

test.each(['2027-01-11T00:00', '2027-01-17T23:59'])('the week of %s starts on Monday', text => {
  expect(getWeekStart(parseWallClock(text))).toBe(parseWallClock('2027-01-11T00:00'));
});
