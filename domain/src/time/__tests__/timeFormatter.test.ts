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

test.each([
  ['en', false, '14:00', '2:00 – 5:00 PM'],
  ['en', false, '10:00', '10:00 AM – 5:00 PM'],
  ['en', true, '14:00', '14:00 – 17:00'],
  ['es', false, '14:00', '2:00 – 5:00 p. m.'],
  ['ja', false, '14:00', '午後2:00 – 5:00'],
  ['ja', false, '10:00', '午前10:00 – 午後5:00'],
])(
  'a range in %s (24-hour: %s) from %s reads "%s"',
  (language, uses24HourClock, start, expected) => {
    const formatter = createTimeFormatter({ language, uses24HourClock, timeZone: 'UTC' });

    const text = formatter.formatTimeRange(
      Date.parse(`2027-01-16T${start}Z`),
      Date.parse('2027-01-16T17:00Z'),
    );

    expect(text.replace(/\s/g, ' ')).toBe(expected);
  },
);

test.each([
  [1, 'Jan 30'],
  [3, 'Jan 30 – Feb 1'],
])('a range of %s days reads "%s"', (dayCount, expected) => {
  const formatter = createTimeFormatter({
    language: 'en',
    uses24HourClock: false,
    timeZone: 'Pacific/Pago_Pago',
  });

  expect(formatter.formatDayRange(Date.parse('2027-01-30'), dayCount)).toBe(expected);
});
