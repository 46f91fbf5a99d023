import { buildWeekendPlan, resolveEvents } from '../index.ts';
import { buildEvent } from './buildEvent.ts';

/** Each range is a pair of `DDTHH` times in January 2027, whose weekend is the 15th to the 17th. */
function buildPlan(...ranges) {
  const events = ranges.map(([start, end], index) =>
    buildEvent({
      id: `event-${index}`,
      startUtc: `2027-01-${start}:00:00Z`,
      endUtc: `2027-01-${end}:00:00Z`,
    }),
  );
  return buildWeekendPlan(resolveEvents(events, 'UTC'), Date.parse('2027-01-11'), 'UTC');
}

test('an event that ends on Friday at 18:00 is left out', () => {
  expect(buildPlan(['15T15', '15T18']).timedEventCount).toBe(0);
});

test('an event that spans the weekend is collapsed', () => {
  expect(buildPlan(['12T10', '18T20']).allWeekend).toHaveLength(1);
});

test('a long event that starts on Saturday is listed on Saturday and Sunday', () => {
  expect(buildPlan(['16T10', '25T20']).days.map(day => day.partialEvents.length)).toEqual([
    0, 1, 1,
  ]);
});

test('overlapping events stand side by side', () => {
  expect(buildPlan(['16T14', '16T17'], ['16T16', '16T19']).days[1].blocks).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
  ]);
});

test('consecutive events each take the full width', () => {
  expect(buildPlan(['16T14', '16T17'], ['16T17', '16T19']).days[1].blocks).toMatchObject([
    { columnCount: 1 },
    { columnCount: 1 },
  ]);
});

test('an overlap has the shared interval', () => {
  expect(buildPlan(['16T14', '16T17'], ['16T16', '16T19']).days[1].overlaps).toMatchObject([
    { startMs: Date.parse('2027-01-16T16:00Z'), endMs: Date.parse('2027-01-16T17:00Z') },
  ]);
});

test('an event across midnight has a block on both days', () => {
  expect(buildPlan(['16T22', '17T02']).days.map(day => day.blocks.length)).toEqual([0, 1, 1]);
});
