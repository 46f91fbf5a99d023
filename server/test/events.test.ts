import { beforeEach, expect, test } from 'vitest';
import { buildEvent } from '../../domain/src/events/__tests__/buildEvent.ts';
import { EventsRepository } from '../src/events/events.repository.ts';
import { setUpServer } from './support/test-server.ts';
import { START_TIME } from './support/test-time.ts';

const server = setUpServer();

function saveEvent(fields) {
  return server.app
    .get(EventsRepository)
    .upsert([{ ...buildEvent(), isPublished: true, ...fields }]);
}

async function listEvents() {
  return (await server.request('GET', '/events')).body;
}

beforeEach(async () => {
  server.adapters.clock.setNow(START_TIME);
  await server.query('DELETE FROM events');
});

test('returns a published event with all its fields', async () => {
  await saveEvent({});

  expect(await listEvents()).toEqual([buildEvent()]);
});

test('omits a draft', async () => {
  await saveEvent({ isPublished: false });

  expect(await listEvents()).toEqual([]);
});

test('omits an event that ended more than EVENT_HISTORY_DAYS ago', async () => {
  await saveEvent({ startUtc: '2026-11-01T00:00:00.000Z', endUtc: '2026-11-02T00:00:00.000Z' });

  expect(await listEvents()).toEqual([]);
});

test('returns an event without announced times', async () => {
  await saveEvent({ startUtc: null, endUtc: null });

  expect(await listEvents()).toMatchObject([{ startUtc: null, endUtc: null }]);
});

test('keeps the previous times when a published event moves', async () => {
  await saveEvent({});
  await saveEvent({ startUtc: '2027-01-16T16:00:00.000Z', updatedAt: '2027-01-12T09:00:00.000Z' });

  const [event] = await listEvents();
  expect(event.previousSchedule).toEqual({
    startUtc: '2027-01-16T14:00:00.000Z',
    endUtc: '2027-01-16T17:00:00.000Z',
    localTime: true,
    changedAt: '2027-01-12T09:00:00.000Z',
  });
});

test('records no previous times when a draft moves', async () => {
  await saveEvent({ isPublished: false });
  await saveEvent({ startUtc: '2027-01-16T16:00:00.000Z' });

  expect(await listEvents()).toMatchObject([{ previousSchedule: null }]);
});

test('replies 304 to the current ETag', async () => {
  const { headers } = await server.request('GET', '/events');

  const response = await server.request('GET', '/events', {
    headers: { 'if-none-match': headers.get('etag') },
  });

  expect(response.status).toBe(304);
});

test('replies 200 to an ETag from before an edit', async () => {
  const { headers } = await server.request('GET', '/events');
  await saveEvent({});

  const response = await server.request('GET', '/events', {
    headers: { 'if-none-match': headers.get('etag') },
  });

  expect(response.status).toBe(200);
});
