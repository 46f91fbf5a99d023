import { describe, expect, test } from 'vitest';
import { QueueSweeper } from '../src/queue/queue-sweeper.ts';
import { QueueService } from '../src/queue/queue.service.ts';
import { setUpRaids } from './support/raid-players.ts';

const { server, saveBoss, createPlayer, createJoiner, createRoom, advanceSeconds, ...raids } =
  setUpRaids();

describe('order', () => {
  test('acceptance check 9: a subscriber who joins after two free users is first', async () => {
    const freePlayers = [await createJoiner(), await createJoiner()];
    const subscriber = await createPlayer({ isSubscriber: true });

    const { body } = await subscriber.join();

    expect(body).toMatchObject({ status: 'waiting', position: 1, priority: true });
    expect(await freePlayers[0].poll()).toMatchObject({ position: 2 });
    expect(await freePlayers[1].poll()).toMatchObject({ position: 3 });
  });

  test('ignores a priority in the request', async () => {
    await createJoiner();

    const { body } = await (await createPlayer()).join({ priority: true });

    expect(body).toMatchObject({ position: 2, priority: false });
  });

  test('an expired entitlement gives no priority', async () => {
    const player = await createPlayer({ isSubscriber: true });
    await server.query(`UPDATE entitlements SET expires_at = '2020-01-01'`);

    expect((await player.join()).body.priority).toBe(false);
  });

  test('each boss has its own queue', async () => {
    await saveBoss({ id: 'other' });
    await createJoiner();

    expect((await (await createPlayer()).join({ bossId: 'other' })).body.position).toBe(1);
  });

  test('a cancellation moves the later tickets up', async () => {
    const [first, second] = [await createJoiner(), await createJoiner()];

    await first.request('DELETE', `/queue/${first.ticketId}`);

    expect(await first.poll()).toMatchObject({ status: 'cancelled', position: 0 });
    expect(await second.poll()).toMatchObject({ position: 1 });
  });

  test('a room takes the first tickets', async () => {
    const [free, subscriber] = [await createJoiner(), await createJoiner({ isSubscriber: true })];

    const { room } = await createRoom({ capacity: 2 });

    expect(await subscriber.poll()).toMatchObject({ status: 'matched', roomId: room.id });
    expect(await free.poll()).toMatchObject({ status: 'waiting', position: 1, roomId: null });
  });

  test('the oldest room fills first', async () => {
    const { room } = await createRoom();
    await createRoom();

    expect((await (await createPlayer()).join()).body.roomId).toBe(room.id);
  });
});

describe('the wait estimate', () => {
  test('is null without recent matches', async () => {
    expect((await (await createJoiner()).poll()).estimatedWaitSeconds).toBeNull();
  });

  test('is the position times the recent time per match', async () => {
    await createRoom({ capacity: 4 });
    await Promise.all(Array.from({ length: 4 }, () => createJoiner()));

    const last = await createJoiner();

    expect(await last.poll()).toMatchObject({ position: 2, estimatedWaitSeconds: 40 });
  });
});

describe('expiry', () => {
  test('a ticket expires after 10 minutes', async () => {
    const player = await createJoiner();

    advanceSeconds(600);

    expect(await player.poll()).toMatchObject({ status: 'expired', reason: 'expired' });
  });

  test('a player can rejoin without having polled the expired ticket', async () => {
    const player = await createJoiner();
    advanceSeconds(600);

    expect((await player.join()).body).toMatchObject({ status: 'waiting', position: 1 });
  });

  test('the history is deleted after QUEUE_HISTORY_DAYS', async () => {
    const { host, room } = await createRoom();
    await host.act(room, 'close');
    advanceSeconds(8 * 24 * 3600);

    await server.app.get(QueueSweeper).deleteHistory();

    expect(await server.query('SELECT id FROM tickets UNION SELECT id FROM rooms')).toEqual([]);
  });
});

describe('one active ticket', () => {
  test('of two concurrent joins for different bosses, one conflicts', async () => {
    await saveBoss({ id: 'other' });
    const player = await createPlayer();

    const replies = await Promise.all([player.join(), player.join({ bossId: 'other' })]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a queued player cannot host', async () => {
    const { body } = await (await createJoiner()).host();

    expect(body.code).toBe('ticket_exists');
    expect(await server.query('SELECT id FROM rooms')).toEqual([]);
  });

  test('a host cannot join a queue', async () => {
    const { host } = await createRoom();

    expect((await host.join()).body.code).toBe('ticket_exists');
  });

  test('GET /queue/latest returns it', async () => {
    const player = await createJoiner();

    expect(await player.getLatestTicket()).toMatchObject({ id: player.ticketId, position: 1 });
  });

  test('GET /queue/latest omits a ticket that ended over an hour ago', async () => {
    const player = await createJoiner();
    await player.request('DELETE', `/queue/${player.ticketId}`);

    advanceSeconds(3600);

    expect(await player.getLatestTicket()).toBeNull();
  });
});

describe('validation', () => {
  test.each([
    ['unknown', { id: 'other' }, { bossId: 'missing' }],
    ['unpublished', { isPublished: false }, {}],
    ['ended', { activeTo: '2001-01-01T00:00:00Z' }, {}],
    ['upcoming', { activeFrom: '2099-01-01T00:00:00Z' }, {}],
  ])('a boss that is %s cannot be queued for or hosted', async (_title, bossFields, fields) => {
    await saveBoss(bossFields);
    const player = await createPlayer();

    expect((await player.join(fields)).body.code).toBe('boss_unavailable');
    expect((await player.host(fields)).body.code).toBe('boss_unavailable');
  });

  test('refuses an entry past QUEUE_ENTRIES_PER_USER_PER_HOUR', async () => {
    const player = await createPlayer();
    for (let count = 0; count < server.config.QUEUE_ENTRIES_PER_USER_PER_HOUR; count++) {
      await player.join();
    }

    expect((await player.join()).body.code).toBe('rate_limited');
  });

  test('stores a code with spaces and full-width digits as 12 digits', async () => {
    await (await createPlayer()).join({ trainerCode: '００００ 1111　2222' });

    expect(await raids.listStoredCodes()).toEqual(['000011112222']);
  });

  test.each([{ trainerCode: '00001111222' }, { trainerName: 'a,b' }, { trainerName: undefined }])(
    'rejects %j and names the field',
    async fields => {
      const { body } = await (await createPlayer()).join(fields);

      expect(body.fields.map(({ path }) => path)).toEqual(Object.keys(fields));
    },
  );
});

describe('access to a ticket', () => {
  test.each(['GET', 'DELETE'])('%s by another user is not found', async method => {
    const [owner, other] = [await createJoiner(), await createPlayer()];

    expect((await other.request(method, `/queue/${owner.ticketId}`)).status).toBe(404);
  });

  test('concurrent polls are each checked against their own token', async () => {
    const [first, second] = [await createJoiner(), await createJoiner()];
    const service = server.app.get(QueueService);

    const results = await Promise.allSettled([
      service.poll(first.ticketId, first.token),
      service.poll(first.ticketId, second.token),
      service.poll(second.ticketId, second.token),
    ]);

    expect(results).toMatchObject([
      { value: { id: first.ticketId } },
      { reason: { code: 'not_found' } },
      { value: { id: second.ticketId } },
    ]);
  });

  test('a poll without a token is unauthorized', async () => {
    const { ticketId } = await createJoiner();

    expect((await server.request('GET', `/queue/${ticketId}`)).status).toBe(401);
  });

  test.each(['DELETE FROM sessions', `UPDATE sessions SET expires_at = '2020-01-01'`])(
    'the first poll after %s is unauthorized',
    async statement => {
      const player = await createJoiner();
      await player.poll();

      await server.query(statement);

      expect((await player.poll()).code).toBe('unauthorized');
    },
  );
});
