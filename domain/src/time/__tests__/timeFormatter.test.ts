import { createTimeFormatter } from '../timeFormatter.ts';

afterEach(() => jest.restoreAllMocks());

test('the first hour is 00 on an engine that formats h23 as h24', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );
  const { formatTime } = createTimeFormatter({
    language: 'en',
    timeZone: 'UTC',
    uses24HourClock: true,
  });

  expect(formatTime(Date.parse('2027-01-16T00:30:00Z'))).toBe('00:30');
});
