import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createDevice } from '../../../../dev/fakes/device';
import { HOUR_MS } from '../../../../domain/src';
import { getReminderScheduler } from '../utils/reminderScheduler';

const TIME_MS = Date.now() + HOUR_MS;
const ALERT = { channel: 'reminders', title: 'Title', body: 'Body', path: '/events/a' };
const buildReminder = name => ({ id: `reminder:${name}`, timeMs: TIME_MS, alert: ALERT });

function setUpScheduler() {
  const device = createDevice();
  const services = createFakeServices(device);
  return { device, push: services.push, setPlan: getReminderScheduler(services).setPlan };
}

test('an unchanged plan makes no further call', async () => {
  const { device, setPlan } = setUpScheduler();

  await setPlan([buildReminder('a')]);
  await setPlan([buildReminder('a')]);

  expect(device.getState().pushCalls).toEqual(['schedule']);
});

test('the latest of two concurrent plans wins', async () => {
  const { push, setPlan } = setUpScheduler();

  await Promise.all([setPlan([buildReminder('a')]), setPlan([buildReminder('b')])]);

  expect(await push.listScheduledIds()).toEqual(['reminder:b']);
});

test('replacing a full plan stays within the limit of 64', async () => {
  const { push, setPlan } = setUpScheduler();
  const buildPlan = prefix =>
    Array.from({ length: 60 }, (_, index) => buildReminder(prefix + index));

  await setPlan(buildPlan('a'));
  await setPlan(buildPlan('b'));

  expect(await push.listScheduledIds()).toEqual(buildPlan('b').map(({ id }) => id));
});

test('a notification of another feature stays scheduled', async () => {
  const { push, setPlan } = setUpScheduler();
  await push.schedule('queue', TIME_MS, ALERT);

  await setPlan([]);

  expect(await push.listScheduledIds()).toEqual(['queue']);
});

test('a due reminder is neither cancelled nor scheduled again', async () => {
  const { device, setPlan } = setUpScheduler();
  await setPlan([buildReminder('a')]);
  device.setState({ clockOffsetMs: HOUR_MS, pushCalls: [] });

  await setPlan([{ ...buildReminder('a'), alert: { ...ALERT, title: 'Renamed' } }]);

  expect(device.getState().pushCalls).toEqual([]);
});
