import { beforeEach } from 'vitest';
import { buildBoss } from '../../../domain/src/raids/__tests__/fixtures.ts';
import { BossesRepository } from '../../src/bosses/bosses.repository.ts';
import { QueueSweeper } from '../../src/queue/queue-sweeper.ts';
import { setUpServer } from './test-server.ts';

export const BOSS_ID = 'boss-rayquaza';

/** Runs a server on which each test starts with one current boss and no players. */
export function setUpRaids(settings = {}) {
  const server = setUpServer(settings);
  let playerCount = 0;

  function saveBoss(fields = {}) {
    const schedule = { activeFrom: '2000-01-01T00:00:00Z', activeTo: '2100-01-01T00:00:00Z' };
    const boss = { ...buildBoss('rayquaza', '5'), ...schedule, isPublished: true, ...fields };
    return server.app.get(BossesRepository).upsert([boss]);
  }

  async function createPlayer(userOptions = {}) {
    const { id, token } = await server.createUser(userOptions);
    playerCount++;
    const profile = { trainerName: `Player${playerCount}`, trainerCode: `${9e11 + playerCount}` };
    const request = (method, path, body?) => server.request(method, path, { token, body });
    const player = {
      ...profile,
      id,
      token,
      request,
      ticketId: undefined,
      async join(fields = {}) {
        const reply = await request('POST', '/queue', { bossId: BOSS_ID, ...profile, ...fields });
        player.ticketId = reply.body.id ?? player.ticketId;
        return reply;
      },
      host: (fields = {}) => request('POST', '/rooms', { bossId: BOSS_ID, ...profile, ...fields }),
      poll: async () => (await request('GET', `/queue/${player.ticketId}`)).body,
      getLatestTicket: async () => (await request('GET', '/queue/latest')).body.ticket,
      getRoom: async room => (await request('GET', `/rooms/${room.id}`)).body,
      act: (room, action) => request('POST', `/rooms/${room.id}/${action}`),
    };
    return player;
  }

  async function createJoiner(userOptions = {}) {
    const player = await createPlayer(userOptions);
    await player.join();
    return player;
  }

  async function createRoom(fields = {}) {
    const host = await createPlayer();
    return { host, room: (await host.host(fields)).body };
  }

  async function createRoomWithGuest(fields = {}) {
    return { ...(await createRoom(fields)), guest: await createJoiner() };
  }

  async function listStoredCodes() {
    const rows = await server.query('SELECT trainer_code FROM tickets');
    return rows.flatMap(row => row.trainer_code ?? []);
  }

  beforeEach(async () => {
    await server.query('DELETE FROM users; DELETE FROM rooms; DELETE FROM bosses');
    await saveBoss();
  });

  return {
    server,
    saveBoss,
    createPlayer,
    createJoiner,
    createRoom,
    createRoomWithGuest,
    listStoredCodes,
    advanceSeconds: seconds => server.adapters.clock.advance(seconds * 1000),
    sweepQueues: () => server.app.get(QueueSweeper).sweepQueues(),
  };
}
