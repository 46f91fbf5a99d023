import { describe, expect, test } from 'vitest';
import { setUpRaids } from './support/raid-players.ts';

const { server, createJoiner, createRoom, createRoomWithGuest, advanceSeconds, sweepQueues } =
  setUpRaids();

/** The joiners queue before the room exists, so no app has received the match. */
async function offerRoomOfTwo() {
  const [first, second] = [await createJoiner(), await createJoiner()];
  return { first, second, ...(await createRoom({ capacity: 2 })) };
}

describe('a match that is not received in 30 s', () => {
  test('frees the slot for the next ticket', async () => {
    const { second, room } = await offerRoomOfTwo();

    advanceSeconds(30);
    await sweepQueues();

    expect((await second.poll()).roomId).toBe(room.id);
  });

  test('leaves the ticket at its position', async () => {
    const { first } = await offerRoomOfTwo();
    await createJoiner();
    advanceSeconds(30);
    await sweepQueues();

    expect(await first.poll()).toMatchObject({ position: 1, reason: 'match_missed' });
  });

  test('is not offered again before the app polls', async () => {
    await createJoiner();
    const { host, room } = await createRoom();

    advanceSeconds(30);

    expect((await host.getRoom(room)).members).toHaveLength(1);
  });

  test('gives the ticket a new expiry', async () => {
    const guest = await createJoiner();
    advanceSeconds(590);
    const { room } = await createRoom();

    advanceSeconds(30);

    expect((await guest.poll()).roomId).toBe(room.id);
  });

  test('is matched again by the next poll', async () => {
    const guest = await createJoiner();
    const { room } = await createRoom();

    advanceSeconds(300);

    expect((await guest.poll()).roomId).toBe(room.id);
  });
});

describe('the ready timeout', () => {
  test('counts from the receipt of the match', async () => {
    const { first } = await offerRoomOfTwo();
    advanceSeconds(20);
    await first.poll();

    advanceSeconds(110);

    expect((await first.poll()).status).toBe('matched');
  });

  test('ends the ticket after 2 minutes and refills the slot', async () => {
    const { first, second, room } = await offerRoomOfTwo();
    await first.poll();

    advanceSeconds(120);

    expect(await first.poll()).toMatchObject({ status: 'cancelled', reason: 'not_ready' });
    expect((await second.poll()).roomId).toBe(room.id);
  });

  test('does not apply to a guest who is ready', async () => {
    const { room, guest } = await createRoomWithGuest();
    await guest.act(room, 'ready');

    advanceSeconds(600);

    expect((await guest.poll()).status).toBe('matched');
  });

  test('does not run before admission', async () => {
    const { guest } = await createRoomWithGuest({ admitsAutomatically: false });

    advanceSeconds(600);

    expect((await guest.poll()).status).toBe('matched');
  });

  test('does not end the ticket of a joiner who never saw the admission', async () => {
    const { host, room, guest } = await createRoomWithGuest({ admitsAutomatically: false });
    await host.act(room, `members/${guest.id}/admit`);

    advanceSeconds(300);

    expect(await guest.poll()).toMatchObject({ status: 'matched', reason: 'match_missed' });
  });
});

describe("a room's deadline", () => {
  test('closes it after 15 minutes without a start and requeues the guests', async () => {
    const { host, room, guest } = await createRoomWithGuest();
    await guest.act(room, 'ready');

    advanceSeconds(900);

    expect(await guest.poll()).toMatchObject({ status: 'waiting', reason: 'host_timeout' });
    expect(await host.getLatestTicket()).toMatchObject({
      status: 'cancelled',
      reason: 'host_timeout',
    });
  });

  test('closes it 30 minutes after the start', async () => {
    const { host, room } = await createRoomWithGuest();
    await host.act(room, 'start');

    advanceSeconds(1700);
    expect((await host.getRoom(room)).status).toBe('started');
    advanceSeconds(100);
    expect((await host.getRoom(room)).status).toBe('closed');
  });
});

describe('deletions', () => {
  const deleteUser = ({ id }) => server.query('DELETE FROM users WHERE id = $1', [id]);

  test("a deleted host's guests return to the queue", async () => {
    const { host, guest } = await createRoomWithGuest();

    await deleteUser(host);

    expect(await guest.poll()).toMatchObject({ status: 'waiting', reason: 'host_left' });
  });

  test("a deleted guest's slot refills", async () => {
    const { first, second, room } = await offerRoomOfTwo();

    await deleteUser(first);
    await sweepQueues();

    expect((await second.poll()).roomId).toBe(room.id);
  });

  test("a deleted boss's tickets and rooms end", async () => {
    const { first, second, host } = await offerRoomOfTwo();

    await server.query('DELETE FROM bosses');
    await sweepQueues();

    for (const player of [first, second, host]) {
      expect(await player.getLatestTicket()).toMatchObject({
        status: 'cancelled',
        reason: 'boss_unavailable',
      });
    }
  });
});
