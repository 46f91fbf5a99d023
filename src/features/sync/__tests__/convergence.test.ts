import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createCreature, DAY_MS } from '../../../../domain/src';
import { fetchAndLoseReply, setUpSyncServer } from './setUpSyncServer';

const server = setUpSyncServer({ SYNC_PAGE_SIZE: '2' });
const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 20 };
const CREATURE_COUNT = 4;

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    creatureIndex: fc.nat(CREATURE_COUNT - 1),
    action: fc.constantFrom(
      ...['edit', 'edit', 'editDuringSync', 'setBuddy', 'delete'],
      ...['sync', 'sync', 'loseReply', 'toggleConnection', 'restart'],
    ),
  }),
  { minLength: 15, maxLength: 40 },
);

const createOffsetsArbitrary = offsetsMs =>
  fc.array(fc.constantFrom(...offsetsMs), { minLength: 3, maxLength: 3 });

/** Runs `steps` on three devices, then lets them all sync. Returns each write and each device's records. */
async function runScenario(clockOffsetsMs, steps) {
  const token = await server.createToken();
  const ids = Array.from({ length: CREATURE_COUNT }, () => randomUUID()).sort();
  const phones = await Promise.all(
    clockOffsetsMs.map(clockOffsetMs => server.launchDevice({ token, clockOffsetMs })),
  );
  await Promise.all(phones.map(phone => phone.engine.sync()));
  const writes = [];

  for (const [stepIndex, { deviceIndex, creatureIndex, action }] of steps.entries()) {
    const phone = phones[deviceIndex];
    const id = ids[creatureIndex];
    const listPendingRecords = () =>
      [...phone.index.pendingIds].map(pendingId => phone.index.records.get(pendingId));
    async function saveEdit(fields = {}) {
      const values = { speciesId: 'pikachu', form: 'normal' };
      const creature =
        phone.index.findCreature(id) ?? createCreature(values, id, phone.services.clock.getNowMs());
      await phone.saveCreatures([{ ...creature, cp: 10 + stepIndex, ...fields }]);
      writes.push(...listPendingRecords());
    }
    async function syncWithFetch(fetchOnce) {
      phone.transport.fetch = (request, init) => {
        phone.transport.fetch = fetch;
        return fetchOnce(request, init);
      };
      await phone.engine.sync();
      phone.transport.fetch = fetch;
    }
    const actions = {
      edit: saveEdit,
      setBuddy: () => saveEdit({ isBuddy: true }),
      delete: () => phone.deleteCreatures([id]).then(() => writes.push(...listPendingRecords())),
      sync: () => phone.engine.sync(),
      loseReply: () => syncWithFetch(fetchAndLoseReply),
      editDuringSync: () => syncWithFetch((...call) => saveEdit().then(() => fetch(...call))),
      toggleConnection: () => phone.device.setState(({ isOnline }) => ({ isOnline: !isOnline })),
      restart: async () => (phones[deviceIndex] = await server.restartDevice(phone)),
    };
    await actions[action]();
  }

  // The first round uploads everything, and the second distributes it.
  for (const phone of [...phones, ...phones]) {
    phone.device.setState({ isOnline: true });
    expect(await phone.engine.sync()).toBe('synced');
  }
  const listRecords = ({ index }) => ids.flatMap(id => index.records.get(id) ?? []);
  return { writes, recordsByDevice: phones.map(listRecords) };
}

function expectConvergence([records, ...otherDevicesRecords]) {
  expect(otherDevicesRecords).toEqual([records, records]);
  expect(records.filter(({ creature }) => creature?.isBuddy).length).toBeLessThanOrEqual(1);
}

test('three devices with slow clocks converge on the write with the greatest updatedAt', async () => {
  const offsetsArbitrary = createOffsetsArbitrary([-1000, -1020, -60_000, -400 * DAY_MS]);
  const property = fc.asyncProperty(offsetsArbitrary, stepsArbitrary, async (offsetsMs, steps) => {
    const { writes, recordsByDevice } = await runScenario(offsetsMs, steps);
    expectConvergence(recordsByDevice);
    for (const id of new Set(writes.map(write => write.id))) {
      const creatureWrites = writes.filter(write => write.id === id);
      const greatestUpdatedAt = creatureWrites
        .map(write => write.updatedAt)
        .sort()
        .at(-1);
      const { updatedAt, creature } = recordsByDevice[0].find(record => record.id === id);
      expect(updatedAt).toBe(greatestUpdatedAt);
      // Any write of a tie may win.
      const latestWrites = creatureWrites.filter(write => write.updatedAt === greatestUpdatedAt);
      expect(latestWrites.map(write => write.creature?.cp)).toContain(creature?.cp);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('three devices with fast and slow clocks converge, and no updatedAt stays in the future', async () => {
  const offsetsArbitrary = createOffsetsArbitrary([-DAY_MS, 0, 60_000, 400 * DAY_MS]);
  const property = fc.asyncProperty(offsetsArbitrary, stepsArbitrary, async (offsetsMs, steps) => {
    const { recordsByDevice } = await runScenario(offsetsMs, steps);
    expectConvergence(recordsByDevice);
    expect(recordsByDevice[0].filter(record => Date.parse(record.updatedAt) > Date.now())).toEqual(
      [],
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
