import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../../domain/src/events/__tests__/buildEvent';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { createFetch, renderApp } from '../../../__tests__/support/renderApp';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-16T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** Opens the planner with `eventCount` events from 14:00 to 17:00 on Saturday. */
async function openPlanner(eventCount) {
  const events = Array.from({ length: eventCount }, (_, index) =>
    buildEvent({ id: `event-${index}` }),
  );
  const app = await renderApp({ fetch: createFetch({ '/events': events }) });
  await pressButton('Weekend Planner');
  await advanceTime(100);
  return app;
}

test('four simultaneous events are listed with their day', async () => {
  await openPlanner(4);

  expect(screen.getAllByText(/^Today, 2:00/)).toHaveLength(4);
});

test('the header button adds every timed event to the calendar', async () => {
  const { device } = await openPlanner(2);

  await pressButton(/timed events to your calendar/);
  await advanceTime(100);

  expect(Object.keys(device.getState().calendarEntries)).toHaveLength(2);
});
