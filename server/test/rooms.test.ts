import { describe, expect, test } from 'vitest';
import { setUpRaids } from './support/raid-players.ts';

const { saveBoss, createPlayer, createJoiner, createRoom, createRoomWithGuest, advanceSeconds } =
  setUpRaids();

const MANUAL = { admitsAutomatically: false };

describe('capacity', () => {
  test('a room is full at 10 members', async () => {
    const { host, room } = await createRoom();

    await Promise.all(Array.from({ length: 11 }, () => createJoiner()));

    const { status, members } = await host.getRoom(room);
    expect([status, members.length]).toEqual(['full', 10]);
  });

  test('a Dynamax room defaults to 4 members', async () => {
    await saveBoss({ tier: 'max' });

    expect((await createRoom()).room.capacity).toBe(4);
  });

  test.each([
    ['5', 1],
    ['5', 11],
    ['max', 5],
  ])('tier %s rejects capacity %i', async (tier, capacity) => {
    await saveBoss({ tier });

    const { body } = await (await createPlayer()).host({ capacity });

    expect(body.fields).toMatchObject([{ path: 'capacity' }]);
  });

  test('the slot of a guest who leaves refills from the queue', async () => {
    const { room, guest } = await createRoomWithGuest({ capacity: 2 });
    const next = await createJoiner();

    await guest.act(room, 'leave');

    expect((await next.poll()).roomId).toBe(room.id);
  });
});

describe('permissions', () => {
  test.each(['start', 'close'])('a guest cannot %s', async action => {
    const { room, guest } = await createRoomWithGuest();

    expect((await guest.act(room, action)).status).toBe(403);
  });

  test('a guest cannot admit themselves', async () => {
    const { room, guest } = await createRoomWithGuest(MANUAL);

    expect((await guest.act(room, `members/${guest.id}/admit`)).status).toBe(403);
  });

  test('a guest cannot remove another guest', async () => {
    const { room, guest } = await createRoomWithGuest();
    const other = await createJoiner();

    const reply = await guest.request('DELETE', `/rooms/${room.id}/members/${other.id}`);

    expect(reply.status).toBe(403);
  });

  test.each(['ready', 'leave', 'start', 'close'])('a non-member cannot %s', async action => {
    const { room } = await createRoom();

    expect((await (await createPlayer()).act(room, action)).status).toBe(403);
  });

  test('a joiner cannot get ready before admission', async () => {
    const { room, guest } = await createRoomWithGuest(MANUAL);

    expect((await guest.act(room, 'ready')).status).toBe(409);
  });
});

describe('removal', () => {
  const removeGuest = ({ host, room, guest }) =>
    host.request('DELETE', `/rooms/${room.id}/members/${guest.id}`);

  test("ends a guest's ticket", async () => {
    const raid = await createRoomWithGuest();

    await removeGuest(raid);

    expect(await raid.guest.poll()).toMatchObject({ status: 'cancelled', reason: 'removed' });
  });

  test('returns a joiner who was not admitted to the queue', async () => {
    const raid = await createRoomWithGuest(MANUAL);

    await removeGuest(raid);

    expect(await raid.guest.poll()).toMatchObject({ position: 1, reason: 'removed' });
  });

  test('matches the player with another room only', async () => {
    const raid = await createRoomWithGuest();
    await removeGuest(raid);
    const { room: otherRoom } = await createRoom();

    expect((await raid.guest.join()).body.roomId).toBe(otherRoom.id);
  });
});

describe('a host who leaves', () => {
  test.each(['leave', 'close'])('with %s closes the room', async action => {
    const { host, room } = await createRoomWithGuest();

    expect((await host.act(room, action)).body.status).toBe('closed');
  });

  test('returns the guests ahead of later joiners', async () => {
    const { host, room, guest } = await createRoomWithGuest({ capacity: 2 });
    const { joinedAt } = await guest.poll();
    await createJoiner();

    await host.act(room, 'leave');

    expect(await guest.poll()).toMatchObject({ position: 1, joinedAt, reason: 'host_left' });
  });

  test('gives the guests a new expiry', async () => {
    const { host, room, guest } = await createRoomWithGuest();
    await guest.act(room, 'ready');
    advanceSeconds(700);

    await host.act(room, 'leave');

    advanceSeconds(500);
    expect((await guest.poll()).status).toBe('waiting');
  });

  test("passes a guest's code on to the next host", async () => {
    const { host, room, guest } = await createRoomWithGuest();
    await host.act(room, 'leave');

    const { room: nextRoom } = await createRoom();

    expect(nextRoom.members[1].trainerCode).toBe(guest.trainerCode);
  });
});

describe('a started room', () => {
  async function startRoom() {
    const raid = await createRoomWithGuest();
    await raid.host.act(raid.room, 'start');
    return raid;
  }

  test('takes no more guests', async () => {
    await startRoom();

    expect((await (await createJoiner()).poll()).status).toBe('waiting');
  });

  test('returns a guest who had not received the match to the queue', async () => {
    const guest = await createJoiner();
    const { host, room } = await createRoom();

    await host.act(room, 'start');

    expect(await guest.poll()).toMatchObject({ position: 1, reason: 'already_started' });
  });

  test('has no ready timeout', async () => {
    const { guest } = await startRoom();

    advanceSeconds(600);

    expect((await guest.poll()).status).toBe('matched');
  });

  test("ends its guests' tickets when the host closes it", async () => {
    const { host, room, guest } = await startRoom();

    await host.act(room, 'close');

    expect(await guest.poll()).toMatchObject({ status: 'cancelled', reason: 'raid_finished' });
  });

  test('is left by joining another queue', async () => {
    await saveBoss({ id: 'other' });
    const { host, room, guest } = await startRoom();

    expect((await guest.join({ bossId: 'other' })).body.status).toBe('waiting');
    expect((await host.getRoom(room)).members).toHaveLength(1);
  });

  test('is not left by a refused join', async () => {
    const { room, guest } = await startRoom();

    await guest.join({ bossId: 'missing' });

    expect((await guest.poll()).roomId).toBe(room.id);
  });

  test('closes when its host opens another room', async () => {
    const { host, room } = await startRoom();

    await host.host();

    expect((await host.getRoom(room)).status).toBe('closed');
  });
});
