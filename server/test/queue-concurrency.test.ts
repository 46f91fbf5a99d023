import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { BOSS_ID, setUpRaids } from './support/raid-players.ts';

const PLAYER_COUNT = 500;
const HOST_INTERVAL = 10;
const ROOM_CAPACITY = 6;
const KILL_AT_REPLY_COUNT = 300;

const { server, createPlayer } = setUpRaids();

async function startApiProcess() {
  const child = fork(new URL('support/api-process-main.ts', import.meta.url), {
    execArgv: ['--import', '@swc-node/register/esm-register'],
    env: { ...process.env, DATABASE_URL: server.config.DATABASE_URL },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [{ url }] = await once(child, 'message');
  return { child, url };
}

/** Sends requests to two processes, kills the first part-way and repeats its failed requests. */
async function startCluster() {
  const processes = await Promise.all([startApiProcess(), startApiProcess()]);
  const counts = { replyCount: 0, failoverCount: 0 };

  async function send(processIndex, { token }, method, path, body?) {
    try {
      const response = await fetch(processes[processIndex].url + path, {
        method,
        body: body && JSON.stringify(body),
        headers: {
          authorization: `Bearer ${token}`,
          ...(body && { 'content-type': 'application/json' }),
        },
      });
      const reply = await response.json();
      if (++counts.replyCount === KILL_AT_REPLY_COUNT) {
        processes[0].child.kill('SIGKILL');
      }
      return reply;
    } catch (error) {
      if (processIndex === 1) {
        throw error;
      }
      counts.failoverCount++;
      return send(1, { token }, method, path, body);
    }
  }
  return { send, counts };
}

/** Hosts open rooms, and some close them. Guests join through both processes, and some leave. */
async function playRaid(send, player, index) {
  const { trainerName, trainerCode } = player;
  const entry = { bossId: BOSS_ID, trainerName, trainerCode };
  const processIndex = index % 3 === 0 ? 0 : 1;
  if (index % HOST_INTERVAL === 0) {
    await send(processIndex, player, 'POST', '/rooms', { ...entry, capacity: ROOM_CAPACITY });
  } else {
    await Promise.all([0, 1].map(target => send(target, player, 'POST', '/queue', entry)));
  }
  const { ticket } = await send(processIndex, player, 'GET', '/queue/latest');
  if (ticket.roomId && index % 7 === 0) {
    await send(processIndex, player, 'POST', `/rooms/${ticket.roomId}/leave`);
  }
}

test('500 players on two processes break no invariant when one is killed', async () => {
  await server.query(readFileSync(new URL('support/commit-audit.sql', import.meta.url), 'utf8'));
  const players = [];
  for (let index = 0; index < PLAYER_COUNT; index++) {
    players.push(await createPlayer({ isSubscriber: index % 4 === 1 }));
  }
  const { send, counts } = await startCluster();

  await Promise.all(players.map((player, index) => playRaid(send, player, index)));

  const rooms = await server.query(
    'SELECT count(*) AS "memberCount" FROM tickets WHERE room_id IS NOT NULL GROUP BY room_id',
  );
  const [tickets] = await server.query(
    'SELECT count(*) AS "ticketCount", count(DISTINCT user_id) AS "userCount" FROM tickets',
  );
  expect(await server.query('SELECT * FROM violations')).toEqual([]);
  expect(new Set(rooms.map(({ memberCount }) => memberCount))).toEqual(new Set([ROOM_CAPACITY]));
  expect(tickets).toEqual({ ticketCount: PLAYER_COUNT, userCount: PLAYER_COUNT });
  expect(counts.failoverCount).toBeGreaterThan(0);
}, 300_000);
