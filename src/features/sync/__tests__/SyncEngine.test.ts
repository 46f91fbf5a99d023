import { buildCreature } from '../../../../dev/samples/buildCreature';
import { DAY_MS } from '../../../../domain/src';
import { getCollectionStore } from '../../../store/collection';
import { getRecordKey } from '../../../store/collection/storageKeys';
import { endSession, startSession } from '../../../store/session';
import { fetchAndLoseReply, setUpSyncServer } from './setUpSyncServer';

const server = setUpSyncServer({ MAX_BODY_BYTES: '20000' });
let token;
let phone;

const buildCreatures = length => Array.from({ length }, () => buildCreature());

async function saveAndSync(creatures, device = phone) {
  await device.saveCreatures(creatures);
  await device.engine.sync();
  return creatures;
}

/** Returns the array that collects the method and path of each later request. */
function recordRequests() {
  const requests = [];
  phone.transport.fetch = (request, init) => {
    requests.push(`${request.method} ${new URL(request.url).pathname}`);
    return fetch(request, init);
  };
  return requests;
}

beforeEach(async () => {
  token = await server.createToken();
  phone = await server.launchDevice({ token });
});

describe('exchanging changes', () => {
  test('an empty install restores three records and deletes nothing', async () => {
    const creatures = await saveAndSync(buildCreatures(3));
    expect(await server.downloadCreatures(token)).toEqual(creatures);
    await phone.engine.sync();
    expect(phone.index.listCreatures()).toEqual(creatures);
  });

  test('signing in merges the local collection with the account', async () => {
    await saveAndSync(buildCreatures(2));
    const signedOutPhone = await server.launchDevice({});
    await signedOutPhone.saveCreatures(buildCreatures(1));
    await startSession(signedOutPhone.services, token);
    await signedOutPhone.engine.sync();
    expect(signedOutPhone.index.listCreatures()).toHaveLength(3);
    expect(await server.downloadCreatures(token)).toHaveLength(3);
  });

  test('the outbox survives a restart', async () => {
    phone.device.setState({ isOnline: false });
    const creatures = await saveAndSync(buildCreatures(2));
    await (await server.restartDevice(phone, { isOnline: true })).engine.sync();
    expect(await server.downloadCreatures(token)).toEqual(creatures);
  });

  test('a sync with no changes is one download besides the account', async () => {
    await saveAndSync(buildCreatures(2));
    const requests = recordRequests();
    await phone.engine.sync();
    expect(requests.filter(request => request !== 'GET /account')).toEqual(['GET /creatures']);
  });

  test('a batch over the body limit is sent in parts', async () => {
    await saveAndSync(buildCreatures(120));
    expect(await server.downloadCreatures(token)).toHaveLength(120);
  });

  test('several batches whose replies are lost are stored once after the retry', async () => {
    await phone.engine.sync();
    let replyCount = 0;
    phone.transport.fetch = (...call) => (++replyCount > 12 ? fetchAndLoseReply : fetch)(...call);
    await saveAndSync(buildCreatures(1100));
    phone.transport.fetch = fetch;
    await phone.engine.sync();
    expect([phone.index.pendingIds.size, phone.index.metadata.cursor]).toEqual([0, 1100]);
  });

  test('a rejected record stays on the phone and blocks no other', async () => {
    const [, valid] = await saveAndSync([buildCreature({ id: 'not-a-uuid' }), buildCreature()]);
    expect([...phone.index.rejectedIds]).toEqual(['not-a-uuid']);
    expect(await server.downloadCreatures(token)).toEqual([valid]);
  });

  test("a fast clock's lost reply does not undo another device's later edit", async () => {
    const [creature] = await saveAndSync(buildCreatures(1));
    phone.device.setState({ clockOffsetMs: 400 * DAY_MS });
    phone.transport.fetch = (request, init) =>
      (request.method === 'POST' ? fetchAndLoseReply : fetch)(request, init);
    await saveAndSync([{ ...creature, cp: 600 }]);
    const tablet = await server.launchDevice({ token });
    await tablet.engine.sync();
    await saveAndSync([{ ...creature, cp: 700 }], tablet);

    phone.transport.fetch = fetch;
    await phone.engine.sync();
    expect(phone.index.listCreatures()).toMatchObject([{ cp: 700 }]);
  });

  test('a corrupt record is restored from the server', async () => {
    const [creature] = await saveAndSync(buildCreatures(1));
    await phone.storage.setItem(getRecordKey(creature.id), '{');
    const { engine, index } = await server.restartDevice(phone);
    await engine.sync();
    expect([index.listCreatures(), index.corruptIds.size]).toEqual([[creature], 0]);
  });

  test('a download that a full disk interrupts is repeated', async () => {
    await phone.engine.sync();
    const creatures = await saveAndSync(buildCreatures(2), await server.launchDevice({ token }));
    phone.services.crashReporter.reportError = () => {};
    phone.device.setState({ isStorageFull: true });
    expect(await phone.engine.sync()).toBe('failed');
    phone.device.setState({ isStorageFull: false });
    await phone.engine.sync();
    expect(phone.index.listCreatures()).toEqual(creatures);
  });
});

describe('a faulty server', () => {
  test.each([
    ['a web page', () => new Response('<html>Log in to the network</html>')],
    ['JSON of another shape', () => Response.json({ creatures: 7 })],
  ])('a reply that is %s leaves the change in the outbox', async (_, createReply) => {
    await phone.engine.sync();
    phone.transport.fetch = async () => createReply();
    const [creature] = await saveAndSync(buildCreatures(1));
    expect([...phone.index.pendingIds]).toEqual([creature.id]);
  });

  test('a page that promises more without advancing the cursor ends the run', async () => {
    const page = { creatures: [], deletions: [], cursor: 0, hasMore: true };
    phone.transport.fetch = async (request, init) =>
      request.url.includes('/creatures') ? Response.json(page) : fetch(request, init);
    expect(await phone.engine.sync()).toBe('unreachable');
  });
});

describe('changing accounts', () => {
  async function switchAccount() {
    const otherToken = await server.createToken();
    await startSession(phone.services, otherToken);
    return { otherToken, outcome: await phone.engine.sync() };
  }

  test("one account's creatures are not uploaded to another without a choice", async () => {
    await saveAndSync(buildCreatures(1));
    await phone.saveCreatures(buildCreatures(1));
    const { otherToken, outcome } = await switchAccount();
    expect([outcome, await server.downloadCreatures(otherToken)]).toEqual(['otherOwner', []]);
  });

  test('the choice to add them uploads every creature', async () => {
    const creatures = await saveAndSync(buildCreatures(2));
    const { id, token: otherToken } = await server.call('createUser', {});
    await startSession(phone.services, otherToken);
    await phone.engine.transferCollection(id);
    await phone.engine.sync();
    expect(await server.downloadCreatures(otherToken)).toEqual(creatures);
  });

  test("one account's deletions are not applied to another", async () => {
    const [creature] = await saveAndSync(buildCreatures(1));
    const otherToken = await server.createToken();
    await saveAndSync([creature], await server.launchDevice({ token: otherToken }));
    await phone.deleteCreatures([creature.id]);
    await startSession(phone.services, otherToken);
    await phone.engine.sync();
    expect(phone.index.listCreatures()).toEqual([creature]);
  });

  test('removing the collection from the phone leaves it in the account', async () => {
    const creatures = await saveAndSync(buildCreatures(2));
    await endSession(phone.services);
    await phone.engine.removeCollection();
    expect(phone.index.listCreatures()).toEqual([]);
    await startSession(phone.services, token);
    await phone.engine.sync();
    expect(phone.index.listCreatures()).toEqual(creatures);
  });

  test('a download that ends after the removal stores nothing', async () => {
    await saveAndSync(buildCreatures(1), await server.launchDevice({ token }));
    phone.transport.fetch = async (request, init) => {
      const response = await fetch(request, init);
      if (request.url.includes('/creatures')) {
        await endSession(phone.services);
        await phone.engine.removeCollection();
      }
      return response;
    };
    await phone.engine.sync();
    expect((await getCollectionStore(phone.services).load()).listCreatures()).toEqual([]);
  });

  test.each([
    ['a revoked token', 'DELETE FROM sessions'],
    ['a deleted account', 'DELETE FROM users'],
  ])('%s signs out and keeps the collection', async (_, statement) => {
    const creatures = await saveAndSync(buildCreatures(2));
    await server.call('query', statement);
    expect(await phone.engine.sync()).toBe('signedOut');
    expect((await server.restartDevice(phone)).index.listCreatures()).toEqual(creatures);
  });
});
