import { describe, expect, test } from 'vitest';
import { setUpRaids } from './support/raid-players.ts';

const { server, createPlayer, createJoiner, createRoom, createRoomWithGuest, ...raids } =
  setUpRaids();

async function listVisibleCodes(player, room) {
  return JSON.stringify(await player.getRoom(room)).match(/(?<=")\d{12}(?=")/g) ?? [];
}

describe('visibility', () => {
  test('acceptance check 10: a non-member gets no code', async () => {
    const { room } = await createRoomWithGuest();

    expect(await listVisibleCodes(await createPlayer(), room)).toEqual([]);
  });

  test("a guest gets only the host's code", async () => {
    const { host, room, guest } = await createRoomWithGuest();
    await createJoiner();

    expect(await listVisibleCodes(guest, room)).toEqual([host.trainerCode]);
  });

  test("the host gets the guests' codes", async () => {
    const { host, room, guest } = await createRoomWithGuest();

    expect(await listVisibleCodes(host, room)).toEqual([guest.trainerCode]);
  });

  test('no code passes before admission', async () => {
    const { host, room, guest } = await createRoomWithGuest({ admitsAutomatically: false });

    expect(await listVisibleCodes(guest, room)).toEqual([]);
    expect(await listVisibleCodes(host, room)).toEqual([]);
  });

  test("an admitted joiner gets the host's code", async () => {
    const { host, room, guest } = await createRoomWithGuest({ admitsAutomatically: false });

    await host.act(room, `members/${guest.id}/admit`);

    expect(await listVisibleCodes(guest, room)).toEqual([host.trainerCode]);
  });

  test('a member who has left gets no code', async () => {
    const { room, guest } = await createRoomWithGuest();

    await guest.act(room, 'leave');

    expect(await listVisibleCodes(guest, room)).toEqual([]);
  });

  test('a revoked session gets no room', async () => {
    const { room, guest } = await createRoomWithGuest();

    await server.query('DELETE FROM sessions');

    expect((await guest.getRoom(room)).code).toBe('unauthorized');
  });

  test('a room may not be cached', async () => {
    const { host, room } = await createRoom();

    const { headers } = await host.request('GET', `/rooms/${room.id}`);

    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('a validation error does not repeat the code', async () => {
    const { body } = await (await createPlayer()).join({ trainerCode: '0000111122223' });

    expect(JSON.stringify(body)).not.toContain('00001111');
  });
});

describe('the database holds no code', () => {
  test('of a cancelled ticket', async () => {
    const player = await createJoiner();

    await player.request('DELETE', `/queue/${player.ticketId}`);

    expect(await raids.listStoredCodes()).toEqual([]);
  });

  test('of an expired ticket that nobody polls', async () => {
    await createJoiner();

    raids.advanceSeconds(600);
    await raids.sweepQueues();

    expect(await raids.listStoredCodes()).toEqual([]);
  });

  test('of a guest who has left', async () => {
    const { host, room, guest } = await createRoomWithGuest();

    await guest.act(room, 'leave');

    expect(await raids.listStoredCodes()).toEqual([host.trainerCode]);
  });

  test('of a host who has closed the room', async () => {
    const { host, room, guest } = await createRoomWithGuest();

    await host.act(room, 'close');

    expect(await raids.listStoredCodes()).toEqual([guest.trainerCode]);
  });

  test('30 minutes after the start', async () => {
    const { host, room } = await createRoomWithGuest();
    await host.act(room, 'start');

    raids.advanceSeconds(1800);
    await raids.sweepQueues();

    expect(await raids.listStoredCodes()).toEqual([]);
  });
});
