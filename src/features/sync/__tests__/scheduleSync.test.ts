import { buildCreature } from '../../../../dev/samples/buildCreature';
import { launchSyncDevice } from '../../../../dev/syncDevice';
import { MINUTE_MS } from '../../../../domain/src';
import { getAccountStore } from '../../../store/session';
import { scheduleSync } from '../engine/scheduleSync';

const EMPTY_REPLY = {
  creatures: [],
  deletions: [],
  rejections: [],
  previousCursor: 0,
  cursor: 0,
  hasMore: false,
};
let phone;
let requests;
let isServerDown;
let stopSchedule;

async function startSchedule() {
  stopSchedule = scheduleSync(phone.services);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  requests = [];
  isServerDown = false;
  phone = await launchSyncDevice('http://127.0.0.1', { token: 'token' });
  getAccountStore(phone.services).setState({ account: { id: 'account' } });
  phone.transport.fetch = async ({ method }) => {
    requests.push({ method, timeMs: Date.now() });
    return isServerDown ? new Response('', { status: 502 }) : Response.json(EMPTY_REPLY);
  };
});

afterEach(() => {
  stopSchedule();
  jest.useRealTimers();
});

test('a quick series of edits is one upload', async () => {
  await startSchedule();
  await phone.saveCreatures([buildCreature()]);
  await jest.advanceTimersByTimeAsync(500);
  await phone.saveCreatures([buildCreature()]);
  await jest.advanceTimersByTimeAsync(2000);
  expect(requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
});

test('each retry waits longer than the one before', async () => {
  isServerDown = true;
  await startSchedule();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  const delaysMs = requests.slice(1).map(({ timeMs }, index) => timeMs - requests[index].timeMs);
  expect(delaysMs.length).toBeGreaterThanOrEqual(5);
  expect(delaysMs.slice(1).every((delayMs, index) => delayMs > delaysMs[index])).toBe(true);
});

test('a reconnection syncs without waiting for the retry', async () => {
  phone.device.setState({ isOnline: false });
  await startSchedule();
  phone.device.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(100);
  expect(phone.engine.state.getState().outcome).toBe('synced');
});

test('an idle app downloads every five minutes', async () => {
  await startSchedule();
  await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);
  expect(requests).toHaveLength(3);
});
