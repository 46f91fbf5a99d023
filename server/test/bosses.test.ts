import { beforeEach, describe, expect, test } from 'vitest';
import { buildBoss } from '../../domain/src/raids/__tests__/fixtures.ts';
import { loadSamples } from '../dev/samples/load-samples.ts';
import { verifyCounters } from '../dev/verify-counters.ts';
import { BossesRepository } from '../src/bosses/bosses.repository.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer();
const BOSS_ID = 'boss-rayquaza';

/** The boss is active from 2027-01-13T06:00Z to 2027-01-20T06:00Z. */
function saveBoss(fields = {}) {
  const boss = { ...buildBoss('rayquaza', '5'), isPublished: true, ...fields };
  return server.app.get(BossesRepository).upsert([boss]);
}

async function listBosses(token?) {
  return (await server.request('GET', '/bosses', { token })).body;
}

function requestCounters(query = '', token?) {
  return server.request('GET', `/bosses/${BOSS_ID}/counters?${query}`, { token });
}

beforeEach(async () => {
  server.adapters.clock.setNow('2027-01-16T12:00:00Z');
  await server.query('DELETE FROM bosses');
  await saveBoss();
});

describe('GET /bosses', () => {
  test('sends six counters and the total count without a token', async () => {
    const [boss] = await listBosses();

    expect([boss.counters.length, boss.counterCount]).toEqual([6, 30]);
  });

  test('sends the full list to a subscriber', async () => {
    const { token } = await server.createUser({ isSubscriber: true });

    expect((await listBosses(token))[0].counters).toHaveLength(30);
  });

  test('sends six counters to a free user after a subscriber has asked', async () => {
    await listBosses((await server.createUser({ isSubscriber: true })).token);
    const { token } = await server.createUser();

    expect((await listBosses(token))[0].counters).toHaveLength(6);
  });

  test('sends six counters after the entitlement has lapsed', async () => {
    const { id, token } = await server.createUser({ isSubscriber: true });
    await server.query(`UPDATE entitlements SET expires_at = '2027-01-15' WHERE user_id = $1`, [
      id,
    ]);

    expect((await listBosses(token))[0].counters).toHaveLength(6);
  });

  test('omits a draft', async () => {
    await saveBoss({ isPublished: false });

    expect(await listBosses()).toEqual([]);
  });

  test('includes an upcoming boss', async () => {
    server.adapters.clock.setNow('2027-01-01T00:00:00Z');

    expect(await listBosses()).toMatchObject([{ id: BOSS_ID }]);
  });

  test('keeps a local-time boss until it has ended in the last time zone', async () => {
    await saveBoss({ localTime: true });
    server.adapters.clock.setNow('2027-01-20T17:59:00Z');
    const countBefore = (await listBosses()).length;
    server.adapters.clock.setNow('2027-01-20T18:00:00Z');

    expect([countBefore, (await listBosses()).length]).toEqual([1, 0]);
  });

  test('lists a boss that the catalog lacks, without counters', async () => {
    await saveBoss({ speciesId: 'missingno' });

    expect(await listBosses()).toMatchObject([{ counters: [], counterCount: 0 }]);
  });

  test('keeps the roles of a Max Battle list', async () => {
    await saveBoss({ speciesId: 'snorlax', tier: 'gigantamax' });
    const [{ counters }] = await listBosses();

    expect(counters.slice(0, 2).map(({ maxBattle }) => maxBattle.role)).toEqual([
      'attacker',
      'tank',
    ]);
  });
});

describe('GET /bosses/:id/counters', () => {
  test('returns the list of GET /bosses by default', async () => {
    const [{ counters }] = await listBosses();

    expect((await requestCounters()).body).toEqual({ counters, counterCount: 30 });
  });

  test('sends the full list to a subscriber', async () => {
    const { token } = await server.createUser({ isSubscriber: true });

    expect((await requestCounters('level=50', token)).body.counters).toHaveLength(30);
  });

  test.each(['level=30', 'weather=snow', 'bossFast=air_slash', 'bossCharged=outrage'])(
    'ranks for %s',
    async query => {
      const defaultList = (await requestCounters()).body;
      const { status, body } = await requestCounters(query);

      expect(status).toBe(200);
      expect(body).not.toEqual(defaultList);
    },
  );

  test.each([
    ['level', '52'],
    ['level', '40.2'],
    ['weather', 'hail'],
    ['bossFast', 'outrage'],
    ['bossCharged', 'splash'],
  ])('rejects %s=%s and names the field', async (path, value) => {
    const { status, body } = await requestCounters(`${path}=${value}`);

    expect([status, body.fields]).toMatchObject([400, [{ path }]]);
  });

  test('answers 404 for a draft', async () => {
    await saveBoss({ isPublished: false });

    expect((await requestCounters()).status).toBe(404);
  });
});

describe('verification', () => {
  const isVerified = async () => (await listBosses())[0].counters[0].verified;

  test('is absent from a new boss', async () => {
    expect(await isVerified()).toBe(false);
  });

  test('survives an edit that keeps the list', async () => {
    await verifyCounters(server.app, BOSS_ID);
    await saveBoss({ shiny: true });

    expect(await isVerified()).toBe(true);
  });

  test('clears when an edit changes the list', async () => {
    await verifyCounters(server.app, BOSS_ID);
    await saveBoss({ moves: ['air_slash', 'aerial_ace'] });

    expect(await isVerified()).toBe(false);
  });

  test('does not extend to other conditions', async () => {
    await verifyCounters(server.app, BOSS_ID);

    expect((await requestCounters('weather=snow')).body.counters[0].verified).toBe(false);
  });
});

test('the samples hold 17 current bosses, 7 of them shadow', async () => {
  await server.query('DELETE FROM bosses');
  await loadSamples(server.app);
  const now = '2027-01-16T12:00:00.000Z';
  const current = (await listBosses()).filter(
    boss => boss.activeFrom <= now && now < boss.activeTo,
  );

  expect([current.length, current.filter(boss => boss.shadow).length]).toEqual([17, 7]);
});
